import * as z from 'zod';
import { BANDS, TEST_STATUSES, TEST_TYPES } from '../vocabulary';
import { stored } from './common';

export const TestSession = z.object({
  id: stored.id,
  seniorId: stored.id,
  testType: z.enum(TEST_TYPES),
  form: z.string(),
  answers: z.array(z.string()),
  status: z.enum(TEST_STATUSES),
  score: z.number().nullable(),
  maxScore: z.number(),
  band: z.enum(BANDS).nullable(),
  uncappedScore: z.number().nullable().describe('For fluency, all the animals named; otherwise the score'),
  startedAt: stored.instant,
  finishedAt: stored.instant.nullable(),
  setAside: z.boolean().describe('A formal caregiver took it out of badges and trends'),
});
export type TestSession = z.output<typeof TestSession>;

export const TestDue = z.object({
  testType: z.enum(TEST_TYPES),
  dueOn: stored.date,
  requestedAt: stored.instant.nullable().describe("Set while a caregiver's request is open"),
});
export type TestDue = z.output<typeof TestDue>;

export const TestList = z.object({
  items: z.array(TestSession).describe('Newest first'),
  due: z.array(TestDue),
});
export type TestList = z.output<typeof TestList>;
