import moment from 'moment';

/** A fake of react-native-health's native module. Its methods are on the prototype, as under the New Architecture. */
export class FakeHealthKit {
  isLocked = false;
  /** Each sample is `[start, end, value]`, with times in the device's time zone. Exercise values are seconds. */
  samples = { steps: [], exercise: [], sleep: [], restingHeartRate: [] };

  isAvailable(callback) {
    callback(null, true);
  }

  /** Succeeds whether the user allows or denies. */
  initHealthKit(_options, callback) {
    callback(null, 1);
  }

  getDailyStepCountSamples(options, callback) {
    callback(null, this.isLocked ? [] : this.listSamples('steps', options));
  }

  getAppleExerciseTime(options, callback) {
    const samples = this.isLocked ? [] : this.listSamples('exercise', options);
    callback(
      null,
      samples.map((sample) => ({
        ...sample,
        value: options.unit === 'minute' ? sample.value / 60 : sample.value,
      })),
    );
  }

  getSleepSamples(options, callback) {
    this.queryProtectedSamples('sleep', options, callback);
  }

  getRestingHeartRateSamples(options, callback) {
    this.queryProtectedSamples('restingHeartRate', options, callback);
  }

  queryProtectedSamples(type, options, callback) {
    if (this.isLocked)
      callback({ code: 'ECOM.APPLE.HEALTHKIT6', message: 'Protected health data is inaccessible' });
    else callback(null, this.listSamples(type, options));
  }

  /** Returns the samples that start in the range, newest first. */
  listSamples(type, { startDate, endDate }) {
    const formatTime = (time) => moment(time).format('YYYY-MM-DDTHH:mm:ss.SSSZZ');
    return this.samples[type]
      .filter(([start]) => moment(start).isBetween(startDate, endDate, undefined, '[]'))
      .map(([start, end, value, metadata]) => ({
        startDate: formatTime(start),
        endDate: formatTime(end),
        value,
        metadata,
      }))
      .reverse();
  }
}
