import * as z from 'zod';
import { BANDS, GAMES, HANDLING_OUTCOMES, TEST_TYPES } from '../enums';
import { AlertFigures, AlertType, Pause } from './caseload';
import { createListSchema, instant, PageQuery, responseField } from './common';
import { GoalDefinition } from './goals';

function definePayload<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
  return z.object({ kind: z.literal(kind), ...shape });
}

const testType = z.enum(TEST_TYPES);
const sessionId = responseField.id;
const reportId = responseField.id;

/** Structured event data. The app formats it as a sentence. */
const EventPayload = z.discriminatedUnion('kind', [
  definePayload('synced', { syncCount: z.number().describe('Consecutive uploads merged into this event') }),
  definePayload('test_finished', {
    sessionId,
    testType,
    score: z.number(),
    maxScore: z.number(),
    band: z.enum(BANDS),
  }),
  definePayload('test_requested', { testType }),
  definePayload('test_set_aside', { sessionId, testType, reason: z.string() }),
  definePayload('test_restored', { sessionId, testType }),
  definePayload('round_played', { game: z.enum(GAMES), level: z.number(), score: z.number() }),
  definePayload('goal_changed', {
    change: z.enum(['added', 'suggested', 'accepted', 'declined', 'edited', 'removed']),
    goal: GoalDefinition,
  }),
  definePayload('alert_raised', { alert: AlertType, figures: AlertFigures }),
  definePayload('alert_worsened', { alert: AlertType, figures: AlertFigures }),
  definePayload('alert_resolved', { alert: AlertType }),
  definePayload('alert_handled', {
    alert: AlertType,
    outcome: z.enum(HANDLING_OUTCOMES).nullable(),
    note: z.string().nullable(),
    followUpOn: responseField.date,
  }),
  definePayload('alert_reopened', { alert: AlertType }),
  definePayload('level_accepted', { steps: z.number() }),
  definePayload('paused', Pause.omit({ id: true }).shape),
  definePayload('resumed', {}),
  definePayload('wearable_use_noted', { usesWearable: z.boolean() }),
  definePayload('note', { body: z.string() }),
  definePayload('report_sent', { reportId }),
  definePayload('report_read', { reportId }),
  definePayload('report_withdrawn', { reportId }),
  definePayload('assigned', {}),
  definePayload('unassigned', {}),
]);
export type EventPayload = z.output<typeof EventPayload>;

export const TimelineEvent = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  seniorName: z.string(),
  actorId: responseField.id
    .nullable()
    .describe('The formal caregiver who acted; null for other events and deleted accounts'),
  actorName: z.string().nullable(),
  occurredAt: responseField.instant,
  payload: EventPayload,
});
export type TimelineEvent = z.output<typeof TimelineEvent>;

export const TimelineQuery = PageQuery.extend({
  kind: z.literal('note').optional().describe('Return care notes only'),
});
export type TimelineQuery = z.output<typeof TimelineQuery>;

export const UpdateList = createListSchema(TimelineEvent).extend({
  seenUntil: responseField.instant
    .nullable()
    .describe('Timestamp of the newest event that this caregiver has seen'),
});
export type UpdateList = z.output<typeof UpdateList>;

export const UpdatesSeenInput = z.object({ seenUntil: instant });
