import * as z from 'zod';
import {
  ALERT_KINDS,
  BANDS,
  GAMES,
  GOAL_PERIODS,
  GOAL_TYPES,
  OUTCOMES,
  SEVERITIES,
  TEST_TYPES,
} from '../vocabulary';
import { AlertFigures, Pause } from './caseload';
import { listOf, stored } from './common';

const happening = <Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), ...shape });

const testType = z.enum(TEST_TYPES);
const alert = { alertKind: z.enum(ALERT_KINDS), severity: z.enum(SEVERITIES), testType: testType.nullable() };

/** What happened to a senior. The app puts it into words. */
export const Happening = z.discriminatedUnion('kind', [
  happening('synced', { days: z.number() }),
  happening('test_finished', {
    sessionId: stored.id,
    testType,
    score: z.number(),
    maxScore: z.number(),
    band: z.enum(BANDS),
  }),
  happening('test_requested', { testType }),
  happening('test_set_aside', { sessionId: stored.id, testType, reason: z.string() }),
  happening('test_restored', { sessionId: stored.id, testType }),
  happening('round_played', { game: z.enum(GAMES), level: z.number(), score: z.number() }),
  happening('goal_changed', {
    change: z.enum(['added', 'suggested', 'accepted', 'declined', 'edited', 'removed']),
    type: z.enum(GOAL_TYPES),
    customLabel: z.string().nullable(),
    target: z.number(),
    period: z.enum(GOAL_PERIODS),
  }),
  happening('alert_raised', { ...alert, figures: AlertFigures }),
  happening('alert_worsened', { ...alert, figures: AlertFigures }),
  happening('alert_resolved', alert),
  happening('alert_handled', {
    ...alert,
    outcome: z.enum(OUTCOMES).nullable(),
    note: z.string().nullable(),
    followUpOn: stored.date,
  }),
  happening('alert_reopened', alert),
  happening('level_accepted', { steps: z.number() }),
  happening('paused', Pause.omit({ id: true }).shape),
  happening('resumed', {}),
  happening('wearable_use_noted', { usesWearable: z.boolean() }),
  happening('note', { noteId: stored.id, body: z.string() }),
  happening('report_sent', { reportId: stored.id }),
  happening('report_read', { reportId: stored.id }),
  happening('report_withdrawn', { reportId: stored.id }),
  happening('assigned', {}),
  happening('unassigned', {}),
]);
export type Happening = z.output<typeof Happening>;

export const TimelineEvent = z.object({
  id: stored.id,
  seniorId: stored.id,
  seniorName: z.string(),
  actorName: z.string().nullable().describe('Null where the rules acted, or a former member'),
  at: stored.instant,
  what: Happening,
});
export type TimelineEvent = z.output<typeof TimelineEvent>;

export const Updates = listOf(TimelineEvent).extend({
  seenAt: stored.instant.nullable().describe('When this caregiver last looked'),
});
export type Updates = z.output<typeof Updates>;
