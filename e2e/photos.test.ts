import {
  expect,
  getSyncBadge,
  getText,
  pressButton,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { addPhoto, drawMark, getPhotoTiles, refuseUploads } from './support/photos';
import { openPunchList, startPunchItem, submitPunchItem } from './support/punch';

test('photos: a marked photo reaches another device, which can zoom it', async ({ openDevice }) => {
  const { technician, manager } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, 'Loose wire');
  await submitPunchItem(page);
  await addPhoto(page);
  await getPhotoTiles(page).click();
  await pressButton(page, 'Mark up');
  await drawMark(page, [0.2, 0.2], [0.5, 0.6]);
  await pressButton(page, 'Done');
  await pressButton(page, 'Close photo');
  await waitUntilSynced(page);

  const managerPage = await openPunchList(await openDevice(manager));
  await getPhotoTiles(managerPage).click();
  const content = managerPage.getByTestId('zoom-content');
  await expect(content.locator('polyline')).toHaveCount(1);
  await content.dblclick({ delay: 30 });

  await expect(content).toHaveCSS('transform', /^matrix\(3,/);
});

test('photos: a refused upload shows in Settings and can be retried', async ({ openDevice }) => {
  const { technician } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await refuseUploads(page, 'This photo is larger than 15 MB.');
  await startPunchItem(page, 'Loose wire');
  await submitPunchItem(page);
  await addPhoto(page);
  await expect(getSyncBadge(page)).toHaveText('Sync error');
  await getSyncBadge(page).click();
  await expect(getText(page, 'This photo is larger than 15 MB.')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(getText(page, 'Everything on this device has been sent.')).toBeVisible();
});
