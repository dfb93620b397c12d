import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@keenwell/domain/calendar';
import { listRecallItems } from '@keenwell/domain/tests/recall';

export async function createAssignedSenior(server, profile = {}) {
  const [senior, formal] = await Promise.all([
    server.createUser('senior', profile),
    server.createUser('formal'),
  ]);
  return { senior, formal, assignment: await senior.assignCaregiver(formal) };
}

export async function addColleague(senior) {
  const colleague = await senior.server.createUser('formal', { displayName: 'Imran Shah' });
  await senior.assignCaregiver(colleague);
  return colleague;
}

export function repeatValue(value, count) {
  return Array.from({ length: count }, () => value);
}

/** 30 days at 6,000 steps, then a week at 2,000. */
export const DECLINING_STEPS = [...repeatValue(6000, 30), ...repeatValue(2000, 7)];

/** `date` defaults to today, and `readAt` to now. */
export function uploadDays(senior, days) {
  const defaults = { date: senior.today, source: 'watch', readAt: senior.server.getNow() };
  return senior.put('/activity', { days: days.map((day) => ({ ...defaults, ...day })) });
}

/** Uploads one day per entry of `stepCounts`, ending yesterday. `otherMetrics` applies to every day. */
export function uploadSteps(senior, stepCounts, otherMetrics = {}) {
  return uploadDays(
    senior,
    stepCounts.map((steps, index) => ({
      date: addDays(senior.today, index - stepCounts.length),
      steps,
      ...otherMetrics,
    })),
  );
}

export function buildRecallSession(senior, correctCount, overrides = {}) {
  const finishedAt = overrides.finishedAt ?? senior.server.getNow();
  const answers = listRecallItems('A').map(({ word }, index) => (index < correctCount ? word : ''));
  return {
    testType: 'recall',
    form: 'A',
    answers,
    status: 'completed',
    startedAt: addMinutes(finishedAt, -5),
    finishedAt,
    ...overrides,
  };
}

export function saveRecallSession(senior, correctCount, overrides = {}) {
  return senior.put(`/test-sessions/${randomUUID()}`, buildRecallSession(senior, correctCount, overrides));
}

export function buildRound(senior, overrides = {}) {
  return {
    game: 'pairs',
    level: 1,
    score: 90,
    durationSec: 40,
    playedAt: senior.server.getNow(),
    ...overrides,
  };
}

export function saveRound(senior, overrides = {}) {
  return senior.put(`/game-rounds/${randomUUID()}`, buildRound(senior, overrides));
}

export function buildGoal(senior, overrides = {}) {
  return {
    seniorId: senior.id,
    type: 'steps',
    target: 5000,
    period: 'daily',
    status: 'active',
    ...overrides,
  };
}

export function saveGoal(senior, overrides = {}) {
  return senior.put(`/goals/${randomUUID()}`, buildGoal(senior, overrides));
}

export function buildReport(senior, overrides = {}) {
  return {
    seniorId: senior.id,
    periodStart: addDays(senior.today, -30),
    periodEnd: senior.today,
    summary: '<p>You walked on <b>most days</b>.</p>',
    riskFlags: ['low_activity'],
    recommendations: [
      {
        id: randomUUID(),
        title: 'A daily walk',
        frequency: '3,000 steps a day',
        goal: { type: 'steps', target: 3000, period: 'daily' },
        activityKey: 'daily_walk',
      },
      { id: randomUUID(), title: 'Water the garden', frequency: 'Now and then' },
    ],
    ...overrides,
  };
}

export function saveDraft(formal, senior, overrides = {}) {
  return formal.put(`/reports/${randomUUID()}`, buildReport(senior, overrides));
}

export async function sendReport(formal, senior, overrides = {}) {
  const { id } = await saveDraft(formal, senior, overrides);
  return formal.post(`/reports/${id}/send`);
}

export async function getCaseloadRow(formal, senior) {
  return (await formal.get('/seniors')).items.find(({ id }) => id === senior.id);
}

/** Returns the senior's badges as `kind:severity` strings. */
export async function listBadgeNames(formal, senior) {
  return (await getCaseloadRow(formal, senior)).badges.map(({ kind, severity }) => `${kind}:${severity}`);
}
