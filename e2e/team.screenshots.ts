import {
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  setOffline,
  takeScreenshot,
  test,
} from './support/fixtures';
import { findInvitationUrl, openMenuRow, startInvitation } from './support/team';

test('team: members, invitations and project settings', async ({ openDevice }) => {
  const { lead } = await seedScenario('empty');
  const email = lead.account.email.replace('lead', 'noor.haddad');
  const page = await openDevice(lead);
  await openProject(page);
  await openMenuRow(page, 'Team');
  await startInvitation(page, email);
  await takeScreenshot(page, 'team-invite');
  await pressButton(page, 'Send invitation');
  await getText(page, 'Sent').waitFor();
  await takeScreenshot(page, 'team');
  const invitationPage = await page.context().newPage();
  await invitationPage.goto(findInvitationUrl(email));
  await takeScreenshot(invitationPage, 'team-join-page');
  await invitationPage.close();
  await pressButton(page, /^noor/);
  await takeScreenshot(page, 'team-invitation');
  await pressButton(page, 'Close');
  await pressButton(page, /^Elena Ruiz/);
  await takeScreenshot(page, 'team-member');
  await pressButton(page, 'Remove');
  await takeScreenshot(page, 'team-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await setOffline(page, true);
  await startInvitation(page, 'maximiliana.featherstonehaugh@northern-controls.example.com');
  await pressButton(page, 'Send invitation');
  await getText(page, 'Not sent yet').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'team-offline');

  await pressButton(page, 'Back');
  await openMenuRow(page, 'Project settings');
  await takeScreenshot(page, 'team-project-settings');
  await pressButton(page, 'Edit network');
  await getField(page, 'BBMD address').fill('10.0.4');
  await pressButton(page, 'Save network');
  await takeScreenshot(page, 'team-project-network');
});

test('team: read-only for a technician', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).technician);
  await openProject(page);
  await openMenuRow(page, 'Team');
  await takeScreenshot(page, 'team-read-only');
});
