import { randomUUID } from 'node:crypto';
import { addDays } from '@keenwell/domain/calendar';
import { DECLINING_STEPS, getCaseloadRow, uploadSteps } from '../support/fixtures';

export default async function createTrackingCases({
  server,
  senior,
  formal,
  revokedFormal,
  listUsersWithRole,
}) {
  await uploadSteps(senior, DECLINING_STEPS);
  const alertPath = `/alerts/${(await getCaseloadRow(formal, senior)).badges[0].id}`;
  const handling = { outcome: 'spoke', note: 'Sore knee', followUpOn: addDays(senior.today, 3) };
  await revokedFormal.post(`${alertPath}/handle`, handling);
  const note = { seniorId: senior.id, body: 'Prefers morning calls' };
  const notePath = `/notes/${(await formal.put(`/notes/${randomUUID()}`, note)).id}`;
  await revokedFormal.put(`/notes/${randomUUID()}`, note);
  const pause = {
    seniorId: senior.id,
    reason: 'away',
    from: addDays(senior.today, 5),
    to: addDays(senior.today, 9),
  };
  const pausePath = `/pauses/${(await formal.put(`/pauses/${randomUUID()}`, pause)).id}`;
  const allowed = ['formal'];
  const allFormal = listUsersWithRole('formal');
  return {
    'GET /seniors': { allowed: allFormal },
    'GET /seniors/{id}': { path: `/seniors/${senior.id}`, allowed },
    'PUT /seniors/{id}/wearable-use': {
      path: `/seniors/${senior.id}/wearable-use`,
      body: { usesWearable: true },
      allowed,
    },
    'GET /seniors/{id}/timeline': { path: `/seniors/${senior.id}/timeline?kind=note`, allowed },
    'POST /alerts/{id}/handle': { path: `${alertPath}/handle`, body: handling, allowed },
    'DELETE /alerts/{id}/handle': { path: `${alertPath}/handle`, allowed },
    'POST /alerts/{id}/accept-level': { path: `${alertPath}/accept-level`, allowed },
    'PUT /pauses/{id}': { path: pausePath, body: pause, allowed },
    'DELETE /pauses/{id}': { path: pausePath, allowed },
    'PUT /notes/{id}': { path: notePath, body: note, allowed },
    'DELETE /notes/{id}': { path: notePath, allowed },
    'GET /updates': { path: `/updates?cursor=${server.getNow()}_${randomUUID()}`, allowed: allFormal },
    'PUT /updates/seen': { body: { seenUntil: server.getNow() }, allowed: allFormal },
  };
}
