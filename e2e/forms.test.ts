import type { Page } from '@playwright/test';

import {
  chooseOption,
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  test,
} from './support/fixtures';
import { chooseFiles, startProjectImport, UNKNOWN_TABLE } from './support/importing';

const LANDSCAPE_PHONE = { width: 844, height: 390 };
const KEYBOARD_HEIGHT = 190;

let page: Page;

function getSelect(label: string) {
  return page.getByRole('combobox', { name: label, exact: true });
}

test.describe('forms: a sheet', () => {
  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice((await seedScenario('accounts')).lead);
    await page.setViewportSize(LANDSCAPE_PHONE);
    await pressButton(page, 'New project');
  });

  test('closes on Back while nothing is typed', async () => {
    await expect(getField(page, 'Project name')).toBeFocused();

    await expect(async () => {
      await page.keyboard.press('Escape');
      await expect(getField(page, 'Project name')).toBeHidden({ timeout: 1000 });
    }).toPass();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await getField(page, 'Project name').fill('Tower A');

    await pressButton(page, 'Close');
    await pressButton(page, 'Keep editing');

    await expect(getField(page, 'Project name')).toHaveValue('Tower A');
  });

  test('keeps the focused field and its button visible above a keyboard', async () => {
    await getField(page, 'Site').click();

    await page.setViewportSize({
      ...LANDSCAPE_PHONE,
      height: LANDSCAPE_PHONE.height - KEYBOARD_HEIGHT,
    });

    await expect(getField(page, 'Site')).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByRole('button', { name: 'Create project' })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('forms: a filter', () => {
  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice((await seedScenario('small')).lead);
    await openProject(page);
    await openTab(page, 'Controllers');
  });

  test('takes the option chosen in its menu', async () => {
    await chooseOption(page, 'Status', 'Submitted');

    await expect(getSelect('Status')).toHaveText('Submitted');
  });

  test('opens a sheet where its menu would be cut off', async () => {
    await page.setViewportSize({ width: 1280, height: 400 });

    await getSelect('Status').click();

    await expect(page.getByRole('heading', { name: 'Status' })).toBeVisible();
  });
});

test('forms: a long option list can be searched', async ({ openDevice }) => {
  page = await openDevice((await seedScenario('accounts')).lead);
  await startProjectImport(page);
  await chooseFiles(page, UNKNOWN_TABLE);
  await expect(getText(page, 'Match the columns')).toBeVisible();
  await getSelect('Regler').click();

  await getField(page, 'Search').fill('controller name');

  await expect(page.getByRole('radio')).toHaveText(['Controller name']);
});
