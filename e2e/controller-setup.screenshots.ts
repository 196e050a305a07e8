import {
  addController,
  addPoint,
  chooseManageAction,
  openControllers,
  pressHeaderAction,
  returnToList,
} from './support/controllers';
import {
  getField,
  getText,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { READING_LABEL } from './support/points';

const CONTROLLER_NAME = 'NORTH-WING-PENTHOUSE-AHU-12-RETURN-FAN-ARRAY';
const POINT_NAME = 'AHU12.SUPPLY.DUCT.STATIC.PRESSURE.SENSOR-2';

test('a controller added by hand, with long names', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await openControllers(page);
  await takeScreenshot(page, 'controllers-empty');
  await addController(page, {
    Name: CONTROLLER_NAME,
    'Device instance': '1001',
    Model: 'NX-400-EXPANDABLE-PLANT-CONTROLLER',
    'Equipment type': 'Dedicated outdoor air handler with heat recovery',
    Floor: 'Penthouse mezzanine',
    Location: 'Mechanical room 12-104, behind the domestic hot water heaters',
  });
  await getText(page, 'No points yet').waitFor();
  await takeScreenshot(page, 'long-controller');
  await pressButton(page, 'Manage');
  await takeScreenshot(page, 'controller-manage');
  await pressButton(page, 'Delete controller');
  await takeScreenshot(page, 'controller-delete');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Point checkout');
  await takeScreenshot(page, 'point-checkout-empty');
  await pressButton(page, 'Add by hand');
  await takeScreenshot(page, 'controller-points-empty');
  await addPoint(page, {
    Name: POINT_NAME,
    Description: 'Supply duct static pressure, two thirds of the way down the north riser',
    'Object instance': '4194302',
    Terminal: 'Expansion 2, UI-14',
    Units: 'in. w.c.',
    Expected: '1.25 with every box at maximum',
    Tolerance: 'tight',
  });
  await takeScreenshot(page, 'point-form-invalid');
  await getField(page, 'Tolerance').fill('0.05');
  await pressButton(page, 'Save point');
  await getText(page, '1 point').waitFor();
  await takeScreenshot(page, 'long-points');
  await pressButton(page, 'Back');

  await getField(page, READING_LABEL).fill('1.2');
  await getText(page, 'Not on this controller').waitFor();
  await takeScreenshot(page, 'long-point-checkout');
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'point-leave');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'N/A');
  await pressButton(page, 'Save as N/A');
  await takeScreenshot(page, 'point-na-reason');
  await getField(page, 'Reason').fill('By others');
  await pressButton(page, 'Save as N/A');
  await pressButton(page, 'Edit tolerance');
  await takeScreenshot(page, 'point-tolerance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Connect');
  await getText(page, 'Not on this controller').waitFor();
  await takeScreenshot(page, 'long-live');
  await getField(page, 'Search points').fill('chiller');
  await takeScreenshot(page, 'live-no-match');
  await pressButton(page, 'Back');
  await chooseManageAction(page, 'Delete controller');
  await takeScreenshot(page, 'controller-delete-refused');
  await pressButton(page, 'Keep it');
  await returnToList(page);
  await takeScreenshot(page, 'long-controllers');

  await pressHeaderAction(page, 'Review');
  await takeScreenshot(page, 'review-empty');
  await pressButton(page, 'Back');
  await pressHeaderAction(page, 'Templates');
  await takeScreenshot(page, 'templates');
  await pressButton(page, 'New template');
  await getField(page, 'Template name').fill('Dedicated outdoor air handler with heat recovery');
  await takeScreenshot(page, 'template-new');
  await pressButton(page, 'Save template');
  await getText(page, 'No items yet').waitFor();
  await takeScreenshot(page, 'template-empty');
});
