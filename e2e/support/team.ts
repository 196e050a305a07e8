import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getField, pressButton } from './fixtures';

export async function openMenuRow(page: Page, name: string) {
  await pressButton(page, 'Project menu');
  await pressButton(page, name);
}

export async function startInvitation(page: Page, email: string) {
  await pressButton(page, 'Invite');
  await getField(page, 'Email').fill(email);
}

export function findInvitationUrl(email: string): string {
  const mailDirectory = (process.env.EMAIL_URL ?? '').replace('filemail:///', '');
  const messages = readdirSync(mailDirectory).map(name =>
    readFileSync(path.join(mailDirectory, name), 'utf8'),
  );
  return messages.find(message => message.includes(email))?.match(/http\S+/)?.[0] ?? '';
}
