import {
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { openMenuRow, startInvitation } from './support/team';

test('team: members, invitations and project settings', async ({ openDevice }) => {
  const { lead } = await seedScenario('empty');
  const page = await openDevice(lead);
  await openProject(page);
  await openMenuRow(page, 'Team');
  await startInvitation(page, 'noor.haddad@example.com');
  await takeScreenshot(page, 'team-invite');
  await pressButton(page, 'Send invitation');
  await getText(page, 'Sent').waitFor();
  await takeScreenshot(page, 'team');
  await pressButton(page, /^Elena Ruiz/);
  await takeScreenshot(page, 'team-member');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await openMenuRow(page, 'Project settings');
  await takeScreenshot(page, 'team-project-settings');
  await pressButton(page, 'Edit network');
  await getField(page, 'BBMD address').fill('10.0.4');
  await pressButton(page, 'Save network');
  await takeScreenshot(page, 'team-project-network');
});
