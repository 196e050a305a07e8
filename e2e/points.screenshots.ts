import { setWifi, withBacnetNetwork } from './support/bacnet';
import {
  dismissNotice,
  expect,
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import {
  openPointCheckout,
  READING_LABEL,
  recordVerdict,
  selectPoint,
  showPointList,
} from './support/points';

test('point checkout states', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('demo')).lead);
  await openProject(page);
  await dismissNotice(page);
  await openPointCheckout(page, 'AHU-3');
  await getField(page, READING_LABEL).fill('55.0');
  await expect(getText(page, 'Within tolerance')).toBeVisible();
  await pressButton(page, 'Find this wire');
  await expect(getText(page, 'Now warm, short or trip the device')).toBeVisible();
  await withBacnetNetwork(
    page,
    network => void (network.getDevice(3001).getObject('AI:1').value = 80),
  );
  await expect(getText(page, 'AI:1 moved, not AI:4')).toBeVisible();
  await takeScreenshot(page, 'point-find-wire');
  await pressButton(page, 'Close');
  await withBacnetNetwork(page, network => {
    network.getDevice(3001).getObject('AI:1').value = 48.2;
    Object.assign(network.getDevice(3001).getObject('AI:4'), { value: 55.4, driftAmplitude: 0 });
  });
  await expect(getText(page, 'Controller is 0.4 °F higher')).toBeVisible();
  await takeScreenshot(page, 'point-checkout');
  await recordVerdict(page, 'Pass');

  await showPointList(page);
  await takeScreenshot(page, 'point-list');
  await getField(page, 'Search points').fill('chiller');
  await takeScreenshot(page, 'point-list-no-match');
  await pressButton(page, 'Show all points');
  await pressButton(page, 'Select');
  await pressButton(page, 'All unchecked');
  await takeScreenshot(page, 'point-list-select');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^MA-T, /);
  await expect(getText(page, /^Fault/)).toBeVisible();
  await takeScreenshot(page, 'point-faulted');
  await pressButton(page, 'Pass');
  await takeScreenshot(page, 'point-pass-note');
  await pressButton(page, 'Close');
  await pressButton(page, 'History');
  await takeScreenshot(page, 'point-history');
  await pressButton(page, 'Close');

  await selectPoint(page, 'CHW-V');
  await pressButton(page, 'Stroke test');
  await pressButton(page, 'Start test');
  await pressButton(page, 'Yes');
  await expect(getText(page, 'Is the equipment at 50 %?')).toBeVisible();
  await takeScreenshot(page, 'point-stroke-test');
  await pressButton(page, 'Close');

  await pressButton(page, 'Audit controller');
  await takeScreenshot(page, 'audit-start');
  await pressButton(page, 'Audit floor L3');
  await expect(getText(page, /^14 of 14 controllers/)).toBeVisible({ timeout: 90_000 });
  await takeScreenshot(page, 'audit-findings');
  await pressButton(page, 'Back');

  await setWifi(page, false);
  await selectPoint(page, 'SF-STS');
  await takeScreenshot(page, 'point-no-link');
});
