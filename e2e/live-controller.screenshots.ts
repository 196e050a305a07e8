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
  getText,
  openProject,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';

test('Live controller: values and commands', async ({ openDevice }) => {
  const { lead } = await seedScenario('small');
  const page = await openDevice(lead);
  await withBacnetNetwork(page, network => {
    const device = network.getDevice(1001);
    Object.assign(device.getObject('AI:2'), { value: -40, driftAmplitude: 0 }).flags.isFaulted =
      true;
    device.getObject('AI:3').flags.isOutOfService = true;
    device.getObject('AO:1').setSlot(10, 40);
    device.objects.splice(4, 1);
  });
  await openLiveController(page);
  await expect(getPointRow(page, 'SA-SP')).toContainText('Not on this controller');
  await takeScreenshot(page, 'live-controller');
  const devicesChip = page.getByRole('radio', { name: /^Devices/ });
  if (await devicesChip.isVisible()) {
    await devicesChip.click();
    await takeScreenshot(page, 'live-devices');
    await page.getByRole('radio', { name: 'Points', exact: true }).click();
  }

  await page.getByRole('textbox', { name: 'Search points' }).fill('valve');
  await pressButton(page, 'Protect HW-V');
  await chooseCommand(page, 'CHW-V', '100 %');
  await takeScreenshot(page, 'live-command');
  await pressButton(page, 'Confirm command');
  await expect(getPointRow(page, 'CHW-V')).toContainText('100 %');
  await takeScreenshot(page, 'live-held');

  await withBacnetNetwork(
    page,
    network => void (network.getDevice(1001).options.name = 'Another AHU'),
  );
  await pressButton(page, 'Back');
  await expect(getText(page, 'Value still commanded')).toBeVisible();
  await takeScreenshot(page, 'live-unreleased');
  await page.getByRole('alert').getByRole('button', { name: 'Review' }).click();
  await takeScreenshot(page, 'live-unreleased-review');
});

test('Live controller: link failures', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).technician);
  await withBacnetNetwork(page, network => {
    network.addDevice({
      ...network.getDevice(900).options,
      instance: 1001,
      address: { host: '192.0.2.77', port: 47808, route: null },
    });
  });
  await openLiveController(page);
  await expect(getText(page, '2 devices share instance 1001')).toBeVisible();
  await takeScreenshot(page, 'live-clash');

  await setWifi(page, false);
  await takeScreenshot(page, 'live-no-wifi');

  await withBacnetNetwork(page, network => void (network.isAccessGranted = false));
  await setWifi(page, true);
  await takeScreenshot(page, 'live-denied');

  await withBacnetNetwork(
    page,
    network => void Object.assign(network, { isAccessGranted: true, devices: [] }),
  );
  await pressButton(page, 'Try again');
  await expect(getText(page, 'No devices found')).toBeVisible({ timeout: 10_000 });
  await takeScreenshot(page, 'live-no-devices');
  await pressButton(page, 'Enter address');
  await takeScreenshot(page, 'live-address');
});

test('Commands held by another device', async ({ openDevice }) => {
  const { lead, technician } = await seedScenario('small');
  const lostTablet = await openDevice(technician);
  await openLiveController(lostTablet);
  await lostTablet.getByRole('textbox', { name: 'Search points' }).fill('valve');
  await commandPoint(lostTablet, 'CHW-V', '100 %');
  const page = await openDevice(lead);
  await withBacnetNetwork(page, network =>
    network.getDevice(1001).getObject('AO:1').setSlot(8, 100),
  );
  await openProject(page);
  await expect(getText(page, '1 value still commanded')).toBeVisible();
  await takeScreenshot(page, 'held-commands');

  await pressButton(page, 'Release…');
  await expect(getText(page, 'Priority 8 now holds 100 %.')).toBeVisible();
  await takeScreenshot(page, 'held-command-release');
});
