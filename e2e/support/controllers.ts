import type { Page } from '@playwright/test';

import { openProject, openTab, pressButton } from './fixtures';

export async function openControllers(page: Page) {
  await openProject(page);
  await openTab(page, 'Controllers');
}

export function openController(page: Page, name: string) {
  return pressButton(page, new RegExp(`^${name},`));
}

export function getChecklistItem(page: Page, label: string) {
  return page.getByRole('listitem', { name: label, exact: true });
}

/** Plays the camera seeing a code. */
export function scanCode(page: Page, code: string) {
  return page.evaluate(detail => dispatchEvent(new CustomEvent('scan', { detail })), code);
}
