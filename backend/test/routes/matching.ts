import { randomUUID } from 'node:crypto';
import { buildListing, buildSearchPath, saveListing } from '../support/community-fixtures';

export default async function createMatchingCases({ server, informal, listUsersWithRole }) {
  const allInformal = listUsersWithRole('informal');
  const path = `/listings/${(await saveListing(informal)).id}`;
  const { threadId } = await (await server.createUser('informal')).post(`${path}/contact`);
  const socket = await informal.openSocket();
  socket.sendFrame('message:send', { id: randomUUID(), threadId, body: 'Hello' });
  await socket.waitForFrame('message:new');
  await informal.put(`/threads/${threadId}/read`, { sequence: 1 });
  return {
    'GET /listings': { path: buildSearchPath(informal), allowed: allInformal },
    'GET /me/listings': { allowed: allInformal },
    'PUT /listings/{id}': { path, body: buildListing(informal), allowed: ['informal'] },
    'PUT /listings/{id}/status': { path: `${path}/status`, body: { status: 'open' }, allowed: ['informal'] },
    'POST /listings/{id}/contact': { path: `${path}/contact`, allowed: allInformal },
    'GET /threads': { allowed: allInformal },
    'GET /threads/{id}/messages': { path: `/threads/${threadId}/messages`, allowed: ['informal'] },
    'PUT /threads/{id}/read': {
      path: `/threads/${threadId}/read`,
      body: { sequence: 1 },
      allowed: ['informal'],
    },
  };
}
