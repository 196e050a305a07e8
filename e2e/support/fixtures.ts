import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedScenario as seedOnServer } from '../../dev/testing/seedScenario';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/shared/ui/ignoreDoubleTap';
import { applyFontScale } from './fontScale';
import { auditScreen } from './screenAudit';

export { expect };

export const SERVER_URL = process.env.SERVER_URL;
export const PASSWORD = 'ringout-demo';
export const PROJECT_NAME = 'Meridian Tower';

/** Creates new accounts and their project. The scenarios are in dev/server/devtools/demo. */
export function seedScenario(name) {
  return seedOnServer(SERVER_URL, name);
}

interface DeviceFixtures {
  fontScale: number;
  openDevice: (session?: object) => Promise<Page>;
}

export const test = baseTest.extend<DeviceFixtures>({
  fontScale: [1, { option: true }],
  /** Opens the app with its own storage, signed in with session if one is given. Fails on a crash. */
  openDevice: async ({ browser, fontScale }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async session => {
      const context = await browser.newContext();
      contexts.push(context);
      if (fontScale !== 1) {
        await applyFontScale(context, fontScale);
      }
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error.stack));
      page.on(
        'console',
        message =>
          /^Unexpected error in (?!sync)/.test(message.text()) && crashes.push(message.text()),
      );
      if (session) {
        await page.goto('/callback.html');
        await page.evaluate(
          secret => localStorage.setItem('keychain', secret),
          JSON.stringify({ acceptedAt: Date.now(), ...session }),
        );
      }
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Screens under the current one stay mounted, so text is looked up among visible elements only. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

let lastPressTime = 0;

/** Paces its presses as a person does, because the app ignores the second tap of a double tap. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.waitForTimeout(Math.max(0, lastPressTime + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  await page.getByRole('button', { name, exact: true }).click();
  lastPressTime = Date.now();
}

export async function chooseOption(page: Page, selectLabel: string, optionLabel: string) {
  await page.getByRole('combobox', { name: selectLabel, exact: true }).last().click();
  const optionList = page.getByLabel(`${selectLabel} options`, { exact: true });
  await optionList.getByText(optionLabel, { exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function openProject(page: Page, name = PROJECT_NAME) {
  await pressButton(page, new RegExp(`^${name}`));
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}

export async function dismissNotice(page: Page) {
  await pressButton(page, 'Dismiss');
  await expect(page.getByRole('button', { name: 'Dismiss', exact: true })).toBeHidden();
}

export function getSyncBadge(page: Page) {
  return page.getByRole('button', { name: /^Sync status/ });
}

export function waitUntilSynced(page: Page) {
  return expect(getSyncBadge(page)).toHaveText('Synced', { timeout: 60_000 });
}

export function setOffline(page: Page, isOffline: boolean) {
  return page.context().setOffline(isOffline);
}

/** Writes build/screenshots/VARIANT/NAME.png. Audit findings fail the script once it has finished. */
export async function takeScreenshot(page: Page, name: string) {
  await getText(page, 'Loading…').first().waitFor({ state: 'hidden' });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(400); // Sheets fade in.
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
  // The portal is a desktop site, so the touch audit does not apply to it.
  if (!page.url().startsWith(SERVER_URL)) {
    expect.soft(await auditScreen(page), `Audit of ${variant}/${name}`).toEqual([]);
  }
}
