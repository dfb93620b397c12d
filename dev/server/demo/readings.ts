import type { AuthenticatedUser, Context } from '@keenwell/backend/app/context';
import { uploadActivity } from '@keenwell/backend/app/services/activity/upload';
import { getLocalDate, getStartOfDay } from '@keenwell/backend/app/time-zones';
import type { UploadedDay } from '@keenwell/domain/api/activity';
import { countDaysBetween, type Instant, type IsoDate, listDates } from '@keenwell/domain/calendar';
import { createSeededRandom, pickInteger } from '@keenwell/domain/random';
import { callService, DEMO_TIME_ZONE } from './accounts';
import type { DemoSenior } from './seniors';

const UNWORN_PROBABILITY = 0.06;

/** Returns the fraction of the usual steps that the scenario has `daysAgo`, or `null` for a day without data. */
function getActivityFactor({ scenario }: DemoSenior, daysAgo: number): number | null {
  if (scenario === 'no_wearable') return null;
  if ((scenario === 'no_sync' || scenario === 'hospital') && daysAgo <= 4) return null;
  if (scenario === 'rarely_worn' && daysAgo <= 9 && daysAgo !== 1 && daysAgo !== 3) return null;
  if (scenario === 'steep_decline' && daysAgo <= 9) return 0.36;
  if (scenario === 'handled_decline' && daysAgo <= 11) return 0.35;
  if (scenario === 'falling' && daysAgo <= 7) return daysAgo === 4 ? 0.8 : 0.33;
  return 1;
}

function simulateDay(
  senior: DemoSenior,
  date: IsoDate,
  readAt: Instant,
  presentDate: IsoDate,
): UploadedDay | undefined {
  const random = createSeededRandom(Date.parse(date) / 1000 + senior.index);
  const daysAgo = countDaysBetween(date, presentDate);
  const factor = getActivityFactor(senior, daysAgo);
  if (factor === null || (random() < UNWORN_PROBABILITY && daysAgo > 7)) return undefined;

  const elapsedFraction = Math.min(
    1,
    (Date.parse(readAt) - Date.parse(getStartOfDay(date, DEMO_TIME_ZONE))) / 86_400_000,
  );
  const steps = Math.round(senior.usualSteps * factor * elapsedFraction * (0.78 + 0.44 * random()));
  const hasSteps = senior.scenario !== 'no_steps' || daysAgo > 4;
  return {
    date,
    readAt,
    source: 'Simulated watch',
    steps: hasSteps ? steps : null,
    activeMinutes: hasSteps ? Math.max(0, Math.round((steps - 1800) / 160)) : null,
    sleepMinutes: senior.usualSleepMinutes + pickInteger(random, -45, 45),
    restingHr: 60 + (senior.index % 11) + pickInteger(random, 0, 4),
  };
}

/** Uploads the simulated days from `from` until the context's time. Scenarios are relative to `presentDate`. */
export async function uploadSimulatedDays(
  context: Context,
  user: AuthenticatedUser,
  senior: DemoSenior,
  { from, presentDate }: Record<'from' | 'presentDate', IsoDate>,
): Promise<void> {
  const now = context.getNow();
  const days = listDates({ from, to: getLocalDate(now, DEMO_TIME_ZONE) }).flatMap(
    (date) => simulateDay(senior, date, now, presentDate) ?? [],
  );
  await callService(context, user, uploadActivity, days);
}
