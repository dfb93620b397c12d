import { type IsoDate, listDates } from '@keenwell/domain/calendar';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import { createSeededRandom, pickInteger } from '@keenwell/domain/random';
import { getToday } from '@keenwell/mobile/services/clock';
import type { HealthStore } from '@keenwell/mobile/services/health/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** In a browser's console: `localStorage.healthStore = 'denied'`. Also `'partial'` and `'not_installed'`. */
const MODE_KEY = 'healthStore';

const VALUE_RANGES: Record<Metric, [min: number, max: number]> = {
  steps: [4500, 7500],
  activeMinutes: [10, 45],
  sleepMinutes: [390, 480],
  restingHr: [62, 69],
};

/** The same date always gives the same value, except that today's activity grows with the time of day. */
function simulateValue(metric: Metric, date: IsoDate): number {
  const value = pickInteger(
    createSeededRandom(Date.parse(date) / 1000 + METRICS.indexOf(metric)),
    ...VALUE_RANGES[metric],
  );
  const now = new Date();
  const isAccumulating = date === getToday() && (metric === 'steps' || metric === 'activeMinutes');
  return isAccumulating ? (value * (60 * now.getHours() + now.getMinutes())) / (24 * 60) : value;
}

export const simulatedHealthStore: HealthStore = {
  source: 'Simulated watch',
  getAvailability: async () =>
    (await AsyncStorage.getItem(MODE_KEY)) === 'not_installed' ? 'not_installed' : 'available',
  requestPermission: () => Promise.resolve(),
  async readDays(range) {
    const mode = await AsyncStorage.getItem(MODE_KEY);
    if (mode === 'denied') return { status: 'denied' };
    const deniedMetrics: Metric[] = mode === 'partial' ? METRICS.filter((metric) => metric !== 'steps') : [];
    const readMetric = (metric: Metric) =>
      new Map(listDates(range).map((date) => [date, simulateValue(metric, date)]));
    const values = Object.fromEntries(
      METRICS.filter((metric) => !deniedMetrics.includes(metric)).map((metric) => [
        metric,
        readMetric(metric),
      ]),
    );
    return { status: 'read', values, deniedMetrics };
  },
  /** Simulates a user who allows everything in the settings. */
  openSettings: () => AsyncStorage.removeItem(MODE_KEY),
};
