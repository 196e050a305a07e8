import { createProject, signIn } from './support/accounts';
import {
  expect,
  getField,
  getText,
  pressButton,
  PROJECT_NAME,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { startProjectImport } from './support/importing';

test('acceptance 1: a lead starts from an empty account', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');
  const page = await openDevice();
  await signIn(page, lead);
  await expect(getText(page, 'No projects yet')).toBeVisible();

  await createProject(page, 'Tower A');

  await expect(page.getByRole('heading', { name: 'Tower A' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Installed' })).toContainText('—');
  await expect(page.getByRole('group', { name: 'Points checked' })).toContainText('—');
  await waitUntilSynced(page);
});

test('a technician with no project is told to ask their lead', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('accounts')).technician);

  await expect(getText(page, 'Ask your lead to add you')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New project' })).toBeHidden();
});

test('search finds a project by its site', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await getField(page, 'Search projects').fill('airport');
  await expect(getText(page, 'No matching projects')).toBeVisible();

  await getField(page, 'Search projects').fill('harbor');

  await expect(getText(page, PROJECT_NAME)).toBeVisible();
});

test('a screen that opens with its project hides a phone’s tabs until Back', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('accounts')).lead);
  await page.setViewportSize({ width: 390, height: 844 });

  await startProjectImport(page);

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
});
