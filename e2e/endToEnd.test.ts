import type { Page } from '@playwright/test';

import {
  expect,
  getSyncBadge,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { loadExample, mergeFiles, startProjectImport } from './support/importing';
import { openPointCheckout, recordVerdict } from './support/points';
import { findInvitationUrl, openMenuRow, startInvitation } from './support/team';

async function addMember(page: Page, email: string) {
  await openMenuRow(page, 'Team');
  await startInvitation(page, email);
  await pressButton(page, 'Send invitation');
  await expect(getText(page, 'Sent')).toBeVisible();
  const invitationPage = await page.context().newPage();
  await invitationPage.goto(findInvitationUrl(email));
  await pressButton(invitationPage, 'Join project');
  await invitationPage.close();
  await pressButton(page, 'Back');
}

test('end to end: imported points checked offline reach a second device', async ({
  openDevice,
}) => {
  const { lead, technician } = await seedScenario('accounts');
  const page = await openDevice(lead);
  await startProjectImport(page, 'Tower A');
  await mergeFiles(page, loadExample('tower-a_EDE.csv'), loadExample('tower-a_StateTexts.csv'));
  await pressButton(page, 'Done');
  await waitUntilSynced(page);
  await addMember(page, technician.account.email);

  await setOffline(page, true);
  await openPointCheckout(page, 'AHU-1');
  await recordVerdict(page, 'Pass');
  await expect(getSyncBadge(page)).toHaveText('Offline · 1 pending');
  await pressButton(page, /RA-T/);
  await recordVerdict(page, 'Fail');
  await expect(getSyncBadge(page)).toHaveText('Offline · 2 pending');
  await setOffline(page, false);

  const secondPage = await openDevice(technician);
  await openProject(secondPage, 'Tower A');
  await expect(secondPage.getByRole('group', { name: 'Points checked' })).toContainText('1 of 4');
  await openTab(secondPage, 'Punch list');
  await expect(getText(secondPage, /RA-T|Return air temp/).first()).toBeVisible();
});
