import type { Page } from '@playwright/test';

import { expect, getField, openProject, openTab, pressButton } from './fixtures';

export async function openPunchList(page: Page) {
  await openProject(page);
  await openTab(page, 'Punch list');
  return page;
}

export function getPunchRows(page: Page) {
  return page.getByRole('region', { name: 'Punch items', exact: true }).getByRole('button');
}

export function getPunchDetail(page: Page) {
  return page.getByRole('region', { name: 'Punch item', exact: true });
}

export async function startPunchItem(page: Page, title: string) {
  await pressButton(page, 'New item');
  await getField(page, 'Title').fill(title);
}

export async function submitPunchItem(page: Page) {
  await pressButton(page, 'Add item');
  await expect(getField(page, 'Title')).toBeHidden();
}
