import * as z from 'zod';
import { GOAL_PERIODS, GOAL_STATUSES, GOAL_TYPES } from '../enums';
import { LIMITS } from '../limits';
import { DayReadings } from './activity';
import { allowBlank, createIntegerSchema, createTextSchema, isoDate, responseField, uuid } from './common';

export const GoalTerms = z.object({
  type: z.enum(GOAL_TYPES, 'Choose a kind of goal.'),
  target: createIntegerSchema(1, LIMITS.goalTarget),
  period: z.enum(GOAL_PERIODS, 'Choose daily or weekly.'),
});
export type GoalTerms = z.output<typeof GoalTerms>;

export const GoalInput = GoalTerms.extend({
  seniorId: uuid,
  customLabel: allowBlank(createTextSchema(LIMITS.titleLength)).optional(),
  endDate: allowBlank(isoDate).optional(),
  status: z.enum(GOAL_STATUSES),
  editedOn: isoDate.optional().describe('The date of an edit that was queued offline; defaults to today'),
}).refine(({ type, customLabel }) => type !== 'custom' || Boolean(customLabel), {
  path: ['customLabel'],
  error: 'Give the goal a name.',
});
export type GoalInput = z.output<typeof GoalInput>;

export const GoalTapInput = z.object({
  goalId: uuid,
  date: isoDate.describe("The senior's date at the time of the tap"),
  undone: z.boolean().default(false).describe('An undone tap stays undone'),
});
export type GoalTapInput = z.output<typeof GoalTapInput>;

export const GoalTap = z.object({
  id: responseField.id,
  goalId: responseField.id,
  date: responseField.date,
  undone: z.boolean(),
});
export type GoalTap = z.output<typeof GoalTap>;

export const GoalDefinition = z.object({
  type: z.enum(GOAL_TYPES),
  customLabel: z.string().nullable(),
  target: z.number(),
  period: z.enum(GOAL_PERIODS),
});
export type GoalDefinition = z.output<typeof GoalDefinition>;

export const Adherence = z.object({
  metCount: z.number(),
  periodCount: z.number().describe('Days or weeks that could be evaluated'),
});
export type Adherence = z.output<typeof Adherence>;

export const Goal = GoalDefinition.extend({
  id: responseField.id,
  seniorId: responseField.id,
  endDate: responseField.date.nullable(),
  status: z.enum(GOAL_STATUSES),
  proposedBy: responseField.id.nullable(),
  createdAt: responseField.instant,
  progress: z.number().nullable().describe('0-100 for the current period; null when its data is not shared'),
  amount: z.number().nullable().describe('The sum that `progress` is calculated from'),
  adherence: Adherence.nullable().describe(
    'Over the last 30 days; null when its data is not shared, or it has no regular target',
  ),
});
export type Goal = z.output<typeof Goal>;

/** The records that goal progress is calculated from. */
const GoalRecords = z.object({
  days: z.array(DayReadings),
  rounds: z.array(z.object({ id: responseField.id, date: responseField.date })),
  taps: z.array(GoalTap.omit({ undone: true })),
});
export type GoalRecords = z.output<typeof GoalRecords>;

export const GoalList = z.object({
  items: z.array(Goal).describe('Oldest first; archived goals are omitted'),
  currentWeek: GoalRecords.optional().describe(
    'For the senior only: lets the app add queued items to the progress',
  ),
});
export type GoalList = z.output<typeof GoalList>;
