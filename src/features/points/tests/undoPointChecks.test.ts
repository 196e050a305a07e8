import { addPunchComment } from '@/features/punch/application/editPunchItems';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createPoint, getRow, USER_ID } from '../../../../dev/testing/records';
import { recordPointCheck } from '../application/recordPointCheck';
import { undoPointChecks } from '../application/undoPointChecks';

let database;
let pointId;

beforeEach(async () => {
  database = await openTestDatabase();
  pointId = (await createPoint(database)).id;
});

async function recordVerdict(checkStatus, observedValue, note) {
  const point = await getRow(database, 'points', pointId);
  return recordPointCheck(database, {
    point,
    verdict: { checkStatus, observedValue, note },
    userId: USER_ID,
  });
}

async function undoAndGetItem(check) {
  await undoPointChecks(database, [check], USER_ID);
  return getRow(database, 'punchItems', check.punchPlan.punchItemId);
}

it('restores the previous verdict and its reading', async () => {
  await recordVerdict('fail', '91');

  await undoPointChecks(database, [await recordVerdict('pass', '55')], USER_ID);

  expect(await getRow(database, 'points', pointId)).toMatchObject({
    checkStatus: 'fail',
    observedValue: '91',
  });
});

it('restores the previous verdict’s note, which the device’s report prints', async () => {
  await recordVerdict('pass', '60', 'Probe was in the sun');

  await undoPointChecks(database, [await recordVerdict('fail')], USER_ID);

  const { statusOperationId } = await getRow(database, 'points', pointId);
  expect((await getRow(database, 'pointChecks', statusOperationId)).note).toBe(
    'Probe was in the sun',
  );
});

it('refuses to undo a verdict that another has replaced', async () => {
  const check = await recordVerdict('pass');
  await recordVerdict('fail');

  await expect(undoPointChecks(database, [check], USER_ID)).rejects.toThrow('nothing to undo');
});

it('removes the untouched item of an undone Fail', async () => {
  expect(await undoAndGetItem(await recordVerdict('fail'))).toBeUndefined();
});

it('keeps a commented item of an undone Fail as manual', async () => {
  const check = await recordVerdict('fail');
  await addPunchComment(database, {
    punchItemId: check.punchPlan.punchItemId,
    userId: USER_ID,
    text: 'Cable cut',
  });

  expect(await undoAndGetItem(check)).toMatchObject({ source: 'manual', status: 'open' });
});

it('reopens the item that an undone Pass resolved', async () => {
  await recordVerdict('fail');

  expect(await undoAndGetItem(await recordVerdict('pass'))).toMatchObject({ status: 'open' });
});
