import { createController, insertRow, USER_ID } from '../../../../dev/testing/records';
import { reviewInstalls } from '../application/reviewInstalls';
import { createChecklist } from './fixtures';

async function createSubmittedChecklist() {
  const checklist = await createChecklist({});
  await checklist.answerItem(0, { value: 'true' });
  await checklist.reviewInstall('submit');
  return checklist;
}

it('blocks submission while a required item is unanswered', async () => {
  const { reviewInstall } = await createChecklist({ type: 'photo' }, { isRequired: false });

  await expect(reviewInstall('submit')).rejects.toThrow('Answer 1 required item');
});

it('accepts a photo that has not been uploaded', async () => {
  const { database, answerItem, getChecklist, reviewInstall } = await createChecklist({
    type: 'photo',
  });
  await answerItem(0, {});
  const ownerId = (await getChecklist()).entries[0]?.responseId;
  await insertRow(database, 'photos', {
    ownerType: 'checklist',
    ownerId,
    takenById: USER_ID,
    takenAt: '2027-01-10T10:00:00Z',
  });

  await reviewInstall('submit');

  expect((await getChecklist()).controller.installStatus).toBe('submitted');
});

it('requires a comment to reject', async () => {
  const { reviewInstall } = await createSubmittedChecklist();

  await expect(reviewInstall('reject', '  ')).rejects.toThrow('Add a comment');
});

it('returns a rejected install to in progress', async () => {
  const { getChecklist, reviewInstall } = await createSubmittedChecklist();

  await reviewInstall('reject', 'Label is blurred');

  expect((await getChecklist()).controller).toMatchObject({
    installStatus: 'in_progress',
    isReturned: true,
  });
});

it('refuses to approve a submission that the reviewer has not seen', async () => {
  const { database, getChecklist, reviewInstall } = await createSubmittedChecklist();
  const { controller: seenController } = await getChecklist();
  await reviewInstall('reject', 'Measure again');
  await reviewInstall('submit');

  await expect(
    reviewInstalls(database, { userId: USER_ID, action: 'approve', controllers: [seenController] }),
  ).rejects.toThrow('has changed');
});

it('approves none of several controllers if one cannot be approved', async () => {
  const { database, getChecklist } = await createSubmittedChecklist();
  const controllers = [
    (await getChecklist()).controller,
    await createController(database, { deviceInstance: 2 }),
  ];

  await reviewInstalls(database, { userId: USER_ID, action: 'approve', controllers }).catch(
    () => undefined,
  );

  expect((await getChecklist()).controller.installStatus).toBe('submitted');
});
