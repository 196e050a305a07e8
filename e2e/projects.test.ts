import {
  expect,
  getField,
  getText,
  PASSWORD,
  pressButton,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';

test('acceptance 1: a lead starts from an empty account', async ({ openDevice }) => {
  const { lead } = await seedScenario('accounts');
  const page = await openDevice();
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Sign in')]);
  await popup.getByLabel('Email').fill(lead.account.email);
  await popup.getByLabel('Password').fill(PASSWORD);
  await pressButton(popup, 'Sign in');
  await expect(getText(page, 'No projects yet')).toBeVisible();

  await pressButton(page, 'Create');
  await getField(page, 'Project name').fill('Tower A');
  await pressButton(page, 'Create project');

  await expect(page.getByRole('heading', { name: 'Tower A' })).toBeVisible();
  await waitUntilSynced(page);
});
