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
