import * as z from 'zod';
import { LIMITS } from '../limits';
import { GOAL_PERIODS, GOAL_STATUSES, GOAL_TYPES } from '../vocabulary';
import { id, isoDate, orBlank, stored, text, wholeNumber } from './common';

/** What a goal asks for. A recommendation carries one too. */
export const GoalTerms = z.object({
  type: z.enum(GOAL_TYPES, 'Choose a kind of goal.'),
  target: wholeNumber(1, LIMITS.goalTarget),
  period: z.enum(GOAL_PERIODS, 'Choose daily or weekly.'),
});
export type GoalTerms = z.output<typeof GoalTerms>;

export const GoalInput = GoalTerms.extend({
  seniorId: id,
  customLabel: orBlank(text(LIMITS.title)).optional(),
  endDate: orBlank(isoDate).optional(),
  status: z.enum(GOAL_STATUSES),
});
export type GoalInput = z.output<typeof GoalInput>;

/** How often a goal was met, over the days or weeks that can be judged. */
export const Adherence = z.object({ met: z.number(), of: z.number() });
export type Adherence = z.output<typeof Adherence>;

export const Goal = z.object({
  id: stored.id,
  seniorId: stored.id,
  type: z.enum(GOAL_TYPES),
  customLabel: z.string().nullable(),
  target: z.number(),
  period: z.enum(GOAL_PERIODS),
  endDate: stored.date.nullable(),
  status: z.enum(GOAL_STATUSES),
  proposedBy: stored.id.nullable(),
  createdAt: stored.instant,
  progress: z.number().nullable().describe('0-100 for the current period; null where its data is not shared'),
  amount: z.number().nullable().describe('The sum behind `progress`'),
  adherence: Adherence.nullable().describe('Over the last 30 days or 4 weeks'),
});
export type Goal = z.output<typeof Goal>;
