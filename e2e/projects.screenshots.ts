import { createProject, signIn } from './support/accounts';
import {
  dismissNotice,
  expect,
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  SERVER_URL,
  setOffline,
  takeScreenshot,
  test,
} from './support/fixtures';

test('sign-in states', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getText(page, 'Welcome')).toBeVisible();
  await takeScreenshot(page, 'sign-in');
  await page.route(`${SERVER_URL}/**`, route => route.abort());
  await pressButton(page, 'Sign in');
  await expect(getText(page, /^Can’t reach the server/)).toBeVisible();
  await takeScreenshot(page, 'sign-in-error');
  await setOffline(page, true);
  await takeScreenshot(page, 'sign-in-offline');
});

test('expired session and first sync states', async ({ openDevice }) => {
  const { technician } = await seedScenario('accounts');
  const page = await openDevice({ ...technician, acceptedAt: 0 });
  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await takeScreenshot(page, 'sign-in-expired');

  await page.route('**/api/sync*', route => route.abort());
  await signIn(page, technician);
  await expect(getText(page, 'Couldn’t get your projects')).toBeVisible();
  await takeScreenshot(page, 'projects-error');
  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, 'Ask your lead to add you')).toBeVisible();
  await takeScreenshot(page, 'projects-empty-technician');
});

test('empty account states', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('accounts')).lead);
  await expect(getText(page, 'No projects yet')).toBeVisible();
  await takeScreenshot(page, 'projects-empty');
  await pressButton(page, 'Create');
  await pressButton(page, 'Create project');
  await takeScreenshot(page, 'new-project-error');
  await getField(page, 'Project name').fill(
    'Saint Brigid’s Regional Medical Center, East Pavilion Phase 2',
  );
  await pressButton(page, 'Close');
  await takeScreenshot(page, 'new-project-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Create project');
  await expect(getText(page, 'No controllers yet')).toBeVisible();
  await takeScreenshot(page, 'dashboard-empty');

  await page.goto('/');
  await createProject(page, 'Tower A');
  await expect(getText(page, 'No controllers yet')).toBeVisible();
  await page.goto('/');
  await expect(getText(page, 'Tower A')).toBeVisible();
  await takeScreenshot(page, 'projects-long-name');
  await getField(page, 'Search projects').fill('airport');
  await takeScreenshot(page, 'projects-no-match');
});

test('dashboard states', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('demo')).technician);
  await expect(getText(page, 'Meridian Tower')).toBeVisible();
  await takeScreenshot(page, 'projects');
  await dismissNotice(page);
  await openProject(page);
  await takeScreenshot(page, 'dashboard');
  await page.getByRole('radio', { name: 'Points' }).click();
  await takeScreenshot(page, 'dashboard-points');
  await pressButton(page, 'Project menu');
  await takeScreenshot(page, 'project-menu');
  await pressButton(page, 'Settings');
  await takeScreenshot(page, 'settings');
});

test('dashboard of a small project', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('long-names')).lead);
  await openProject(page);
  await page.getByText(/^\d+ Submitted$/).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'dashboard-small');
});
