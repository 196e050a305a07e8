import type { Database } from '@/shared/database/Database';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { inviteMember, removeMember } from '../application/editTeam';
import { createInvitationSchema } from '../domain/invitationForm';
import { getInvitationStatus } from '../domain/invitationStatus';
import { getTeam } from '../infrastructure/teamRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

it('replaces an earlier invitation of the same address', async () => {
  const invitation = { projectId: PROJECT_ID, email: 'ana@example.com' };
  await inviteMember(database, { ...invitation, role: 'technician' });

  await inviteMember(database, { ...invitation, role: 'lead' });

  expect((await getTeam(database.reader, PROJECT_ID)).invitations).toMatchObject([
    { role: 'lead' },
  ]);
});

it('takes a removed member off the team list', async () => {
  const member = await insertRow(database, 'projectMembers', {
    userId: USER_ID,
    role: 'technician',
    displayName: 'Ana',
    email: 'ana@example.com',
  });

  await removeMember(database, member);

  expect((await getTeam(database.reader, PROJECT_ID)).members).toEqual([]);
});

it.each([
  ['ana@', 'Enter an email address'],
  [' Ana@Example.com ', 'already on the team'],
])('refuses to invite "%s"', (email, message) => {
  const result = createInvitationSchema(['ana@example.com']).safeParse({ email, role: 'lead' });

  expect(result.error?.issues[0]?.message).toContain(message);
});

it.each([
  ['queued', null, 'waitingForSync'],
  ['queued', '2026-01-08T00:00:00Z', 'sending'],
  ['failed', '2026-01-08T00:00:00Z', 'failed'],
  ['sent', '2026-01-01T00:00:00Z', 'expired'],
] as const)('shows %s mail that expires at %s as %s', (mailState, expiresAt, expected) => {
  expect(getInvitationStatus({ mailState, expiresAt }, new Date('2026-01-02T00:00:00Z'))).toBe(
    expected,
  );
});
