import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/testing/seedScenario';
import { test as appTest, expect, PASSWORD, pressButton, SERVER_URL } from './fixtures';

type OpenPortal = (session: Scenario['lead'], path?: string) => Promise<Page>;

export const test = appTest.extend<{ openPortal: OpenPortal }>({
  /** Signs in to the portal at path. Fails on a script error or a content security policy violation. */
  openPortal: async ({ browser }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (session, path = '/') => {
      const page = await browser.newPage({ baseURL: SERVER_URL });
      pages.push(page);
      page.on('pageerror', error => errors.push(error.message));
      page.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          errors.push(message.text());
        }
      });
      await page.goto(path);
      await page.getByLabel('Email').fill(session.account.email);
      await page.getByLabel('Password').fill(PASSWORD);
      await pressButton(page, 'Sign in');
      await waitUntilLive(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(errors).toEqual([]);
  },
});

function waitUntilLive(page: Page) {
  return expect(page.locator('#live-indicator')).toHaveAttribute('data-state', 'live');
}

export async function followLink(page: Page, name: string | RegExp) {
  await page.getByRole('link', { name, exact: true }).first().click();
  await page.waitForLoadState();
  await waitUntilLive(page);
}
