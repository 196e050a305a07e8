import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

export const PHOTO_FILE = {
  name: 'panel.png',
  mimeType: 'image/png',
  buffer: readFileSync('dev/server/devtools/demo/panel.png'),
};

/** Presses a button of the photo strip inside `scope`, and answers the picker with `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: (typeof PHOTO_FILE)[],
  scope: Page | Locator = page,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    scope.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(files);
}

export function getPhotoTiles(scope: Page | Locator) {
  return scope.getByRole('button', { name: /^Photo \d/ });
}

/** Takes one photo, and waits until it is saved. */
export async function addPhoto(page: Page, scope: Page | Locator = page) {
  await expect(scope.getByRole('button', { name: 'Take photo' })).toBeVisible();
  const tileCount = await getPhotoTiles(scope).count();
  await pickFiles(page, 'Take photo', [PHOTO_FILE], scope);
  await expect(getPhotoTiles(scope)).toHaveCount(tileCount + 1);
  await expect(scope.getByLabel('Adding photo')).toHaveCount(0);
}

/** Drags across the mark editor's photo. Positions are fractions of its size. */
export async function drawMark(page: Page, start: [number, number], end: [number, number]) {
  await page.getByLabel('Drawing area').hover();
  const box = (await page.getByLabel('Drawing area').boundingBox()) ?? {
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  };
  await page.mouse.move(box.x + start[0] * box.width, box.y + start[1] * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + end[0] * box.width, box.y + end[1] * box.height, { steps: 4 });
  await page.mouse.up();
}

/** Makes the server refuse uploads, until page.unrouteAll(). */
export function refuseUploads(page: Page, detail: string) {
  return page.route('**/api/photos', route =>
    route.fulfill({
      status: 413,
      json: { detail },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
