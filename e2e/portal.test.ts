import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';

import { openController, openControllers } from './support/controllers';
import { expect, getText, openProject, pressButton, seedScenario } from './support/fixtures';
import { followLink, test } from './support/portal';

test('portal: a verdict made in the app appears in an open page', async ({
  openDevice,
  openPortal,
}) => {
  const { technician, manager, projectId } = await seedScenario('small');
  const portal = await openPortal(manager, `/projects/${projectId}/`);
  const pointTotals = portal.getByRole('region', { name: 'Points checked' });
  await expect(pointTotals).toContainText('0 of 28');
  const app = await openDevice(technician);
  await openControllers(app);

  await openController(app, 'AHU-1');
  await pressButton(app, 'Point checkout');
  await pressButton(app, 'Pass');

  await expect(pointTotals).toContainText('1 of 28');
  await expect(portal.getByRole('region', { name: 'Recent activity' })).toContainText(
    'Marcus Okafor passed',
  );
});

test('portal: a rejection appears in the open app', async ({ openDevice, openPortal }) => {
  const { technician, manager, projectId } = await seedScenario('installs');
  const app = await openDevice(technician);
  await openProject(app);
  const portal = await openPortal(manager, `/projects/${projectId}/review/`);

  await portal.getByLabel('Comment').fill('Shield is grounded at both ends');
  await pressButton(portal, 'Reject');

  await expect(getText(app, 'Shield is grounded at both ends').first()).toBeVisible();
});

test('portal: filters live in the URL and select the export', async ({ openPortal }) => {
  const { manager, projectId } = await seedScenario('small');
  const portal = await openPortal(manager, `/projects/${projectId}/controllers/`);

  await portal.getByLabel('Search').fill('ahu');
  await expect(portal).toHaveURL(/q=ahu/);
  await portal.reload();
  await expect(portal.getByRole('rowheader')).toHaveText([/AHU-1/]);
  const downloadPromise = portal.waitForEvent('download');
  await portal.getByRole('link', { name: 'Export points' }).click();

  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toContain('AHU-1');
  expect(csv).not.toContain('VAV-1-1');
});

test('portal: an assignment made by keyboard reaches Your work', async ({
  openDevice,
  openPortal,
}) => {
  const { technician2, manager, projectId } = await seedScenario('small');
  const portal = await openPortal(manager, `/projects/${projectId}/plan/?q=vav`);

  await portal.getByLabel('Due', { exact: true }).focus();
  await portal.keyboard.press('Tab');
  await portal.keyboard.type('Elena');
  await portal.getByLabel('Select all on this page').press('Space');
  await portal.keyboard.press('Enter');

  await expect(getText(portal, 'Updated 2 controllers.')).toBeVisible();
  const app = await openDevice(technician2);
  await openProject(app);
  await expect(app.getByRole('button', { name: 'VAV-1-2, Not started, Room 102' })).toBeVisible();
});

test('portal: a live update leaves an edited form alone', async ({ openPortal }) => {
  const { lead, manager, projectId } = await seedScenario('small');
  const managerPortal = await openPortal(manager, `/projects/${projectId}/plan/`);
  const leadPortal = await openPortal(lead, `/projects/${projectId}/plan/`);
  await managerPortal.getByLabel('Select AHU-1').check();
  await managerPortal.getByRole('heading', { name: 'Plan' }).click();

  await leadPortal.getByLabel('Assign to').selectOption('Dana Whitfield');
  await pressButton(leadPortal, 'Apply to all 3');
  await pressButton(leadPortal, 'Apply');

  await expect(managerPortal.getByRole('rowheader', { name: 'Dana Whitfield' })).toBeVisible();
  await expect(managerPortal.getByLabel('Select AHU-1')).toBeChecked();
});

test('portal: a removed member loses an open page', async ({ openPortal }) => {
  const { lead, manager, projectId } = await seedScenario('small');
  const managerPortal = await openPortal(manager, `/projects/${projectId}/`);
  const leadPortal = await openPortal(lead, `/projects/${projectId}/team/`);

  await pressButton(leadPortal, 'Remove Priya Raman');
  await pressButton(leadPortal, 'Remove member');

  await expect(getText(managerPortal, 'We can’t find that page')).toBeVisible();
});

test('portal: a report can be downloaded once it is generated', async ({ openPortal }) => {
  const { manager } = await seedScenario('small');
  const portal = await openPortal(manager);
  await followLink(portal, 'Meridian Tower');
  await followLink(portal, 'Reports');

  await pressButton(portal, 'Generate point checkout report');
  const downloadPromise = portal.waitForEvent('download');
  await portal.getByRole('link', { name: 'Download' }).click();

  const report = await PDFDocument.load(await readFile(await (await downloadPromise).path()));
  expect(report.getPageCount()).toBeGreaterThan(0);
});

test('portal: an uploaded document becomes searchable', async ({ openPortal }) => {
  const { manager, projectId } = await seedScenario('empty');
  const portal = await openPortal(manager, `/projects/${projectId}/documents/`);
  const manual = await PDFDocument.create();
  manual.addPage().drawText('The supply voltage of the controller is 24 VAC.');

  await portal.getByLabel('PDF file').setInputFiles({
    name: 'VX-120 manual.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await manual.save()),
  });
  await pressButton(portal, 'Upload');

  await expect(portal.getByRole('listitem').filter({ hasText: 'VX-120 manual' })).toContainText(
    'Searchable',
  );
});
