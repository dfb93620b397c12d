import { sumSleepByDate } from '@keenwell/domain/activity/sleep';
import { addDays, type DateRange } from '@keenwell/domain/calendar';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import { calculateMean, calculateSum } from '@keenwell/domain/numbers';
import moment from 'moment';
import { Linking, NativeModules } from 'react-native';
import type { HealthValue } from 'react-native-health';
import { toLocalDate } from '../clock';
import { getQueryWindow, type QueryWindow, readMetrics } from './reading';
import type { DailyValues, HealthReadResult, HealthStore } from './types';

const READ_PERMISSIONS = ['StepCount', 'AppleExerciseTime', 'SleepAnalysis', 'RestingHeartRate'];
const ASLEEP_VALUES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];
const DEVICE_LOCKED_CODE = 'ECOM.APPLE.HEALTHKIT6';
const DENIAL_CHECK_DAYS = 30;

interface NativeError {
  code?: string;
  message: string;
}
type Callback<Result> = (error: NativeError | null, result: Result) => void;
type SampleQuery =
  'getDailyStepCountSamples' | 'getAppleExerciseTime' | 'getSleepSamples' | 'getRestingHeartRateSamples';

interface HealthKitModule extends Record<
  SampleQuery,
  (options: object, callback: Callback<HealthValue[]>) => void
> {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(options: object, callback: Callback<unknown>): void;
}

// The package's default export has no methods under the New Architecture, so this calls the native module directly.
const getHealthKit = () => NativeModules.AppleHealthKit as HealthKitModule;

class DeviceLockedError extends Error {}

function callHealthKit<Result>(invoke: (callback: Callback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) => {
      if (!error) resolve(result);
      else
        reject(
          error.code === DEVICE_LOCKED_CODE ? new DeviceLockedError(error.message) : new Error(error.message),
        );
    });
  });
}

function querySamples(query: SampleQuery, { start, end }: QueryWindow, options = {}): Promise<HealthValue[]> {
  return callHealthKit((callback) =>
    getHealthKit()[query]({ startDate: start, endDate: end, ...options }, callback),
  );
}

function aggregateByDate(
  samples: readonly HealthValue[],
  aggregate: (values: number[]) => number | null,
): DailyValues {
  const dates = new Set(samples.map(({ startDate }) => startDate.slice(0, 10)));
  const listValues = (date: string) =>
    samples.filter(({ startDate }) => startDate.startsWith(date)).map(({ value }) => value);
  return new Map([...dates].map((date) => [date, aggregate(listValues(date)) ?? 0]));
}

// Steps and exercise are read in hourly buckets, because a 1,440-minute bucket is not a calendar day across a DST change.
const METRIC_READERS: Record<Metric, (window: QueryWindow) => Promise<DailyValues>> = {
  steps: async (window) =>
    aggregateByDate(await querySamples('getDailyStepCountSamples', window, { period: 60 }), calculateSum),
  activeMinutes: async (window) =>
    aggregateByDate(
      await querySamples('getAppleExerciseTime', window, { period: 60, unit: 'minute' }),
      calculateSum,
    ),
  restingHr: async (window) =>
    aggregateByDate(await querySamples('getRestingHeartRateSamples', window), calculateMean),
  async sleepMinutes(window) {
    // `value` is typed as a number, but sleep samples have a string. Moment parses the offset without a colon.
    const intervals = (await querySamples('getSleepSamples', window))
      .filter(({ value }) => ASLEEP_VALUES.includes(String(value)))
      .map(({ startDate, endDate }) => ({
        start: moment(startDate).valueOf(),
        end: moment(endDate).valueOf(),
      }));
    return sumSleepByDate(intervals, toLocalDate);
  },
};

/** On a locked phone, step queries return `[]` instead of failing. Only a sleep query reports the lock. */
function isDeviceLocked(window: QueryWindow): Promise<boolean> {
  return querySamples('getSleepSamples', window, { limit: 1 }).then(
    () => false,
    (error) => error instanceof DeviceLockedError,
  );
}

/** HealthKit hides a denial by returning no samples, so four empty metrics are reported as `denied`. */
async function readRange(range: DateRange): Promise<HealthReadResult> {
  const window = getQueryWindow(range);
  if (await isDeviceLocked(window)) return { status: 'failed' };
  const values = await readMetrics(METRICS, (metric) => METRIC_READERS[metric](window));
  if (await isDeviceLocked(window)) return { status: 'failed' };

  const results = Object.values(values);
  if (results.some((dailyValues) => dailyValues.size > 0))
    return { status: 'read', values, deniedMetrics: [] };
  return { status: results.length === METRICS.length ? 'denied' : 'failed' };
}

export const healthStore: HealthStore = {
  source: 'Apple Health',
  getAvailability: async () =>
    (await callHealthKit<boolean>((callback) => getHealthKit().isAvailable(callback)))
      ? 'available'
      : 'unsupported',
  async requestPermission() {
    await callHealthKit((callback) =>
      getHealthKit().initHealthKit({ permissions: { read: READ_PERMISSIONS, write: [] } }, callback),
    );
  },
  async readDays(range) {
    const result = await readRange(range);
    // An empty week may only mean an unworn watch.
    return result.status === 'denied'
      ? readRange({ from: addDays(range.to, -DENIAL_CHECK_DAYS), to: range.to })
      : result;
  },
  async openSettings() {
    await Linking.openURL('x-apple-health://');
  },
};
