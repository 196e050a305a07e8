import { describeIndexFailure } from '../domain/documents';

it('tells a lead how to fix a document that cannot be indexed', () => {
  expect(describeIndexFailure('corrupt', true)).toMatch(/\. Upload another copy\.$/);
});

it('refers a technician to their lead, since a technician cannot upload', () => {
  expect(describeIndexFailure('corrupt', false)).toMatch(
    /\. Ask your lead to upload another copy\.$/,
  );
});
