import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import { useState } from 'react';
import { getNow, toLocalDate } from '../services/clock';
import { useForeground } from './useForeground';
import { useInterval } from './useInterval';

const REFRESH_INTERVAL_MS = 60_000;

/** Re-renders every minute and on returning to the foreground, so that "today" and "2 hours ago" stay current. */
export function useNow(): Instant {
  const [now, setNow] = useState(getNow);
  useInterval(() => setNow(getNow()), REFRESH_INTERVAL_MS);
  useForeground(() => setNow(getNow()));
  return now;
}

export function useToday(): IsoDate {
  return toLocalDate(useNow());
}
