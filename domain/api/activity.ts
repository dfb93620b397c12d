import * as z from 'zod';
import { isoDate, stored } from './common';

export const DailyActivity = z.object({
  date: stored.date,
  steps: z.number().nullable(),
  activeMinutes: z.number().nullable(),
  sleepMinutes: z.number().nullable(),
  restingHr: z.number().nullable(),
  source: z.string(),
  syncedAt: stored.instant,
});
export type DailyActivity = z.output<typeof DailyActivity>;

export const ActivityQuery = z.object({
  from: isoDate.optional().describe('Defaults to 30 days before `to`'),
  to: isoDate.optional().describe("Defaults to the senior's today"),
});

export const ActivityList = z.object({
  items: z.array(DailyActivity).describe('Oldest first, as stored; a day without a reading is left out'),
  today: stored.date.describe("Today in the senior's zone"),
  hasActiveMinutes: z.boolean().describe('Whether this senior has ever had active minutes'),
});
export type ActivityList = z.output<typeof ActivityList>;

export const UploadResult = z.object({
  rejected: z.array(z.object({ date: z.string(), message: z.string() })),
});
export type UploadResult = z.output<typeof UploadResult>;
