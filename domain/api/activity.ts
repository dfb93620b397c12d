import * as z from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, instant, isoDate, responseField } from './common';

export const DayReadings = z.object({
  date: responseField.date,
  steps: z.number().nullable(),
  activeMinutes: z.number().nullable(),
  sleepMinutes: z.number().nullable(),
  restingHr: z.number().nullable(),
});

const DailyActivity = DayReadings.extend({
  id: responseField.id,
  seniorId: responseField.id,
  source: z.string(),
  syncedAt: responseField.instant,
});
export type DailyActivity = z.output<typeof DailyActivity>;

export const ActivityQuery = z
  .object({
    from: isoDate.optional().describe('Defaults to 30 days before `to`'),
    to: isoDate.optional().describe("Defaults to today in the senior's time zone"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The period cannot end before it starts.',
  });
export type ActivityQuery = z.output<typeof ActivityQuery>;

export const ActivityList = z.object({
  items: z.array(DailyActivity).describe('Oldest first; days without a reading are omitted'),
  today: responseField.date.describe("Today in the senior's time zone"),
  hasActiveMinutes: z.boolean().describe('Whether any stored day of this senior has active minutes'),
});
export type ActivityList = z.output<typeof ActivityList>;

/** Dates and value ranges are checked per day by `findDayError`, so that one invalid day does not fail its batch. */
const UploadedDay = z.object({
  date: z.string().max(40).meta({ format: 'date' }),
  steps: z.number().nullish(),
  activeMinutes: z.number().nullish(),
  sleepMinutes: z.number().nullish(),
  restingHr: z.number().nullish(),
  source: createRequiredTextSchema(LIMITS.nameLength, 'Name the source of the readings.'),
  readAt: instant,
});
export type UploadedDay = z.output<typeof UploadedDay>;

export const ActivityUpload = z.object({
  days: z
    .array(UploadedDay)
    .max(LIMITS.daysPerUpload, `Send ${LIMITS.daysPerUpload} days or fewer at a time.`),
});

export const UploadResult = z.object({
  rejected: z.array(z.object({ date: z.string(), message: z.string() })),
});
export type UploadResult = z.output<typeof UploadResult>;
