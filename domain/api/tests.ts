import * as z from 'zod';
import { BANDS, TEST_STATUSES, TEST_TYPES } from '../enums';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, createTextSchema, instant, responseField } from './common';

export const TestSessionInput = z
  .object({
    testType: z.enum(TEST_TYPES),
    form: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-F]$/, 'Name a form from A to F.'),
    answers: z.array(createTextSchema(LIMITS.shortTextLength)).max(200),
    status: z.enum(TEST_STATUSES),
    startedAt: instant,
    finishedAt: instant.nullish(),
    utcOffsetMinutes: z
      .int()
      .min(-720)
      .max(840)
      .optional()
      .describe("Offset of the device's clock; defaults to that of the stored time zone"),
  })
  .refine(({ status, finishedAt }) => status !== 'completed' || Boolean(finishedAt), {
    path: ['finishedAt'],
    error: 'A completed test needs the time at which it was finished.',
  });
export type TestSessionInput = z.output<typeof TestSessionInput>;

export const TestSession = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  testType: z.enum(TEST_TYPES),
  form: z.string(),
  answers: z.array(z.string()),
  status: z.enum(TEST_STATUSES),
  score: z.number().nullable().describe('Null unless completed'),
  maxScore: z.number(),
  band: z.enum(BANDS).nullable(),
  uncappedScore: z
    .number()
    .nullable()
    .describe('For fluency, the count of all animals named; otherwise `score`'),
  startedAt: responseField.instant,
  finishedAt: responseField.instant.nullable(),
  date: responseField.date.describe("The date of the session in the senior's time zone"),
  setAside: z.boolean().describe('A formal caregiver excluded it from badges and trends'),
});
export type TestSession = z.output<typeof TestSession>;

const ScoredItem = z.object({
  prompt: z.string().describe('Orientation: the question key. Recall: the cue. Fluency: empty.'),
  answer: z.string(),
  expected: z.string().nullable().describe('The correct answer; for fluency, the animal that was recognised'),
  points: z.number(),
});
export type ScoredItem = z.output<typeof ScoredItem>;

export const TestSessionDetail = TestSession.extend({
  items: z.array(ScoredItem),
  setAsideReason: z.string().nullable(),
});
export type TestSessionDetail = z.output<typeof TestSessionDetail>;

const TestRequest = z.object({ testType: z.enum(TEST_TYPES), requestedAt: responseField.instant });
export type TestRequest = z.output<typeof TestRequest>;
export const TestRequestInput = TestRequest.pick({ testType: true });

export const TestList = z.object({
  items: z.array(TestSession).describe('Newest first'),
  requests: z.array(TestRequest).describe("A caregiver's latest request for each test type"),
  today: responseField.date.describe("Today in the senior's time zone"),
});
export type TestList = z.output<typeof TestList>;

export const ReasonInput = z.object({
  reason: createRequiredTextSchema(LIMITS.shortTextLength, 'Give a reason.'),
});
