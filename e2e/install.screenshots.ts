import {
  chooseManageAction,
  getChecklistItem,
  openController,
  openControllers,
  pressHeaderAction,
  returnToList,
  scanCode,
} from './support/controllers';
import {
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { addPhoto } from './support/photos';

test('install checkout as a technician', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('many-installs')).technician);
  await openProject(page);
  await takeScreenshot(page, 'install-your-work');
  await openTab(page, 'Controllers');
  await takeScreenshot(page, 'controllers');
  await getField(page, 'Name, device instance or label').fill('chiller');
  await takeScreenshot(page, 'controllers-no-match');
  await getField(page, 'Name, device instance or label').fill('VAV-3-1');
  await openController(page, 'VAV-3-13');
  await takeScreenshot(page, 'controller-returned');
  await returnToList(page);
  await openController(page, 'VAV-3-12');
  await getChecklistItem(page, 'Enclosure and transformer grounded')
    .getByRole('button', { name: 'Mark as a problem' })
    .click();
  await getText(page, '1 problem').waitFor();
  await pressButton(page, 'Submit');
  await getText(page, 'Required: enter a number.').waitFor();
  await takeScreenshot(page, 'controller-blocked');
  await page.getByRole('heading', { name: 'History' }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'controller-records');
  await pressButton(page, 'Resume guide');
  await getField(page, 'What do you read?').fill('24,1');
  await takeScreenshot(page, 'guide-number');
  await pressButton(page, 'Next');
  await getText(page, 'Step 8 of 12').waitFor();
  await takeScreenshot(page, 'guide-check');
  for (const [index, name] of ['Done', 'Done', 'Done', 'Next', 'Next'].entries()) {
    await getText(page, `Step ${8 + index} of 12`).waitFor();
    await pressButton(page, name);
  }
  await pressButton(page, 'Submit');
  await getText(page, /^Answer 2 required items/).waitFor();
  await takeScreenshot(page, 'guide-review');
});

test('the end of a guided installation', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('installs')).technician);
  await openProject(page);
  await pressButton(page, 'Continue installation');
  await addPhoto(page);
  await getText(page, 'Answered').waitFor();
  await takeScreenshot(page, 'guide-photo');
  await pressButton(page, 'Next');
  await pressButton(page, 'Submit');
  await getText(page, 'VAV-1-1 submitted').waitFor();
  await takeScreenshot(page, 'guide-submitted');
});

test('install checkout as a lead', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('many-installs')).lead);
  await openControllers(page);
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^AHU-5/ }).click();
  await page.getByRole('checkbox', { name: /^AHU-4/ }).click();
  await takeScreenshot(page, 'controllers-select');
  await pressButton(page, 'Assign 2');
  await takeScreenshot(page, 'controllers-assign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel');
  await pressHeaderAction(page, 'Add controller');
  await pressButton(page, 'Save controller');
  await takeScreenshot(page, 'controller-form');
  await pressButton(page, 'Close');

  await pressHeaderAction(page, /^Review \(/);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await takeScreenshot(page, 'review');
  await openController(page, 'AHU-5');
  await takeScreenshot(page, 'controller-submitted');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject and return');
  await takeScreenshot(page, 'controller-reject');
  await pressButton(page, 'Close');
  await returnToList(page);
  await pressButton(page, 'Back');

  await pressHeaderAction(page, 'Templates');
  await pressButton(page, 'VAV box');
  await takeScreenshot(page, 'template');
  await pressButton(page, 'Delete template');
  await takeScreenshot(page, 'template-delete-refused');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Supply voltage');
  await takeScreenshot(page, 'template-item');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await returnToList(page);

  await pressButton(page, 'Scan label');
  await page.getByText('Point the camera').waitFor();
  await scanCode(page, 'MT-9999');
  await takeScreenshot(page, 'scan-no-match');
  await pressButton(page, 'Back');
  await page.evaluate(() => localStorage.setItem('camera', 'denied'));
  await pressButton(page, 'Scan label');
  await takeScreenshot(page, 'scan-denied');
  await getField(page, 'Device instance or label code').fill('1001');
  await pressButton(page, 'Find');
  await takeScreenshot(page, 'controller-approved');
  await chooseManageAction(page, 'Edit points');
  await takeScreenshot(page, 'controller-points');
  await pressButton(page, 'Edit SA-T');
  await takeScreenshot(page, 'point-form');
});
