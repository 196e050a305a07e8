import {
  dismissNotice,
  expect,
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  setOffline,
  takeScreenshot,
  test,
} from './support/fixtures';

test('sign-in states', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getText(page, 'Welcome')).toBeVisible();
  await takeScreenshot(page, 'sign-in');
  await setOffline(page, true);
  await takeScreenshot(page, 'sign-in-offline');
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
  await pressButton(page, 'Create project');
  await expect(getText(page, 'No controllers yet')).toBeVisible();
  await takeScreenshot(page, 'dashboard-empty');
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
