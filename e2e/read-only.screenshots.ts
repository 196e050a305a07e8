import type { Page } from '@playwright/test';

import { openController } from './support/controllers';
import {
  expect,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { getPunchRows } from './support/punch';
import { openMenuRow } from './support/team';

async function takeProjectScreenshots(page: Page, prefix: string) {
  await takeScreenshot(page, `${prefix}-dashboard`);
  await page.getByRole('radio', { name: 'Points', exact: true }).click();
  await openController(page, 'AHU-3');
  await expect(getText(page, /^Read-only/)).toBeVisible();
  await takeScreenshot(page, `${prefix}-point`);
  await pressButton(page, 'Back');

  await openTab(page, 'Controllers');
  await openController(page, 'AHU-4');
  await takeScreenshot(page, `${prefix}-controller`);
  if (!(await page.getByRole('tab', { name: 'Punch list' }).isVisible())) {
    await pressButton(page, 'Back');
  }

  await openTab(page, 'Punch list');
  await getPunchRows(page).first().click();
  await takeScreenshot(page, `${prefix}-punch-item`);
}

test('read-only screens of a manager', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('demo')).manager);
  await openProject(page);
  await takeProjectScreenshots(page, 'manager');
});

test('read-only screens of a closed project', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('demo')).lead);
  await openProject(page);
  await openMenuRow(page, 'Project settings');
  await pressButton(page, 'Close project');
  await pressButton(page, 'Yes, close it');
  await expect(getText(page, 'Closed')).toBeVisible();
  await pressButton(page, 'Back');
  await takeProjectScreenshots(page, 'closed');
});
