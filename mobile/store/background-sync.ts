import { flushOutbox } from './outbox/upload';
import { announceNewReport } from './report-notice';
import { restoreSession } from './session-lifecycle';
import type { AppThunk } from './store';
import { syncWearable } from './wearable';

export function runBackgroundSync(): AppThunk {
  return async (dispatch) => {
    await dispatch(restoreSession());
    await Promise.all([dispatch(flushOutbox()), dispatch(syncWearable()), dispatch(announceNewReport())]);
  };
}
