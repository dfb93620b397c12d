// A fake of react-native-health-connect. Tests write times in the device's time zone.

import moment from 'moment';

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

export const healthConnect = {};

export function resetHealthConnect() {
  Object.assign(healthConnect, {
    sdkStatus: 3,
    isInitialized: false,
    grantedTypes: ['Steps', 'StepsCadence', 'ExerciseSession', 'SleepSession', 'RestingHeartRate'],
    failingTypes: [],
    /** Records have `start`, `end` and `value`. Aggregates skip those with `isLowerPriority`. */
    records: { Steps: [], ExerciseSession: [], SleepSession: [], RestingHeartRate: [] },
  });
}

function checkAccess(recordType) {
  if (!healthConnect.isInitialized)
    throw Object.assign(new Error('not initialized'), { code: 'CLIENT_NOT_INITIALIZED' });
  if (!healthConnect.grantedTypes.includes(recordType) || healthConnect.failingTypes.includes(recordType)) {
    throw Object.assign(new Error('must be in foreground'), { code: 'PERMISSION_ERROR' });
  }
}

export const getSdkStatus = async () => healthConnect.sdkStatus;
export const initialize = async () => (healthConnect.isInitialized = true);
export const getGrantedPermissions = async () =>
  healthConnect.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
export const requestPermission = () => getGrantedPermissions();

/** Prorates records that extend beyond a bucket, and returns 0 for an empty one. */
export async function aggregateGroupByPeriod({ recordType, timeRangeFilter }) {
  checkAccess(recordType);
  const buckets = [];
  for (
    const start = moment(timeRangeFilter.startTime);
    start.isBefore(timeRangeFilter.endTime);
    start.add(1, 'day')
  ) {
    const end = moment.min(start.clone().add(1, 'day'), moment(timeRangeFilter.endTime));
    let total = 0;
    for (const record of healthConnect.records[recordType].filter(
      ({ isLowerPriority }) => !isLowerPriority,
    )) {
      const overlapMs = Math.max(
        0,
        Math.min(end, moment(record.end)) - Math.max(start, moment(record.start)),
      );
      total += (record.value * overlapMs) / moment(record.end).diff(record.start);
    }
    buckets.push({
      startTime: start.format('YYYY-MM-DDTHH:mm'),
      result: { COUNT_TOTAL: total, BPM_AVG: total, EXERCISE_DURATION_TOTAL: { inSeconds: total } },
    });
  }
  return buckets;
}

/** Returns one record per page, and an empty string as the last page token. */
export async function readRecords(recordType, { pageToken = '0' }) {
  checkAccess(recordType);
  const toUtcTimes = ({ start, end, ...fields }) => ({
    ...fields,
    startTime: moment(start).toISOString(),
    endTime: moment(end).toISOString(),
  });
  const allRecords = healthConnect.records[recordType];
  const index = Number(pageToken);
  return {
    records: allRecords
      .slice(index, index + 1)
      .map((record) => ({ ...toUtcTimes(record), stages: (record.stages ?? []).map(toUtcTimes) })),
    pageToken: index + 1 < allRecords.length ? String(index + 1) : '',
  };
}
