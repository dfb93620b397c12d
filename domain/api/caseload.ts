import * as z from 'zod';
import { countDaysInRange } from '../calendar';
import {
  ALERT_KINDS,
  DATA_STATES,
  DIAGNOSIS_STAGES,
  HANDLING_OUTCOMES,
  PAUSE_REASONS,
  SEVERITIES,
  TEST_TYPES,
  TRIAGE_GROUPS,
} from '../enums';
import { LIMITS } from '../limits';
import {
  allowBlank,
  createRequiredTextSchema,
  createTextSchema,
  isoDate,
  responseField,
  uuid,
} from './common';

/** The values behind an alert. Each description names the alert kinds that set the field. */
export const AlertFigures = z.object({
  weekMean: z.number().optional().describe('low_steps'),
  daysRecorded: z.number().optional().describe('low_steps: days of the week that have steps'),
  usual: z.number().optional().describe('low_steps, no_steps'),
  lastStepsOn: responseField.date.optional().describe('no_steps'),
  noDataSince: responseField.instant.optional().describe('no_sync: `lastDataAt`, or the sign-up time'),
  score: z.number().optional().describe('test_concern'),
  maxScore: z.number().optional().describe('test_concern'),
  sessionId: responseField.id.optional().describe('test_concern'),
  finishedAt: responseField.instant.optional().describe('test_concern'),
});
export type AlertFigures = z.output<typeof AlertFigures>;

export const AlertType = z.object({
  kind: z.enum(ALERT_KINDS),
  severity: z.enum(SEVERITIES),
  testType: z.enum(TEST_TYPES).nullable(),
});
export type AlertType = z.output<typeof AlertType>;

const Alert = AlertType.extend({
  id: responseField.id,
  startedOn: responseField.date,
  figures: AlertFigures,
});
export type Alert = z.output<typeof Alert>;

const Handling = z.object({
  handledByName: z.string().nullable().describe('Null when the account was deleted'),
  handledAt: responseField.instant,
  outcome: z.enum(HANDLING_OUTCOMES).nullable(),
  note: z.string().nullable(),
  followUpOn: responseField.date,
});
export type Handling = z.output<typeof Handling>;

export const Badge = Alert.extend({
  handled: z.boolean().describe('False again once the alert has worsened'),
  handling: Handling.nullable().describe('The latest handling; still set after the alert has worsened'),
});
export type Badge = z.output<typeof Badge>;

export const CaseloadRow = z.object({
  id: responseField.id,
  displayName: z.string(),
  birthYear: z.number().nullable(),
  today: responseField.date.describe("Today in the senior's time zone"),
  lastDataAt: responseField.instant.nullable(),
  dataState: z.enum(DATA_STATES),
  pausedUntil: responseField.date.nullable(),
  weekSteps: z.array(z.number().nullable()).describe('The last 7 finished days, oldest first'),
  usualSteps: z.number().nullable(),
  badges: z.array(Badge).describe('Most urgent first'),
  reportDueOn: responseField.date,
  triage: z.object({ group: z.enum(TRIAGE_GROUPS), since: responseField.date }),
  version: z.number().describe('Increases with every change; clients discard a row with a lower version'),
});
export type CaseloadRow = z.output<typeof CaseloadRow>;

const pauseReason = z.enum(PAUSE_REASONS, 'Choose a reason.');

export const Pause = z.object({
  id: responseField.id,
  reason: pauseReason,
  from: responseField.date,
  to: responseField.date,
});
export type Pause = z.output<typeof Pause>;

export const PauseInput = z
  .object({ seniorId: uuid, reason: pauseReason, from: isoDate, to: isoDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The pause cannot end before it starts.' })
  .refine((range) => countDaysInRange(range) <= LIMITS.pauseDays, {
    path: ['to'],
    error: 'A pause can last a year at most.',
  });
export type PauseInput = z.output<typeof PauseInput>;

export const SeniorOverview = CaseloadRow.extend({
  assignmentId: responseField.id,
  diagnosisStage: z.enum(DIAGNOSIS_STAGES).nullable(),
  phone: z.string().nullable(),
  pauses: z.array(Pause),
  reportDates: z.array(responseField.date).describe('Dates on which reports were sent'),
});
export type SeniorOverview = z.output<typeof SeniorOverview>;

export const HandlingInput = z.object({
  outcome: z.enum(HANDLING_OUTCOMES).nullish(),
  note: allowBlank(createTextSchema(LIMITS.shortTextLength)).optional(),
  followUpOn: isoDate.optional().describe('Defaults to 7 days from today'),
});
export type HandlingInput = z.output<typeof HandlingInput>;

export const NoteInput = z.object({
  seniorId: uuid,
  body: createRequiredTextSchema(LIMITS.shortTextLength, 'Write the note first.'),
});
export type NoteInput = z.output<typeof NoteInput>;

export const WearableUse = z.object({ usesWearable: z.boolean() });
