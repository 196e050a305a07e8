import { expect, SERVER_URL } from './fixtures';

async function sendMembershipRequest(method: string, projectId: string, session) {
  const response = await fetch(`${SERVER_URL}/dev/members/${projectId}/${session.account.id}`, {
    method,
  });
  expect(response.status).toBe(204);
}

export function addTechnician(projectId: string, session) {
  return sendMembershipRequest('PUT', projectId, session);
}

export function removeMember(projectId: string, session) {
  return sendMembershipRequest('DELETE', projectId, session);
}
