import type { Page } from '@playwright/test';

import {
  chooseOption,
  expect,
  getField,
  getText,
  pressButton,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { removeMember } from './support/members';
import { addPhoto, getPhotoTiles, PHOTO_FILE, pickFiles } from './support/photos';
import {
  getPunchDetail,
  getPunchRows,
  openPunchList,
  startPunchItem,
  submitPunchItem,
} from './support/punch';

function getForm(page: Page) {
  return page.getByRole('dialog').last();
}

test('punch: an item goes from a technician to closed by a manager', async ({ openDevice }) => {
  const { technician, manager } = await seedScenario('small');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, 'Sensor is loose');
  await chooseOption(page, 'Controller', 'AHU-1');
  await chooseOption(page, 'Point', 'SA-T · Supply air temp');
  await submitPunchItem(page);
  await getField(page, 'Add a comment').fill('Refitted the clamp');
  await pressButton(page, 'Comment');
  await pressButton(page, 'Start work');
  await pressButton(page, 'Resolve');
  await expect(getPunchDetail(page).getByRole('button', { name: /Reopen|Close item/ })).toHaveText([
    'Reopen',
  ]);
  await waitUntilSynced(page);

  const managerPage = await openPunchList(await openDevice(manager));
  await pressButton(managerPage, 'Close item');
  await waitUntilSynced(managerPage);

  await expect(getPunchRows(managerPage)).toHaveText([/Sensor is loose#1AHU-1 · SA-T.*Closed/]);
  await expect(getPunchDetail(managerPage).getByRole('listitem')).toHaveText([
    /Marcus Okafor raised this item/,
    /Refitted the clamp/,
    /started work/,
    /resolved this item/,
    /Priya Raman closed this item/,
  ]);
});

test('punch: a half-written item survives the app being killed', async ({ openDevice }) => {
  const { technician } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, 'Cover is mis');
  await addPhoto(page, getForm(page));

  await page.reload();
  await openPunchList(page);
  await pressButton(page, 'Continue');

  await expect(getField(page, 'Title')).toHaveValue('Cover is mis');
  await expect(getPhotoTiles(getForm(page))).toHaveCount(1);
});

test('punch: bad input gets a message and keeps what was typed', async ({ openDevice }) => {
  const { technician } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, '');
  await getField(page, 'Description').fill('Behind the ceiling tile');

  await pressButton(page, 'Add item');
  await expect(getText(page, 'Enter a title.')).toBeVisible();
  await getField(page, 'Title').fill('x'.repeat(141));
  await expect(getText(page, /140 characters/)).toBeVisible();
  await pickFiles(page, 'Take photo', [{ ...PHOTO_FILE, buffer: Buffer.from('not an image') }]);
  await expect(getText(page, /^That photo is damaged/)).toBeVisible();
  await pickFiles(page, 'Choose photos', Array(11).fill(PHOTO_FILE));
  await expect(getText(page, /10 photos/)).toBeVisible();

  await expect(getPhotoTiles(page)).toHaveCount(10);
  await expect(getField(page, 'Description')).toHaveValue('Behind the ceiling tile');
});

test('punch: a lead reassigns many items and the assignee is notified', async ({ openDevice }) => {
  const { lead, technician } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(lead));
  for (const title of ['Label is missing', 'Cover is cracked']) {
    await startPunchItem(page, title);
    await submitPunchItem(page);
  }

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Reassign');
  await page.getByRole('radio', { name: 'Marcus Okafor' }).click();
  await pressButton(page, 'Assign');
  await expect(getPunchRows(page)).toHaveText([/Marcus Okafor/, /Marcus Okafor/]);
  await waitUntilSynced(page);

  const technicianPage = await openPunchList(await openDevice(technician));
  await expect(getText(technicianPage, /^Punch item #\d is assigned to you$/)).toBeVisible();
});

test('punch: a lead closes the resolved items among those selected', async ({ openDevice }) => {
  const { lead } = await seedScenario('demo');
  const page = await openPunchList(await openDevice(lead));
  await expect(getText(page, /to close/)).toBeVisible();

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Close items');
  await pressButton(page, /^Close \d+ items$/);
  await expect(getText(page, /^\d+ items closed$/)).toBeVisible();
  await waitUntilSynced(page);

  await chooseOption(page, 'Status', 'Resolved');
  await expect(getText(page, 'No items match')).toBeVisible();
});

test('punch: an edit reaches a teammate', async ({ openDevice }) => {
  const { technician, lead } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(technician));
  await startPunchItem(page, 'Cover is lose');
  await submitPunchItem(page);

  await pressButton(page, 'Edit item');
  await getField(page, 'Title').fill('Cover is loose');
  await page.getByRole('radio', { name: 'Critical' }).click();
  await pressButton(page, 'Save');

  const leadPage = await openPunchList(await openDevice(lead));
  await expect(getPunchRows(leadPage)).toHaveText([/^Cover is loose#1.*Critical/]);
});

test('punch: a lead finds the items of a removed member', async ({ openDevice }) => {
  const { lead, technician, projectId } = await seedScenario('empty');
  const page = await openPunchList(await openDevice(lead));
  await startPunchItem(page, 'Label is missing');
  await chooseOption(page, 'Assignee', 'Marcus Okafor');
  await submitPunchItem(page);
  await startPunchItem(page, 'Cover is cracked');
  await submitPunchItem(page);
  await waitUntilSynced(page);
  await removeMember(projectId, technician);

  await chooseOption(page, 'Assignee', 'Marcus Okafor (removed)');

  await expect(getPunchRows(page)).toHaveText([/^Label is missing/]);
});

test('the comment button stays in view when the keyboard shortens the screen', async ({
  openDevice,
}) => {
  const page = await openPunchList(await openDevice((await seedScenario('empty')).technician));
  await startPunchItem(page, 'Loose wire');
  await submitPunchItem(page);
  await getField(page, 'Add a comment').fill('Landed and tested.');

  await page.setViewportSize({ width: 1280, height: 400 });

  await expect(page.getByRole('button', { name: 'Comment', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('punch: a title of one long word leaves the item number in view', async ({ openDevice }) => {
  const page = await openPunchList(await openDevice((await seedScenario('small')).technician));
  await startPunchItem(page, 'SUPPLY_FAN_'.repeat(10));

  await submitPunchItem(page);

  await expect(getPunchRows(page).getByText('#1', { exact: true })).toBeInViewport({ ratio: 1 });
});
