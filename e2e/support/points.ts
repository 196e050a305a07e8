import type { Page } from '@playwright/test';

import { expect, pressButton } from './fixtures';

/** Opens a controller's point checkout from the dashboard. */
export async function openPointCheckout(page: Page, controllerName: string) {
  await page.getByRole('radio', { name: 'Points', exact: true }).click();
  await pressButton(page, new RegExp(`^${controllerName}, `));
  await pressButton(page, 'Point checkout');
  await expect(page.getByRole('button', { name: 'Pass', exact: true })).toBeVisible();
}

/** Records a verdict on the current point, and leaves no sheet open. */
export async function recordVerdict(page: Page, verdict: 'Pass' | 'Fail') {
  await pressButton(page, verdict);
}
