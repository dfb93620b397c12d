import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { api } from './api';
import { chatSlice } from './chat';
import { connectionSlice } from './connection';
import { outboxSlice } from './outbox/slice';
import { preferencesSlice } from './preferences';
import { persistQueriesOnChange } from './query-persistence';
import { reportNoticeSlice } from './report-notice';
import { sessionEnded, sessionSlice } from './session';
import { endSession } from './session-lifecycle';
import { toastSlice } from './toast';
import { wearableSlice } from './wearable';

const sliceReducer = combineSlices(
  api,
  chatSlice,
  connectionSlice,
  outboxSlice,
  preferencesSlice,
  reportNoticeSlice,
  sessionSlice,
  toastSlice,
  wearableSlice,
);

export type RootState = ReturnType<typeof sliceReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = ReturnType<typeof createStore>;

/** At the end of a session, every slice except the device preferences returns to its initial state. */
function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  return sliceReducer(sessionEnded.match(action) ? { preferences: state?.preferences } : state, action);
}

export function createStore(services: Services) {
  const store = configureStore({
    reducer: reduceRootState,
    // Query errors are `ApiError` instances, which the serializability check would report.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  services.auth.onSessionExpired(() => void store.dispatch(endSession()));
  persistQueriesOnChange(store);
  return store;
}
