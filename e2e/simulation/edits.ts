/** Random user actions, through the app's own functions. Each text is unique, so its fate can be traced. */
import { updateControllers } from '@/features/controllers/application/editControllers';
import { recordPointCheck } from '@/features/points/application/recordPointCheck';
import { undoPointChecks } from '@/features/points/application/undoPointChecks';
import { changePunchStatus } from '@/features/punch/application/changePunchStatus';
import { addPunchComment, createPunchItem } from '@/features/punch/application/editPunchItems';
import { listNextStatuses } from '@/features/punch/domain/lifecycle';

// Few points, so that devices often collide.
const CONTENDED_POINT_NAMES = ['OA-T', 'MA-T', 'SA-T'];

async function recordVerdict({ device, random, text, accepted }) {
  const name = random.pickItem(CONTENDED_POINT_NAMES);
  const checkStatus = random.pickItem(['pass', 'fail', 'fail', 'na']);
  const point = (await device.listRows('points')).find(candidate => candidate.name === name);
  if (point) {
    const verdict = {
      checkStatus,
      observedValue: text,
      naReason: checkStatus === 'na' ? 'Removed' : null,
    };
    const check = await recordPointCheck(device.database, {
      point,
      verdict,
      userId: device.userId,
    });
    accepted.verdicts.push(text);
    if (random.nextFraction() < 0.15) {
      await undoPointChecks(device.database, [check], device.userId);
    }
  }
}

async function editController({ device, text }) {
  const controller = (await device.listRows('controllers')).find(({ name }) => name === 'AHU-1');
  if (controller) {
    await updateControllers(device.database, [controller], { notes: text });
  }
}

async function addPunchItem({ device, text, accepted }) {
  const [project] = await device.listRows('projects');
  if (project) {
    await createPunchItem(device.database, {
      projectId: project.id,
      userId: device.userId,
      fields: { title: text },
    });
    accepted.punchTitles.push(text);
  }
}

async function pickPunchItem(device, random) {
  // IDs differ between runs, so the choice is made by text.
  const getKey = item => item.title + item.description;
  const items = await device.listRows('punchItems');
  return random.pickItem(
    items.sort((first, second) => getKey(first).localeCompare(getKey(second))),
  );
}

async function commentOnPunchItem({ device, random, text, accepted }) {
  const item = await pickPunchItem(device, random);
  if (item) {
    await addPunchComment(device.database, { punchItemId: item.id, userId: device.userId, text });
    accepted.comments.push(text);
  }
}

async function movePunchItem({ device, random }) {
  const item = await pickPunchItem(device, random);
  if (item) {
    const toStatus = random.pickItem(
      listNextStatuses(item.status, action => action !== 'closePunchItem'),
    );
    await changePunchStatus(device.database, {
      punchItemIds: [item.id],
      toStatus,
      userId: device.userId,
    });
  }
}

export const EDITS = [
  recordVerdict,
  recordVerdict,
  recordVerdict,
  editController,
  addPunchItem,
  commentOnPunchItem,
  movePunchItem,
  movePunchItem,
];
