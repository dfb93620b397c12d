import { randomUUID } from 'node:crypto';
import {
  buildGoal,
  buildRecallSession,
  buildRound,
  saveGoal,
  saveRecallSession,
  saveRound,
} from '../support/fixtures';

export default async function createResultCases({ server, senior, formal, listUsersWithRole }) {
  const viewers = ['senior', 'formal', 'informal'];
  const seniorPath = `/seniors/${senior.id}`;
  const goal = await saveGoal(senior, { type: 'custom', customLabel: 'Stretch' });
  const tap = await senior.put(`/goal-taps/${randomUUID()}`, { goalId: goal.id, date: senior.today });
  const sessionPath = `/test-sessions/${(await saveRecallSession(senior, 9)).id}`;
  const round = await saveRound(senior);
  await formal.put(`${sessionPath}/set-aside`, { reason: 'Interrupted' });
  await formal.post(`${seniorPath}/test-requests`, { testType: 'recall' });
  const day = { date: senior.today, steps: 100, sleepMinutes: 400, source: 'watch', readAt: server.getNow() };
  return {
    'PUT /activity': { body: { days: [day] }, allowed: listUsersWithRole('senior') },
    'GET /seniors/{id}/activity': {
      path: `${seniorPath}/activity?from=2027-01-01&to=2027-03-01`,
      allowed: viewers,
    },
    'GET /seniors/{id}/goals': { path: `${seniorPath}/goals`, allowed: viewers },
    'PUT /goals/{id}': {
      path: `/goals/${goal.id}`,
      body: buildGoal(senior, { endDate: senior.today, editedOn: senior.today }),
      allowed: ['senior'],
    },
    'DELETE /goals/{id}': { path: `/goals/${goal.id}`, allowed: ['senior'] },
    'PUT /goal-taps/{id}': {
      path: `/goal-taps/${tap.id}`,
      body: { goalId: goal.id, date: senior.today },
      allowed: ['senior'],
    },
    'GET /seniors/{id}/tests': { path: `${seniorPath}/tests`, allowed: viewers },
    'POST /seniors/{id}/test-requests': {
      path: `${seniorPath}/test-requests`,
      body: { testType: 'recall' },
      allowed: ['formal'],
    },
    'PUT /test-sessions/{id}': {
      path: sessionPath,
      body: buildRecallSession(senior, 9),
      allowed: ['senior'],
    },
    'GET /test-sessions/{id}': { path: sessionPath, allowed: viewers },
    'PUT /test-sessions/{id}/set-aside': {
      path: `${sessionPath}/set-aside`,
      body: { reason: 'Unwell' },
      allowed: ['formal'],
    },
    'DELETE /test-sessions/{id}/set-aside': { path: `${sessionPath}/set-aside`, allowed: ['formal'] },
    'GET /seniors/{id}/games': { path: `${seniorPath}/games`, allowed: viewers },
    'PUT /game-rounds/{id}': {
      path: `/game-rounds/${round.id}`,
      body: buildRound(senior),
      allowed: ['senior'],
    },
  };
}
