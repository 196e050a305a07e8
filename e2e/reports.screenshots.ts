import type { Page } from '@playwright/test';

import {
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  takeScreenshot,
  test,
  waitUntilSynced,
} from './support/fixtures';

/** Only a narrow window has this button; a wide one always shows the form. */
async function openForm(page: Page) {
  if (await page.getByRole('button', { name: 'New report' }).isVisible()) {
    await pressButton(page, 'New report');
  }
}

test('reports', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('reports')).lead);
  await openProject(page);
  await waitUntilSynced(page);
  await openTab(page, 'Reports');
  await expect(
    page.getByRole('button', { name: 'Share Point checkout report, VAV-1-1' }),
  ).toBeVisible();
  await takeScreenshot(page, 'reports');
  await getField(page, 'Search reports').fill('boiler');
  await takeScreenshot(page, 'reports-no-match');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'View Point checkout report, VAV-1-1');
  await expect(page.getByRole('button', { name: /^Page 1 of/ })).toBeVisible();
  await takeScreenshot(page, 'report-viewer');
  await pressButton(page, 'Back');

  await setOffline(page, true);
  await pressButton(page, 'View Punch list report, Whole project');
  await expect(getText(page, 'Can’t open this report')).toBeVisible();
  await takeScreenshot(page, 'report-viewer-offline');
  await pressButton(page, 'Back');

  await openForm(page);
  await takeScreenshot(page, 'report-form-offline');
  await pressButton(page, 'Generate on this device');
  await expect(getText(page, 'This device')).toBeVisible();
  await takeScreenshot(page, 'reports-device');
});

test('reports, empty', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).lead);
  await openProject(page);
  await openTab(page, 'Reports');
  await expect(getText(page, 'No reports yet')).toBeVisible();
  await takeScreenshot(page, 'reports-empty');
});

test('reports with long names', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('long-names')).manager);
  await openProject(page);
  await openTab(page, 'Reports');
  await expect(page.getByRole('button', { name: /^Share Point checkout report/ })).toBeVisible();
  await takeScreenshot(page, 'reports-long');
  await pressButton(page, /^View Point checkout report/);
  await expect(page.getByRole('button', { name: /^Page 1 of/ })).toBeVisible();
  await takeScreenshot(page, 'report-viewer-long');
});
