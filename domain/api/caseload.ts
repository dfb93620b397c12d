import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  ALERT_KINDS,
  DATA_STATES,
  DIAGNOSIS_STAGES,
  OUTCOMES,
  SEVERITIES,
  TEST_TYPES,
  TRIAGE_GROUPS,
} from '../vocabulary';
import { id, isoDate, orBlank, requiredText, stored, text } from './common';

/** The numbers behind an alert. Each kind fills its own. */
export const AlertFigures = z.object({
  weekMean: z.number().optional().describe('low_steps'),
  daysRecorded: z.number().optional().describe('low_steps: days of the week with steps'),
  usual: z.number().optional().describe('low_steps, no_steps'),
  lastStepsOn: stored.date.optional().describe('no_steps'),
  silentSince: stored.instant.optional().describe('no_sync: the last data, or the sign-up'),
  score: z.number().optional().describe('test_concern'),
  maxScore: z.number().optional().describe('test_concern'),
  sessionId: stored.id.optional().describe('test_concern'),
});
export type AlertFigures = z.output<typeof AlertFigures>;

export const Handling = z.object({
  byName: z.string().nullable().describe('Null for a former member'),
  at: stored.instant,
  outcome: z.enum(OUTCOMES).nullable(),
  note: z.string().nullable(),
  followUpOn: stored.date,
});
export type Handling = z.output<typeof Handling>;

export const Badge = z.object({
  id: stored.id,
  kind: z.enum(ALERT_KINDS),
  severity: z.enum(SEVERITIES),
  testType: z.enum(TEST_TYPES).nullable(),
  startedOn: stored.date,
  figures: AlertFigures,
  handled: z.boolean().describe('False again once the alert has worsened'),
  handling: Handling.nullable().describe('The latest handling, kept after the alert has worsened'),
});
export type Badge = z.output<typeof Badge>;

export const CaseloadRow = z.object({
  id: stored.id,
  displayName: z.string(),
  birthYear: z.number().nullable(),
  today: stored.date.describe("Today in the senior's zone"),
  lastDataAt: stored.instant.nullable(),
  dataState: z.enum(DATA_STATES),
  pausedUntil: stored.date.nullable(),
  weekSteps: z.array(z.number().nullable()).describe('The last 7 finished days, oldest first'),
  usualSteps: z.number().nullable(),
  badges: z.array(Badge).describe('Most urgent first'),
  reportDueOn: stored.date,
  triage: z.object({ group: z.enum(TRIAGE_GROUPS), since: stored.date }),
  version: z
    .number()
    .describe('Rises with every change, so that a late frame or answer can be told from a newer one'),
});
export type CaseloadRow = z.output<typeof CaseloadRow>;

const pauseReason = z.enum(['hospital', 'away'], 'Choose a reason.');

export const Pause = z.object({ id: stored.id, reason: pauseReason, from: stored.date, to: stored.date });
export type Pause = z.output<typeof Pause>;

export const PauseInput = z
  .object({ seniorId: id, reason: pauseReason, from: isoDate, to: isoDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The pause cannot end before it starts.' });
export type PauseInput = z.output<typeof PauseInput>;

export const SeniorOverview = CaseloadRow.extend({
  assignmentId: stored.id,
  diagnosisStage: z.enum(DIAGNOSIS_STAGES).nullable(),
  phone: z.string().nullable(),
  pauses: z.array(Pause),
  reportDates: z.array(stored.date).describe('The days on which reports were sent'),
});
export type SeniorOverview = z.output<typeof SeniorOverview>;

export const HandlingInput = z.object({
  outcome: z.enum(OUTCOMES).nullish(),
  note: orBlank(text(LIMITS.shortText)).optional(),
  followUpOn: isoDate.optional().describe('Defaults to 7 days on'),
});
export type HandlingInput = z.output<typeof HandlingInput>;

export const NoteInput = z.object({
  seniorId: id,
  body: requiredText(LIMITS.shortText, 'Write the note first.'),
});
export type NoteInput = z.output<typeof NoteInput>;

export const WearableUse = z.object({ usesWearable: z.boolean() });
