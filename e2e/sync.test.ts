import { createProject, signIn } from './support/accounts';
import {
  expect,
  getSyncBadge,
  getText,
  openProject,
  pressButton,
  seedScenario,
  SERVER_URL,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { addTechnician, removeMember } from './support/members';
import { openCheckoutOffline, prepareVerdictConflict, recordVerdict } from './support/points';

const DAY_MS = 86_400_000;

/** Leaves the device in Settings with one Pass that the server rejected. */
async function openRejectedVerdict(openDevice, { technician, projectId }) {
  const page = await openCheckoutOffline(openDevice, technician);
  await recordVerdict(page, 'Pass');
  await removeMember(projectId, technician);
  await getSyncBadge(page).click();
  await setOffline(page, false);
  await expect(getText(page, 'You are not a member of this project.')).toBeVisible();
  return page;
}

async function signOutWithPendingWork(page) {
  await getSyncBadge(page).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
}

test('acceptance 12: sign-out warns with the pending count', async ({ openDevice }) => {
  const page = await openCheckoutOffline(openDevice, (await seedScenario('small')).technician);
  for (const count of [1, 2, 3]) {
    await recordVerdict(page, 'Pass');
    await expect(getSyncBadge(page)).toHaveText(`Offline · ${count} pending`);
  }

  await getSyncBadge(page).click();
  await pressButton(page, 'Sign out');

  await expect(getText(page, 'Sign out with 3 pending changes?')).toBeVisible();
});

test('sync: another user’s verdict appears without waiting for the 60 s timer', async ({
  openDevice,
}) => {
  const { technician, manager } = await seedScenario('small');
  const managerPage = await openDevice(manager);
  await openProject(managerPage);
  const page = await openCheckoutOffline(openDevice, technician);
  await setOffline(page, false);

  await recordVerdict(page, 'Pass');

  await expect(managerPage.getByRole('group', { name: 'Points checked' })).toContainText('1 of 28');
});

test('sync: a conflict leaves a notice that survives a restart', async ({ openDevice }) => {
  const page = await prepareVerdictConflict(openDevice);

  await setOffline(page, false);
  await waitUntilSynced(page);
  await page.reload();

  await expect(getText(page, 'Dana Whitfield recorded Fail')).toBeVisible();
  await pressButton(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Outside air temp' })).toBeVisible();
});

test('sync: Retry sends a rejected change once access is back', async ({ openDevice }) => {
  const scenario = await seedScenario('small');
  const page = await openRejectedVerdict(openDevice, scenario);
  await addTechnician(scenario.projectId, scenario.technician);

  await pressButton(page, 'Retry');

  await expect(getText(page, 'Everything on this device has been sent.')).toBeVisible();
});

test('sync: Discard asks before it drops a rejected change', async ({ openDevice }) => {
  const page = await openRejectedVerdict(openDevice, await seedScenario('small'));

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard change');

  await expect(getText(page, 'Everything on this device has been sent.')).toBeVisible();
});

test('sync: a refused session keeps the queue until the next sign-in', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');
  const page = await openDevice({ ...lead, refreshToken: 'revoked' });
  await waitUntilSynced(page);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${SERVER_URL}/api/sync*`, route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 401, headers })
      : route.fallback(),
  );
  await createProject(page, 'Tower A');
  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, lead);

  await waitUntilSynced(page);
  await expect(getText(await openDevice(lead), 'Tower A')).toBeVisible();
});

test('sync: another account neither sees nor sends the queue', async ({ openDevice }) => {
  const { technician, manager } = await seedScenario('small');
  const page = await openCheckoutOffline(openDevice, technician);
  await recordVerdict(page, 'Pass');
  await signOutWithPendingWork(page);
  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await setOffline(page, false);

  await signIn(page, manager);
  await openProject(page);

  await waitUntilSynced(page);
  await expect(page.getByRole('group', { name: 'Points checked' })).toContainText('0 of 28');
});

test('sync: the app restarts with its data while the server is unreachable', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('small')).technician);
  await openProject(page);
  await page.route(`${SERVER_URL}/**`, route => route.abort());

  await page.reload();
  await openProject(page);

  await expect(getSyncBadge(page)).toHaveText('Offline · Synced');
});

test('sync: a session over 14 days old asks to sign in', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');

  const page = await openDevice({ ...lead, acceptedAt: Date.now() - 15 * DAY_MS });

  await expect(getText(page, 'Connect to sign in')).toBeVisible();
});
