import {
  expect,
  getSyncBadge,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { drawMark, getPhotoTiles, PHOTO_FILE, pickFiles, refuseUploads } from './support/photos';
import { openPunchList, startPunchItem, submitPunchItem } from './support/punch';

test('photos: strip, viewer, markup and uploads', async ({ openDevice }) => {
  const { technician } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, 'Wire on UI3 is not landed');
  await page.evaluate(() => localStorage.setItem('camera', 'denied'));
  await pressButton(page, 'Take photo');
  await takeScreenshot(page, 'photos-camera-denied');

  await pickFiles(page, 'Open library', [PHOTO_FILE, PHOTO_FILE]);
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await getPhotoTiles(page).first().click();
  await pressButton(page, 'Mark up');
  await drawMark(page, [0.76, 0.88], [0.58, 0.69]);
  await page.getByRole('radio', { name: 'Circle' }).click();
  await drawMark(page, [0.45, 0.5], [0.57, 0.7]);
  await takeScreenshot(page, 'photos-markup');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Mark up' })).toBeVisible();
  await expect(page.getByTestId('image-viewport').getByTestId('photo-mark')).toHaveCount(2);
  await takeScreenshot(page, 'photos-viewer');
  await pressButton(page, 'Close photo');
  await takeScreenshot(page, 'photos-strip');

  await refuseUploads(page, 'This photo is larger than 15 MB.');
  await submitPunchItem(page);
  await expect(getSyncBadge(page)).toHaveText('Sync error');
  await pressButton(page, /^Wire on UI3/);
  await pressButton(page, 'Photo 1, upload failed');
  await takeScreenshot(page, 'photos-viewer-failed');
  await pressButton(page, 'Close photo');
  await getSyncBadge(page).click();
  await takeScreenshot(page, 'photos-uploads');
});
