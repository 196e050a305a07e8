import { openController, openControllers } from './support/controllers';
import {
  expect,
  getSyncBadge,
  openTab,
  seedScenario,
  SERVER_URL,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { addPhoto } from './support/photos';
import { startPunchItem, submitPunchItem } from './support/punch';

test('acceptance 7: checklist answers and a punch item with photos sync after airplane mode', async ({
  openDevice,
  request,
}) => {
  const { technician, manager } = await seedScenario('small');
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

  const headers = { Authorization: `Bearer ${manager.accessToken}` };
  const { rows } = await (await request.get(`${SERVER_URL}/api/sync`, { headers })).json();
  expect(rows.checklistResponses).toHaveLength(5);
  expect(rows.punchItems).toMatchObject([{ number: 1, title: 'Panel door does not latch' }]);
  const punchPhoto = { ownerId: rows.punchItems[0].id, remoteUrl: expect.any(String) };
  expect(rows.photos).toMatchObject([punchPhoto, punchPhoto]);
  for (const { remoteUrl } of rows.photos) {
    const response = await request.get(`${SERVER_URL}${remoteUrl}`, { headers });
    expect(response.headers()['content-type']).toBe('image/jpeg');
  }
});
