import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../dev/testing/findChromiumPath';

const TABLET = { width: 1280, height: 800 };
const PHONE = { width: 390, height: 844 };
const SCREENSHOT_STEP_TIMEOUT_MS = 60_000;

const SCREENSHOT_VARIANTS = {
  'tablet-light': { viewport: TABLET, colorScheme: 'light' },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
  'portrait-light': { viewport: { width: 800, height: 1280 }, colorScheme: 'light' },
  'phone-light': { viewport: PHONE, colorScheme: 'light' },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'phone-large-text': { viewport: PHONE, colorScheme: 'light', fontScale: 1.4 },
} as const;
const selectedVariants = process.env.VARIANTS?.split(',') ?? Object.keys(SCREENSHOT_VARIANTS);

export default defineConfig({
  outputDir: '../build/e2e',
  fullyParallel: true,
  workers: Number(process.env.WORKERS ?? 2),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts', use: { viewport: TABLET } },
    ...Object.entries(SCREENSHOT_VARIANTS)
      .filter(([name]) => selectedVariants.includes(name))
      .map(([name, use]) => ({
        name: `screenshots-${name}`,
        testMatch: '*.screenshots.ts',
        // Each script downloads the demo project and visits many screens.
        timeout: 300_000,
        expect: { timeout: SCREENSHOT_STEP_TIMEOUT_MS },
        use: { ...use, actionTimeout: SCREENSHOT_STEP_TIMEOUT_MS },
      })),
  ],
});
