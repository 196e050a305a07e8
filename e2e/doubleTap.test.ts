import type { Page } from '@playwright/test';

import { openControllers } from './support/controllers';
import { expect, getText, pressButton, seedScenario, test } from './support/fixtures';
import { openCheckoutOffline } from './support/points';

/** Long enough for the first tap's result to be on screen. */
const TAP_GAP_MS = 250;

/** Sends both taps with their own time stamps, so that a slow machine cannot widen the gap. */
async function doubleTapButton(page: Page, name: string, resultText: string) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  const session = await page.context().newCDPSession(page);
  async function tap(timeMs: number) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
        timestamp: timeMs / 1000,
      });
    }
  }
  await page.waitForTimeout(TAP_GAP_MS * 2);
  const firstTimeMs = Date.now();
  await tap(firstTimeMs);
  await expect(page.getByText(resultText).last()).toBeVisible();
  await tap(firstTimeMs + TAP_GAP_MS);
  await page.waitForTimeout(TAP_GAP_MS * 4);
}

test('double tap: Pass passes one point', async ({ openDevice }) => {
  const page = await openCheckoutOffline(openDevice, (await seedScenario('small')).technician);

  await doubleTapButton(page, 'Pass', 'Point 2 of');

  await expect(page.getByText('Point 2 of')).toBeVisible();
});

test('double tap: Done answers one step of the guide', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).lead);
  await openControllers(page);
  await pressButton(page, 'Start guide');

  await doubleTapButton(page, 'Done', 'Step 2 of 13');

  await expect(getText(page, 'Step 2 of 13')).toBeVisible();
});
