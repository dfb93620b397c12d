import { type Interval, subtractIntervals, sumSleepByDate } from '@keenwell/domain/activity/sleep';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { toLocalDate } from '../clock';
import { getQueryWindow, type QueryWindow, readMetrics } from './reading';
import type { DailyValues, HealthAvailability, HealthStore } from './types';

const RECORD_TYPES = {
  steps: 'Steps',
  activeMinutes: 'ExerciseSession',
  sleepMinutes: 'SleepSession',
  restingHr: 'RestingHeartRate',
} as const;
/** Awake, out of bed, and awake in bed. The library has no constant for the last one. */
const AWAKE_STAGES = [1, 3, 7];
const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

function toTimeRangeFilter({ start, end }: QueryWindow) {
  return { operator: 'between', startTime: start, endTime: end } as const;
}

function toInterval({ startTime, endTime }: { startTime: string; endTime: string }): Interval {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

/** Aggregates are de-duplicated between phone and watch. Raw records are not. */
async function readDailyTotals<Type extends HealthConnect.AggregateResultRecordType>(
  recordType: Type,
  window: QueryWindow,
  getValue: (result: HealthConnect.AggregateResult<Type>) => number,
): Promise<DailyValues> {
  const buckets = await HealthConnect.aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: toTimeRangeFilter(window),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is local time without an offset.
  return new Map(buckets.map(({ startTime, result }) => [startTime.slice(0, 10), getValue(result)]));
}

/** Reads raw sessions, because daily aggregates split a night at midnight. */
async function readSleep(window: QueryWindow): Promise<DailyValues> {
  const asleepIntervals: Interval[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords('SleepSession', {
      timeRangeFilter: toTimeRangeFilter(window),
      pageToken,
    });
    for (const session of page.records) {
      const awakeIntervals = (session.stages ?? [])
        .filter(({ stage }) => AWAKE_STAGES.includes(stage))
        .map(toInterval);
      asleepIntervals.push(...subtractIntervals(toInterval(session), awakeIntervals));
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return sumSleepByDate(asleepIntervals, toLocalDate);
}

const METRIC_READERS: Record<Metric, (window: QueryWindow) => Promise<DailyValues>> = {
  steps: (window) => readDailyTotals('Steps', window, (result) => result.COUNT_TOTAL),
  activeMinutes: (window) =>
    readDailyTotals('ExerciseSession', window, (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60),
  restingHr: (window) => readDailyTotals('RestingHeartRate', window, (result) => result.BPM_AVG),
  sleepMinutes: readSleep,
};

async function getAvailability(): Promise<HealthAvailability> {
  const status = await HealthConnect.getSdkStatus();
  if (status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'not_installed';
}

/** Returns `undefined` when the check itself fails, as it does under a rate limit. */
async function listGrantedMetrics(): Promise<Metric[] | undefined> {
  try {
    await HealthConnect.initialize();
    const permissions = await HealthConnect.getGrantedPermissions();
    return METRICS.filter((metric) =>
      permissions.some(({ recordType }) => recordType === RECORD_TYPES[metric]),
    );
  } catch {
    return undefined;
  }
}

export const healthStore: HealthStore = {
  source: 'Health Connect',
  getAvailability,
  async requestPermission() {
    await HealthConnect.initialize();
    await HealthConnect.requestPermission([
      ...METRICS.map((metric) => ({ accessType: 'read' as const, recordType: RECORD_TYPES[metric] })),
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },
  async readDays(range) {
    const grantedMetrics = await listGrantedMetrics();
    if (!grantedMetrics) return { status: 'failed' };
    if (grantedMetrics.length === 0) return { status: 'denied' };
    const values = await readMetrics(grantedMetrics, (metric) =>
      METRIC_READERS[metric](getQueryWindow(range)),
    );
    if (Object.keys(values).length === 0) return { status: 'failed' };
    return {
      status: 'read',
      values,
      deniedMetrics: METRICS.filter((metric) => !grantedMetrics.includes(metric)),
    };
  },
  async openSettings() {
    if ((await getAvailability()) === 'not_installed') await Linking.openURL(PLAY_STORE_URL);
    else HealthConnect.openHealthConnectSettings();
  },
};
