import { randomUUID } from 'node:crypto';

export default async function createSharingCases({
  server,
  senior,
  formal,
  informal,
  assignment,
  grant,
  revokedGrant,
  listUsersWithRole,
}) {
  const inviter = await server.createUser('informal');
  const invitation = await inviter.put(`/invitations/${randomUUID()}`, { inviteCode: senior.inviteCode });
  const seniors = listUsersWithRole('senior');
  return {
    'POST /invite-codes/lookup': { body: { inviteCode: formal.inviteCode }, allowed: seniors },
    'GET /caregivers': { allowed: seniors },
    'PUT /assignments/{id}': {
      path: `/assignments/${assignment.id}`,
      body: { inviteCode: formal.inviteCode },
      allowed: ['senior'],
    },
    'DELETE /assignments/{id}': { path: `/assignments/${assignment.id}`, allowed: ['senior', 'formal'] },
    'GET /grants': { allowed: listUsersWithRole('informal') },
    'PUT /grants/{id}': {
      path: `/grants/${grant.id}`,
      body: { inviteCode: informal.inviteCode, scopes: ['tests'] },
      allowed: ['senior'],
    },
    'DELETE /grants/{id}': { path: `/grants/${grant.id}`, allowed: ['senior', 'informal'] },
    'POST /grants/{id}/dismiss': { path: `/grants/${revokedGrant.id}/dismiss`, allowed: ['revokedInformal'] },
    'GET /invitations': { allowed: seniors },
    'PUT /invitations/{id}': {
      path: `/invitations/${randomUUID()}`,
      body: { inviteCode: senior.inviteCode },
      allowed: listUsersWithRole('formal', 'informal'),
    },
    'DELETE /invitations/{id}': { path: `/invitations/${invitation.id}`, allowed: ['senior'] },
  };
}
