import {
  addController,
  addPoint,
  chooseManageAction,
  getChecklistItem,
  openController,
  openControllers,
  scanCode,
} from './support/controllers';
import {
  expect,
  getField,
  getText,
  openProject,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { addPhoto } from './support/photos';

const PHOTO_ITEM = 'Photo of the controller and its label';

test('acceptance 3: Submit is blocked while a required photo is missing', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('installs')).technician);
  await openControllers(page);
  await openController(page, 'VAV-1-1');

  await pressButton(page, 'Submit');

  await expect(getChecklistItem(page, PHOTO_ITEM).getByRole('alert')).toHaveText(
    'Required: add at least one photo.',
  );
  await expect(getChecklistItem(page, PHOTO_ITEM)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: /^VAV-1-1, In progress/ })).toBeVisible();
});

test('acceptance 4: rejecting needs a comment and returns the controller to in progress', async ({
  openDevice,
}) => {
  const { manager, technician } = await seedScenario('installs');
  const page = await openDevice(manager);
  await openControllers(page);
  await openController(page, 'AHU-1');

  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject and return');
  await expect(getText(page, 'Add a comment that tells the technician what to fix.')).toBeVisible();

  await getField(page, 'What needs fixing?').fill('Shield is grounded at both ends');
  await pressButton(page, 'Reject and return');
  await expect(page.getByRole('button', { name: /^AHU-1, Returned/ })).toBeVisible();
  await waitUntilSynced(page);

  const pull = await page.request.get(`${process.env.SERVER_URL}/api/sync`, {
    headers: { Authorization: `Bearer ${technician.accessToken}` },
  });
  expect((await pull.json()).rows.controllers).toContainEqual(
    expect.objectContaining({ name: 'AHU-1', installStatus: 'in_progress' }),
  );
  const technicianPage = await openDevice(technician);
  await openProject(technicianPage);
  await expect(getText(technicianPage, 'Shield is grounded at both ends')).toBeVisible();
});

test('a technician finishes an install offline in the guide and is offered the next', async ({
  openDevice,
}) => {
  const { lead } = await seedScenario('small');
  const page = await openDevice(lead);
  await openControllers(page);
  await setOffline(page, true);
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Assign 3');
  await page.getByRole('radio', { name: 'Dana Whitfield' }).click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Start guide');
  for (const stepNumber of [1, 2, 3, 4, 5, 6]) {
    await expect(getText(page, `Step ${stepNumber} of 13`)).toBeVisible();
    await pressButton(page, 'Done');
  }
  await getField(page, 'What do you read?').fill('19,5');
  await pressButton(page, 'Next');
  await expect(getText(page, '1 problem')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Resume guide');
  for (const stepNumber of [8, 9, 10]) {
    await expect(getText(page, `Step ${stepNumber} of 13`)).toBeVisible();
    await pressButton(page, 'Done');
  }
  await getField(page, 'Your answer').fill('4.2.1');
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip for now');
  await addPhoto(page);
  await pressButton(page, 'Next');
  await pressButton(page, 'Submit');

  await pressButton(page, 'Start VAV-1-1');
  await expect(getText(page, 'Step 1 of 12')).toBeVisible();
  await setOffline(page, false);
  await waitUntilSynced(page);
});

test('a manager approves the whole review queue', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('installs')).manager);
  await openControllers(page);
  await pressButton(page, 'Review (2)');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Approve 2 selected');
  await pressButton(page, 'Approve all');

  await waitUntilSynced(page);
  await expect(getText(page, 'Nothing to review')).toBeVisible();
});

test('a lead adds an item and drags it up, and the checklist follows', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).lead);
  await openControllers(page);
  await pressButton(page, 'Templates');
  await pressButton(page, 'New template');
  await getField(page, 'Template name').fill('Fan coil');
  await pressButton(page, 'Save template');
  await expect(getText(page, 'No items yet')).toBeVisible();
  for (const label of ['Filter fitted', 'Drain tested']) {
    await pressButton(page, 'Add item');
    await getField(page, 'What to check').fill(label);
    await pressButton(page, 'Save item');
  }

  await page.getByRole('button', { name: 'Reorder Drain tested' }).hover();
  const box = await page.getByRole('button', { name: 'Reorder Drain tested' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move((box?.x ?? 0) + 20, (box?.y ?? 0) - 50, { steps: 8 });
  await page.mouse.up();
  await pressButton(page, 'Back');
  await pressButton(page, 'Change');
  await page.getByRole('radio', { name: 'Fan coil' }).click();
  await pressButton(page, 'Save');

  await waitUntilSynced(page);
  await expect(page.getByRole('checkbox')).toHaveText(['Drain tested', 'Filter fitted']);
});

test('dragging a template item to the edge scrolls the list', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).lead);
  await openControllers(page);
  await pressButton(page, 'Templates');
  const handles = page.getByRole('button', { name: /^Reorder / });
  await expect(handles.last()).not.toBeInViewport();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(530, 720, { steps: 8 });
  await expect(handles.last()).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(500); // The last row moves aside just before the list reaches its end.
  await page.mouse.up();

  await expect(handles.last()).toHaveAccessibleName('Reorder Panel mounted and sealed');
});

test('a lead deletes a controller after checkout has begun on others', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('installs')).lead);
  await openControllers(page);
  await addController(page, { Name: 'CH-1', 'Device instance': '9001' });
  await expect(page.getByRole('heading', { name: 'CH-1' })).toBeVisible();

  await chooseManageAction(page, 'Delete controller');
  await pressButton(page, 'Yes, delete it');

  await expect(getText(page, '3 controllers')).toBeVisible();
  await waitUntilSynced(page);
});

test('a lead is told beforehand that a controller with answers cannot be deleted', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('installs')).lead);
  await openControllers(page);

  await chooseManageAction(page, 'Delete controller');

  await expect(page.getByRole('dialog')).toContainText('It has checklist answers');
  await expect(page.getByRole('button', { name: 'Yes, delete it' })).toBeHidden();
});

test('search narrows the points that a lead edits', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('installs')).lead);
  await openControllers(page);
  await chooseManageAction(page, 'Edit points');

  await getField(page, 'Search points').fill('water valve');

  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([/CHW-V/, /HW-V/]);
});

test('a lead deletes a point', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('installs')).lead);
  await openControllers(page);
  await chooseManageAction(page, 'Edit points');
  await pressButton(page, 'Edit SA-T');

  await pressButton(page, 'Delete');
  await pressButton(page, 'Yes, delete it');

  await expect(getText(page, '13 points')).toBeVisible();
  await waitUntilSynced(page);
});

test('a controller and point added by hand are found by scanning its label', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await openControllers(page);
  await addController(page, { Name: 'CH-1', 'Device instance': '9001', 'Label code': 'PLANT-7' });
  await chooseManageAction(page, 'Edit points');
  await addPoint(page, { Name: 'CHWS-T', 'Object instance': '1' });
  await pressButton(page, 'Back');
  await waitUntilSynced(page);

  await pressButton(page, 'Scan label');
  await expect(getText(page, /^Point the camera/)).toBeVisible();
  await scanCode(page, 'PLANT-8');
  await expect(getText(page, 'No controller matches “PLANT-8”')).toBeVisible();
  await scanCode(page, 'PLANT-7');

  await expect(getText(page, '0 of 1 point checked')).toBeVisible();
});
