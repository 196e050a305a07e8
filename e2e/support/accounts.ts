import type { Page } from '@playwright/test';

import { getField, PASSWORD, pressButton } from './fixtures';

/** Signs in through the server's own page. */
export async function signIn(page: Page, session) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Sign in')]);
  await popup.getByLabel('Email').fill(session.account.email);
  await popup.getByLabel('Password').fill(PASSWORD);
  await popup.getByRole('button', { name: 'Sign in', exact: true }).click({ noWaitAfter: true });
}

export async function createProject(page: Page, name: string) {
  await pressButton(page, 'New project');
  await getField(page, 'Project name').fill(name);
  await pressButton(page, 'Create project');
}
