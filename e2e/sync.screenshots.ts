import {
  expect,
  getSyncBadge,
  getText,
  pressButton,
  seedScenario,
  setOffline,
  takeScreenshot,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { removeMember } from './support/members';
import { openCheckoutOffline, prepareVerdictConflict, recordVerdict } from './support/points';

test('sync queue states', async ({ openDevice }) => {
  const { technician, projectId } = await seedScenario('small');
  const page = await openCheckoutOffline(openDevice, technician);
  for (const verdict of ['Pass', 'Fail', 'Pass'] as const) {
    await recordVerdict(page, verdict);
  }
  await takeScreenshot(page, 'sync-point-offline');
  await getSyncBadge(page).click();
  await takeScreenshot(page, 'sync-pending');
  await pressButton(page, 'Sign out');
  await takeScreenshot(page, 'sync-sign-out-warning');
  await pressButton(page, 'Cancel');

  await removeMember(projectId, technician);
  await setOffline(page, false);
  await getText(page, /^A project you have left/)
    .first()
    .scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'sync-failed');
  await page.getByRole('button', { name: 'Discard', exact: true }).first().click();
  await takeScreenshot(page, 'sync-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await expect(getText(page, 'You no longer have access to this project')).toBeVisible();
  await takeScreenshot(page, 'sync-no-access');
});

test('sync conflict notice', async ({ openDevice }) => {
  const page = await prepareVerdictConflict(openDevice);
  await setOffline(page, false);
  await expect(getText(page, 'Dana Whitfield recorded Fail')).toBeVisible();
  await waitUntilSynced(page);
  await takeScreenshot(page, 'sync-conflict');
});
