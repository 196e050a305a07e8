import { setWifi, withBacnetNetwork } from './support/bacnet';
import { openController, openControllers } from './support/controllers';
import {
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { openPointCheckout, READING_LABEL, recordVerdict, selectPoint } from './support/points';

async function openCheckout(openDevice, login = 'technician') {
  const page = await openDevice((await seedScenario('small'))[login]);
  await openProject(page);
  await openPointCheckout(page, 'AHU-1');
  return page;
}

async function openPunchItem(page, title) {
  await waitUntilSynced(page);
  await openTab(page, 'Punch list');
  await expect(getText(page, title).first()).toBeVisible();
}

test('acceptance 5: Fail creates a punch item linked to the point', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);

  await pressButton(page, 'Fail');

  await expect(getField(page, 'Title')).toHaveValue('OA-T failed checkout');
  await pressButton(page, 'Close');
  await openPunchItem(page, 'OA-T failed checkout');
  await expect(getText(page, /Failed point/).first()).toBeVisible();
  await expect(
    page
      .getByRole('region', { name: 'Punch item' })
      .getByRole('button', { name: 'OA-T', exact: true }),
  ).toBeVisible();
});

test('acceptance 6: Pass resolves the automatic punch item', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await recordVerdict(page, 'Fail');
  await openPunchItem(page, 'OA-T failed checkout');
  await openTab(page, 'Overview');
  await selectPoint(page, 'OA-T');

  await recordVerdict(page, 'Pass');

  await expect(getText(page, 'OA-T: Pass · Punch item resolved')).toBeVisible();
  await waitUntilSynced(page);
  await pressButton(page, 'Back');
  await expect(page.getByRole('group', { name: 'Punch list' })).toContainText('0 open');
});

test('point-evidence: one value and one tap pass a point with its live value', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await getField(page, READING_LABEL).fill('48');
  await expect(getText(page, 'Within tolerance')).toBeVisible();

  await recordVerdict(page, 'Pass');

  await selectPoint(page, 'OA-T');
  await pressButton(page, 'History');
  await expect(page.getByRole('dialog')).toContainText(
    /Observed 48 °F · Controller 48(\.\d)? °F · ±1 °F/,
  );
});

test('point-evidence: Pass out of tolerance needs a note', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await getField(page, READING_LABEL).fill('60');
  await expect(getText(page, 'Out of tolerance')).toBeVisible();
  await pressButton(page, 'Pass');

  await pressButton(page, 'Pass with note');
  await expect(getText(page, 'Say why this point passes.')).toBeVisible();
  await getField(page, 'Note').fill('Probe was in the sun');
  await pressButton(page, 'Pass with note');

  await expect(getText(page, 'OA-T: Pass')).toBeVisible();
});

test('point-evidence: leaving with a reading but no verdict asks first', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await getField(page, READING_LABEL).fill('48');

  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('What you entered for OA-T');
  await pressButton(page, 'Leave');

  await expect(getText(page, 'Controllers by floor')).toBeVisible();
});

test('point-evidence: a lead widens a tolerance', async ({ openDevice }) => {
  const page = await openCheckout(openDevice, 'lead');
  await getField(page, READING_LABEL).fill('51');
  await pressButton(page, 'Edit tolerance');

  await getField(page, 'Every °F point in the project').fill('5');
  await pressButton(page, 'Save');

  await waitUntilSynced(page);
  await expect(getText(page, 'Within tolerance')).toBeVisible();
});

test('point-evidence: with no link, N/A needs a reason', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await setWifi(page, false);
  await pressButton(page, 'N/A');

  await pressButton(page, 'Save as N/A');
  await expect(getText(page, 'N/A needs a reason.')).toBeVisible();
  await page.getByRole('radio', { name: 'Not installed' }).click();
  await pressButton(page, 'Save as N/A');

  await expect(getText(page, '1 of 14 checked')).toBeVisible();
});

test('point-evidence: many points are set N/A at once, and Undo takes it back', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await pressButton(page, 'Select');
  await pressButton(page, 'All unchecked');
  await pressButton(page, 'Set 14 N/A');
  await getField(page, 'Reason').fill('Unit not delivered');
  await pressButton(page, 'Save as N/A');
  await expect(getText(page, '14 of 14 checked')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getText(page, '0 of 14 checked')).toBeVisible();
  await waitUntilSynced(page);
});

test('point-evidence: a stroke test commands each position and releases', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await selectPoint(page, 'CHW-V');
  await pressButton(page, 'Stroke test');
  await pressButton(page, 'Start test');

  for (const position of ['0 %', '50 %', '100 %']) {
    await expect(getText(page, `Is the equipment at ${position}?`)).toBeVisible();
    await pressButton(page, 'Yes');
  }
  await pressButton(page, 'Skip');

  await expect(getText(page, '100 % seen')).toBeVisible();
  await expect
    .poll(() =>
      withBacnetNetwork(page, network => network.getDevice(1001).writes.map(write => write.value)),
    )
    .toEqual([0, 50, 100, null]);
});

test('point-evidence: closing a stroke test early releases the output', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await selectPoint(page, 'CHW-V');
  await pressButton(page, 'Stroke test');
  await pressButton(page, 'Start test');
  await expect(getText(page, 'Is the equipment at 0 %?')).toBeVisible();

  await pressButton(page, 'Close');

  await expect
    .poll(() =>
      withBacnetNetwork(page, network => network.getDevice(1001).writes.map(write => write.value)),
    )
    .toEqual([0, null]);
});

test('point-evidence: a crossed wire is named and offered as a punch item', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await selectPoint(page, 'SA-T');
  await pressButton(page, 'Find this wire');
  await expect(getText(page, 'Now warm, short or trip the device')).toBeVisible();

  await withBacnetNetwork(
    page,
    network => void (network.getDevice(1001).getObject('AI:2').value = 90),
  );

  await expect(getText(page, 'AI:2 moved, not AI:4')).toBeVisible();
  await pressButton(page, 'Raise punch item');
  await expect(getField(page, 'Title')).toHaveValue('Crossed wire on SA-T');
});

test('point-evidence: a floor audit turns a leftover override into a punch item', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await withBacnetNetwork(page, network =>
    network.getDevice(1102).getObject('AO:1').setSlot(8, 40),
  );
  await pressButton(page, 'Audit controller');
  await pressButton(page, 'Audit floor L1');
  await expect(getText(page, '3 of 3 controllers · 1 finding')).toBeVisible();

  await pressButton(page, 'Raise item');

  await expect(getText(page, 'On punch list')).toBeVisible();
  await openPunchItem(page, 'DMP-POS (AO:1) is overridden at priority 8');
});

test('point-evidence: the audit opens from Controller detail and Live controller', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('small')).technician);
  await openControllers(page);
  await openController(page, 'AHU-1');

  await pressButton(page, 'Audit');
  await expect(getText(page, 'AHU-1 · Audit')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Connect');
  await pressButton(page, 'Audit controller');
  await expect(getText(page, 'AHU-1 · Audit')).toBeVisible();
});

test('point-evidence: a controller that stops answering is not shown as live', async ({
  openDevice,
}) => {
  const page = await openCheckout(openDevice);
  await expect(getText(page, 'Controller live')).toBeVisible();

  await withBacnetNetwork(page, network => void (network.getDevice(1001).isOnline = false));

  await expect(getText(page, 'Not answering')).toBeVisible({ timeout: 40_000 });
});

test('point-evidence: search narrows the point list', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);

  await getField(page, 'Search points').fill('water valve');

  await expect(page.getByRole('button', { name: /, Unchecked$/ })).toHaveText([/CHW-V/, /HW-V/]);
});

test('point-evidence: a search with no match offers all points', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await getField(page, 'Search points').fill('boiler');
  await expect(getText(page, 'No matching points')).toBeVisible();

  await pressButton(page, 'Show all points');

  await expect(page.getByRole('button', { name: /^OA-T, / })).toBeVisible();
});

test('point-evidence: a verdict moves to the next search match', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await getField(page, 'Search points').fill('AI:4');

  await recordVerdict(page, 'Pass');

  await expect(page.getByRole('heading').last()).toHaveText('Supply air temp');
});

test('point-evidence: a verdict on the last match clears the search', async ({ openDevice }) => {
  const page = await openCheckout(openDevice);
  await getField(page, 'Search points').fill('outside air temp');

  await recordVerdict(page, 'Pass');

  await expect(getField(page, 'Search points')).toHaveValue('');
  await expect(page.getByRole('heading').last()).toHaveText('Mixed air temp');
});
