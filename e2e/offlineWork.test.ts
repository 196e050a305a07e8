import { openController, openControllers } from './support/controllers';
import {
  expect,
  getSyncBadge,
  openTab,
  seedScenario,
  setOffline,
  waitUntilSynced,
} from './support/fixtures';
import { addPhoto } from './support/photos';
import { followLink, test } from './support/portal';
import { startPunchItem, submitPunchItem } from './support/punch';

test('acceptance 7: checklist answers and a punch item with photos sync after airplane mode', async ({
  openDevice,
  openPortal,
}) => {
  const { technician, manager, projectId } = await seedScenario('small');
  const page = await openDevice(technician);
  await openControllers(page);
  await openController(page, 'AHU-1');
  await waitUntilSynced(page);

  await setOffline(page, true);
  for (const index of [0, 1, 2, 3, 4]) {
    const checkbox = page.getByRole('checkbox').nth(index);
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
  await openTab(page, 'Punch list');
  await startPunchItem(page, 'Panel door does not latch');
  await addPhoto(page);
  await addPhoto(page);
  await submitPunchItem(page);
  await expect(getSyncBadge(page)).toContainText('pending');

  await setOffline(page, false);
  await waitUntilSynced(page);

  const portal = await openPortal(manager, `/projects/${projectId}/controllers/`);
  await followLink(portal, 'AHU-1');
  await expect(portal.getByText(/^5 of \d+ answered$/)).toBeVisible();
  await followLink(portal, 'Punch list');
  await followLink(portal, 'Panel door does not latch');
  const photos = portal.getByRole('img', { name: /^Photo \d/ });
  await expect(photos).toHaveCount(2);
  for (const photo of await photos.all()) {
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  }
});
