export default function sharing({ everyone, assignment, grant, formal, informal }) {
  const assignmentPath = `/assignments/${assignment.id}`;
  const grantPath = `/grants/${grant.id}`;
  return {
    'POST /invite-codes/lookup': { body: { inviteCode: formal.inviteCode }, allowed: everyone },
    'PUT /assignments/{id}': {
      path: assignmentPath,
      body: { inviteCode: formal.inviteCode },
      allowed: ['senior'],
    },
    'DELETE /assignments/{id}': { path: assignmentPath, allowed: ['senior', 'formal'] },
    'PUT /grants/{id}': {
      path: grantPath,
      body: { inviteCode: informal.inviteCode, scopes: ['tests'] },
      allowed: ['senior'],
    },
    'DELETE /grants/{id}': { path: grantPath, allowed: ['senior', 'informal'] },
  };
}
