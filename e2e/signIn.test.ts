import { signIn } from './support/accounts';
import {
  expect,
  getText,
  pressButton,
  PROJECT_NAME,
  seedScenario,
  SERVER_URL,
  setOffline,
  test,
} from './support/fixtures';

const SERVER_ERROR = { status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } };

test('sign-in: a device without a network is asked to connect', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getText(page, 'Welcome')).toBeVisible();

  await setOffline(page, true);

  await expect(getText(page, 'Connect to sign in')).toBeVisible();
});

test('sign-in: an unreachable server gets a message', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route(`${SERVER_URL}/**`, route => route.abort());

  await pressButton(page, 'Sign in');

  await expect(getText(page, /^Can’t reach the server/)).toBeVisible();
});

test('sign-in: closing the sign-in page allows another attempt', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');
  const page = await openDevice();
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Sign in')]);
  await popup.close();

  await signIn(page, lead);

  await expect(getText(page, 'No projects yet')).toBeVisible();
});

test('sign-in: a failed token exchange gets a message', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');
  const page = await openDevice();
  await page.route('**/api/session', route => route.fulfill(SERVER_ERROR));

  await signIn(page, lead);

  await expect(getText(page, /^The server had a problem/)).toBeVisible();
});

test('sign-in: a failed first sync says so, and recovers', async ({ openDevice }) => {
  const { technician } = await seedScenario('empty');
  const page = await openDevice();
  await page.route('**/api/sync*', route => route.fulfill(SERVER_ERROR));
  await signIn(page, technician);
  await expect(getText(page, 'Couldn’t get your projects')).toBeVisible();

  await page.unrouteAll();

  await expect(getText(page, PROJECT_NAME)).toBeVisible();
});
