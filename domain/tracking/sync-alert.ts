import { addMinutes, type Instant } from '../calendar';
import type { AlertCondition, TrackingInput } from './types';

const NO_SYNC_MINUTES = 72 * 60;

/** Returns the time at which `no_sync` starts to hold unless new data arrives. */
export function getNoSyncDeadline({ lastDataAt, signedUpAt }: TrackingInput): Instant {
  return addMinutes(lastDataAt ?? signedUpAt, NO_SYNC_MINUTES);
}

export function evaluateNoSync(input: TrackingInput): AlertCondition | undefined {
  if (!input.usesWearable || input.now < getNoSyncDeadline(input)) return undefined;
  return {
    kind: 'no_sync',
    severity: 'watch',
    testType: null,
    figures: { noDataSince: input.lastDataAt ?? input.signedUpAt },
  };
}
