import { SCOPES } from '@keenwell/domain/enums';
import { createModerator } from './community-fixtures';

// The default export of each file in routes/ creates its subject's records, and returns one case per route:
// `'PUT /goals/{id}': { path, body, allowed }`. `path` and `body` form a valid request for the first user in
// `allowed`, which lists the users who may call the route. The value `'public'` marks an unauthenticated route.
const caseFactories = import.meta.glob('../routes/*.ts', { eager: true, import: 'default' });

const USER_ROLES = {
  senior: 'senior',
  formal: 'formal',
  informal: 'informal',
  unrelatedSenior: 'senior',
  unrelatedFormal: 'formal',
  unrelatedInformal: 'informal',
  revokedFormal: 'formal',
  revokedInformal: 'informal',
};

export async function createRouteCases(server) {
  const users = {};
  for (const [name, role] of Object.entries(USER_ROLES)) users[name] = await server.createUser(role);
  users.moderator = await createModerator(server);
  const { senior } = users;
  const fixture = {
    server,
    ...users,
    allUsers: Object.keys(users),
    listUsersWithRole: (...roles) => Object.keys(users).filter((name) => roles.includes(users[name].role)),
    assignment: await senior.assignCaregiver(users.formal),
    grant: await senior.grantScopes(users.informal, SCOPES),
    revokedAssignment: await senior.assignCaregiver(users.revokedFormal),
    revokedGrant: await senior.grantScopes(users.revokedInformal, SCOPES),
  };

  const cases = {};
  for (const createCases of Object.values(caseFactories)) Object.assign(cases, await createCases(fixture));
  await senior.delete(`/assignments/${fixture.revokedAssignment.id}`);
  await senior.delete(`/grants/${fixture.revokedGrant.id}`);

  const authenticatedCases = Object.entries(cases)
    .filter(([, routeCase]) => routeCase !== 'public')
    .map(([route, routeCase]) => ({
      route,
      method: route.split(' ')[0],
      path: route.split(' ')[1],
      ...routeCase,
    }));
  return { users, routes: Object.keys(cases), authenticatedCases };
}
