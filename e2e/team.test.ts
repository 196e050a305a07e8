import {
  expect,
  getField,
  getText,
  openProject,
  PASSWORD,
  pressButton,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { findInvitationUrl, openMenuRow, startInvitation } from './support/team';

test('team: an invited person joins from the mailed link', async ({ openDevice }) => {
  const { lead } = await seedScenario('empty');
  const email = `new-${lead.account.email}`;
  const page = await openDevice(lead);
  await openProject(page);
  await openMenuRow(page, 'Team');
  await startInvitation(page, email);
  await pressButton(page, 'Send invitation');
  await expect(getText(page, 'Sent')).toBeVisible();

  const invitationPage = await page.context().newPage();
  await invitationPage.goto(findInvitationUrl(email));
  await invitationPage.getByLabel('Your name').fill('Noor Haddad');
  await invitationPage.getByLabel('Choose a password').fill(PASSWORD);
  await pressButton(invitationPage, 'Join project');

  await expect(getText(page, 'Noor Haddad')).toBeVisible();
});

test('team: a lead changes a role and removes a member', async ({ openDevice }) => {
  const { lead } = await seedScenario('empty');
  const page = await openDevice(lead);
  await openProject(page);
  await openMenuRow(page, 'Team');

  await pressButton(page, /^Elena Ruiz/);
  await page.getByRole('radio', { name: 'Lead' }).click();
  await pressButton(page, 'Save role');
  await pressButton(page, /^Marcus Okafor/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove from team');
  await waitUntilSynced(page);

  await expect(page.getByRole('button', { name: /@/ })).toHaveText([
    /Dana.*Lead/,
    /Elena.*Lead/,
    /Priya.*Manager/,
  ]);
});

test('team: a lead edits, closes and reopens the project', async ({ openDevice }) => {
  const { lead } = await seedScenario('empty');
  const page = await openDevice(lead);
  await openProject(page);
  await openMenuRow(page, 'Project settings');

  await pressButton(page, 'Edit network');
  await getField(page, 'BBMD address').fill('127.0.0.9:47809');
  await pressButton(page, 'Save network');
  await pressButton(page, 'Close project');
  await pressButton(page, 'Yes, close it');
  await expect(page.getByRole('button', { name: 'Edit network' })).toHaveCount(0);
  await pressButton(page, 'Reopen project');
  await pressButton(page, 'Yes, reopen');
  await waitUntilSynced(page);

  await expect(getText(page, '127.0.0.9:47809')).toBeVisible();
  await expect(getText(page, 'Active')).toBeVisible();
});

test('team: a closed project’s team is read-only', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await openProject(page);
  await openMenuRow(page, 'Project settings');
  await pressButton(page, 'Close project');
  await pressButton(page, 'Yes, close it');
  await pressButton(page, 'Back');

  await openMenuRow(page, 'Team');

  await expect(getText(page, 'Marcus Okafor')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Invite$|@/ })).toHaveCount(0);
});
