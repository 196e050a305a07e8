import {
  chooseCommand,
  commandPoint,
  getPointRow,
  openLiveController,
  setWifi,
  withBacnetNetwork,
} from './support/bacnet';
import {
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';

const WRITE_AND_RELINQUISH = [
  { object: 'BO:2', value: 1, priority: 8 },
  { object: 'BO:2', value: null, priority: 8 },
];

async function openAs(openDevice, role) {
  const page = await openDevice((await seedScenario('small'))[role]);
  await openLiveController(page);
  return page;
}

function listWrites(page) {
  return withBacnetNetwork(page, network => network.getDevice(1001).writes);
}

test('acceptance 8: Connect lists device 1001 and shows the present value of AI:1', async ({
  openDevice,
}) => {
  const page = await openAs(openDevice, 'technician');
  await setWifi(page, true);
  await setOffline(page, true);

  await expect(page.getByRole('button', { name: 'AHU-1, device 1001' })).toBeVisible();
  await expect(getPointRow(page, 'OA-T')).toContainText(/AI:1.*48 °F48(\.\d)? °F\d s ago/);

  await withBacnetNetwork(page, network => {
    Object.assign(network.getDevice(1001).getObject('AI:1'), { value: 61.5, driftAmplitude: 0 });
  });
  await expect(getPointRow(page, 'OA-T')).toContainText('61.5 °F');
});

test('acceptance 9: commanding BO:2 and leaving writes, then relinquishes, at priority 8', async ({
  openDevice,
}) => {
  const page = await openAs(openDevice, 'technician');

  await chooseCommand(page, 'EF-CMD', 'On');
  await expect(getText(page, 'EF-CMD on AHU-1 will be set to On at priority 8')).toBeVisible();
  expect(await listWrites(page)).toEqual([]);
  await pressButton(page, 'Confirm command');
  await expect(getText(page, 'EF-CMD is commanded to On at priority 8')).toBeVisible();
  await pressButton(page, 'Back');

  await expect.poll(() => listWrites(page)).toEqual(WRITE_AND_RELINQUISH);
  await waitUntilSynced(page);
});

for (const [description, leave] of [
  ['another tab', page => openTab(page, 'Overview')],
  ['another controller', page => pressButton(page, 'VAV-1-1, device 1101')],
] as const) {
  test(`opening ${description} releases the command`, async ({ openDevice }) => {
    const page = await openAs(openDevice, 'technician');
    await commandPoint(page, 'EF-CMD', 'On');

    await leave(page);

    await expect.poll(() => listWrites(page)).toEqual(WRITE_AND_RELINQUISH);
  });
}

test('an unreleased command shows on every screen until it is released', async ({ openDevice }) => {
  const page = await openAs(openDevice, 'technician');
  await commandPoint(page, 'EF-CMD', 'On');
  await withBacnetNetwork(page, network => void (network.getDevice(1001).isWriteProtected = true));

  await openTab(page, 'Settings');
  await expect(getText(page, 'Value still commanded')).toBeVisible();
  // The device recovers at the press, so that an automatic retry cannot remove the button first.
  await withBacnetNetwork(page, network =>
    window.addEventListener(
      'pointerdown',
      () => (network.getDevice(1001).isWriteProtected = false),
      { capture: true },
    ),
  );
  await pressButton(page, 'Retry');

  await expect(getText(page, 'Value still commanded')).toBeHidden();
  expect(await listWrites(page)).toEqual(WRITE_AND_RELINQUISH);
});

test('a pending release survives a restart and shows before sign-in', async ({ openDevice }) => {
  const page = await openAs(openDevice, 'technician');
  await commandPoint(page, 'EF-CMD', 'On');

  await page.evaluate(() => {
    localStorage.removeItem('keychain');
    localStorage.setItem('preview.network', 'cellular');
  });
  await withBacnetNetwork(page, network => void (network.getDevice(1001).isOnline = false));
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(getText(page, 'Value still commanded')).toBeVisible();
});

test('a lead sees who holds a command and releases it', async ({ openDevice }) => {
  const { lead, technician } = await seedScenario('small');
  const lostTablet = await openDevice(technician);
  await openLiveController(lostTablet);
  await commandPoint(lostTablet, 'EF-CMD', 'On');
  const page = await openDevice(lead);
  // Each page has its own fake network.
  await withBacnetNetwork(page, network => network.getDevice(1001).getObject('BO:2').setSlot(8, 1));
  await openProject(page);

  await expect(getText(page, /^Priority 8 · Marcus Okafor/)).toBeVisible();
  await pressButton(page, 'Release…');
  await expect(getText(page, 'Priority 8 now holds On.')).toBeVisible();
  await pressButton(page, 'Release');

  await expect(getText(page, '1 value still commanded')).toBeHidden();
  expect(await listWrites(page)).toEqual(WRITE_AND_RELINQUISH.slice(1));
  await waitUntilSynced(page);
});

test('a point that a lead protects cannot be commanded', async ({ openDevice }) => {
  const page = await openAs(openDevice, 'lead');

  await pressButton(page, 'Protect CHW-V');

  await expect(getPointRow(page, 'CHW-V')).toContainText('Protected');
  await expect(getPointRow(page, 'CHW-V').getByRole('button', { name: 'Command' })).toBeHidden();
  await waitUntilSynced(page);
});

test('each link failure is named, and a typed address recovers', async ({ openDevice }) => {
  const page = await openAs(openDevice, 'technician');
  await setWifi(page, false);
  await expect(getText(page, 'Join the site network')).toBeVisible();

  await withBacnetNetwork(page, network => {
    network.isAccessGranted = false;
    network.devices.splice(1);
    network.getDevice(1001).options.address.host = '198.51.100.7';
    network.getDevice(1001).objects.shift();
  });
  await setWifi(page, true);
  await expect(getText(page, 'Allow local network access')).toBeVisible();

  await pressButton(page, 'Open settings');
  await pressButton(page, 'Try again');
  await expect(getText(page, 'No devices found')).toBeVisible({ timeout: 10_000 });

  await pressButton(page, 'Enter address');
  await getField(page, 'IP address').fill('198.51.100.7');
  await getField(page, 'IP address').press('Enter');
  await expect(getPointRow(page, 'OA-T')).toContainText('—Not on this controllerObject error');
});
