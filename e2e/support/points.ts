import type { Page } from '@playwright/test';

import {
  expect,
  openProject,
  pressButton,
  seedScenario,
  setOffline,
  waitUntilSynced,
} from './fixtures';

/** Opens a controller's point checkout from the dashboard. */
export async function openPointCheckout(page: Page, controllerName: string) {
  await page.getByRole('radio', { name: 'Points', exact: true }).click();
  await pressButton(page, new RegExp(`^${controllerName}, `));
  await expect(page.getByRole('button', { name: 'Pass', exact: true })).toBeVisible();
}

export async function openCheckoutOffline(openDevice, session) {
  const page = await openDevice(session);
  await openProject(page);
  await openPointCheckout(page, 'AHU-1');
  await setOffline(page, true);
  return page;
}

/** Records a verdict on the current point, and leaves no sheet open. */
export async function recordVerdict(page: Page, verdict: 'Pass' | 'Fail') {
  const heading = page.getByRole('heading').last();
  const pointTitle = await heading.textContent();
  await pressButton(page, verdict);
  if (verdict === 'Fail') {
    await pressButton(page, 'Close');
  }
  await expect(heading).not.toHaveText(pointTitle);
}

/** Returns a technician's offline page, whose Pass will lose to the lead's synced Fail. */
export async function prepareVerdictConflict(openDevice) {
  const { technician, lead } = await seedScenario('small');
  const page = await openCheckoutOffline(openDevice, technician);
  const leadPage = await openCheckoutOffline(openDevice, lead);
  await recordVerdict(page, 'Pass');
  await recordVerdict(leadPage, 'Fail');
  await setOffline(leadPage, false);
  await waitUntilSynced(leadPage);
  return page;
}

export const READING_LABEL = 'What does your instrument read?';

/** Narrow windows show the list on request. */
export async function showPointList(page: Page) {
  const listButton = page.getByRole('button', { name: 'All points', exact: true });
  if (await listButton.isVisible()) {
    await listButton.click();
  }
}

export async function selectPoint(page: Page, pointName: string) {
  await showPointList(page);
  await pressButton(page, new RegExp(`^${pointName}, `));
}
