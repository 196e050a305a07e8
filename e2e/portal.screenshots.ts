import type { Page } from '@playwright/test';

import { expect, pressButton, seedScenario, SERVER_URL, takeScreenshot } from './support/fixtures';
import { followLink, test } from './support/portal';

const PAGE_PATHS = {
  overview: '',
  controllers: 'controllers/',
  review: 'review/',
  plan: 'plan/',
  'punch-list': 'punch/',
  reports: 'reports/',
  documents: 'documents/',
  team: 'team/',
  settings: 'settings/',
};

/** Portal pages scroll, so the viewport is stretched to the page's height for the screenshot. */
async function takePageScreenshot(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? { width: 0, height: 0 };
  const { scrollWidth, scrollHeight } = await page.locator('html').evaluate(html => ({
    scrollWidth: html.scrollWidth,
    scrollHeight: html.scrollHeight,
  }));
  expect.soft(scrollWidth, `${name} must not scroll sideways`).toBe(viewport.width);
  await page.setViewportSize({ width: viewport.width, height: scrollHeight });
  await takeScreenshot(page, `portal-${name}`);
  await page.setViewportSize(viewport);
}

test('portal pages', async ({ openPortal }) => {
  const { manager, projectId } = await seedScenario('demo');
  const page = await openPortal(manager);
  await takePageScreenshot(page, 'projects');
  for (const [name, path] of Object.entries({
    ...PAGE_PATHS,
    'no-match': 'controllers/?q=boiler',
  })) {
    await page.goto(`/projects/${projectId}/${path}`);
    await takePageScreenshot(page, name);
  }
  await page.goto(`/projects/${projectId}/controllers/?q=VAV-2-4`);
  await followLink(page, 'VAV-2-4');
  await takePageScreenshot(page, 'controller');
  await followLink(page, /failed checkout/);
  await takePageScreenshot(page, 'punch-item');
});

test('portal pages with long names', async ({ openPortal }) => {
  const { manager, projectId } = await seedScenario('long-names');
  const page = await openPortal(manager);
  await takePageScreenshot(page, 'projects-long');
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(`/projects/${projectId}/${path}`);
    await takePageScreenshot(page, `${name}-long`);
  }
  await followLink(page, 'Punch list');
  await followLink(page, /^Chilled water valve/);
  await takePageScreenshot(page, 'punch-item-long');
  await followLink(page, /_NORTH_WING/);
  await takePageScreenshot(page, 'controller-long');
});

test('portal empty and closed states', async ({ openPortal }) => {
  const { manager, projectId } = await seedScenario('empty');
  const page = await openPortal(manager);
  for (const name of [
    'overview',
    'review',
    'plan',
    'punch-list',
    'reports',
    'documents',
  ] as const) {
    await page.goto(`/projects/${projectId}/${PAGE_PATHS[name]}`);
    await takePageScreenshot(page, `${name}-empty`);
  }
  await followLink(page, 'Settings');
  await pressButton(page, 'Close project');
  await takeScreenshot(page, 'portal-confirmation');
  await pressButton(page, 'Close it');
  await expect(page.getByRole('button', { name: 'Reopen project' })).toBeVisible();
  await takePageScreenshot(page, 'closed');
});

test('portal sign-in and error pages', async ({ page }) => {
  const paths = {
    'sign-in': 'accounts/login/',
    'sign-in-code': 'accounts/login/code/',
    'password-reset': 'accounts/password/reset/',
    'not-found': 'missing/',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${SERVER_URL}/${path}`);
    await takePageScreenshot(page, name);
  }
});

test('portal denied page', async ({ openPortal }) => {
  const { technician, projectId } = await seedScenario('empty');
  const page = await openPortal(technician, `/projects/${projectId}/`);
  // A technician is offered no form that the server refuses, so the sign-out form is redirected.
  await page.locator('form[action$="logout/"]').evaluate((form: HTMLFormElement) => {
    form.action = 'settings/status';
    form.insertAdjacentHTML('beforeend', '<input name="status" value="closed">');
    form.submit();
  });
  await expect(page.getByText('You can’t do that here')).toBeVisible();
  await takePageScreenshot(page, 'denied');
});
