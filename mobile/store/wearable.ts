import type { UploadResult } from '@keenwell/domain/api/activity';
import { addDays, type DateRange, getLater, type Instant } from '@keenwell/domain/calendar';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getNow, getToday, toLocalDate } from '../services/clock';
import { toUploadedDays } from '../services/health/reading';
import { ApiError } from '../services/http';
import { getUserKey, readJson, writeJson } from '../services/storage';
import { api, getSeniorTags } from './api';
import { selectUserId } from './session';
import type { AppThunk } from './store';

/** Watches deliver data late, so each sync reads this many days before the previous sync again. */
const OVERLAP_DAYS = 7;
/** With the query window's extra day, this stays inside the 30 days of history that Health Connect allows. */
const MAX_HISTORY_DAYS = 28;

interface StoredWearableState {
  /** Per user, because the system permission is shared by everyone who signs in on the device. */
  isConnected: boolean;
  lastSyncAt: Instant | null;
  /** The last sync in which every metric was read. The next sync starts from here. */
  lastCompleteSyncAt: Instant | null;
  isDenied: boolean;
  deniedMetrics: Metric[];
}

interface WearableState extends StoredWearableState {
  isSyncing: boolean;
  failure: 'read' | 'upload' | null;
  rejectedDays: UploadResult['rejected'];
}

const initialState: WearableState = {
  isConnected: false,
  lastSyncAt: null,
  lastCompleteSyncAt: null,
  isDenied: false,
  deniedMetrics: [],
  isSyncing: false,
  failure: null,
  rejectedDays: [],
};

export const wearableSlice = createSlice({
  name: 'wearable',
  initialState,
  reducers: {
    wearableChanged: (state, { payload }: PayloadAction<Partial<WearableState>>) => ({
      ...state,
      ...payload,
    }),
  },
});
const { wearableChanged } = wearableSlice.actions;

const getStorageKey = (userId: string) => getUserKey(userId, 'wearable');

export function loadWearableState(userId: string): AppThunk {
  return async (dispatch) => {
    dispatch(wearableChanged((await readJson<StoredWearableState>(getStorageKey(userId))) ?? {}));
  };
}

function saveWearableState(changes: Partial<WearableState>): AppThunk {
  return (dispatch, getState) => {
    dispatch(wearableChanged(changes));
    const { isConnected, lastSyncAt, lastCompleteSyncAt, isDenied, deniedMetrics } = getState().wearable;
    const stored: StoredWearableState = {
      isConnected,
      lastSyncAt,
      lastCompleteSyncAt,
      isDenied,
      deniedMetrics,
    };
    return writeJson(getStorageKey(selectUserId(getState())), stored);
  };
}

export function connectWearable(): AppThunk {
  return async (dispatch, _getState, { healthStore }) => {
    await healthStore.requestPermission();
    await dispatch(saveWearableState({ isConnected: true }));
    await dispatch(syncWearable());
  };
}

export function disconnectWearable(): AppThunk {
  return saveWearableState(initialState);
}

/** Never rejects: the outcome is stored in the slice. */
export function syncWearable(): AppThunk {
  return async (dispatch, getState) => {
    const { isConnected, isSyncing } = getState().wearable;
    if (!isConnected || isSyncing) return;
    const userId = selectUserId(getState());
    dispatch(wearableChanged({ isSyncing: true }));
    const changes = await dispatch(readAndUploadDays(userId)).catch((error): Partial<WearableState> => ({
      failure: error instanceof ApiError ? 'upload' : 'read',
    }));
    if (selectUserId(getState()) === userId)
      await dispatch(saveWearableState({ failure: null, ...changes, isSyncing: false }));
  };
}

function readAndUploadDays(userId: string): AppThunk<Promise<Partial<WearableState>>> {
  return async (dispatch, getState, { healthStore, dataClient }) => {
    const readAt = getNow();
    const { lastCompleteSyncAt } = getState().wearable;
    const range = getSyncRange(lastCompleteSyncAt);
    const result = await healthStore.readDays(range);
    if (result.status === 'denied') return { isDenied: true };
    // The user check prevents uploading these readings to an account that signed in during the read.
    if (result.status === 'failed' || selectUserId(getState()) !== userId) return { failure: 'read' };

    const days = toUploadedDays(result.values, range, { source: healthStore.source, readAt });
    const { rejected } = await dataClient.sendRequest<UploadResult>({
      method: 'PUT',
      path: '/activity',
      body: { days },
    });
    dispatch(api.util.invalidateTags(getSeniorTags(userId)));
    const isComplete = METRICS.every((metric) => metric in result.values);
    return {
      lastSyncAt: readAt,
      lastCompleteSyncAt: isComplete ? readAt : lastCompleteSyncAt,
      isDenied: false,
      deniedMetrics: result.deniedMetrics,
      rejectedDays: rejected,
    };
  };
}

function getSyncRange(lastCompleteSyncAt: Instant | null): DateRange {
  const today = getToday();
  const earliestDate = addDays(today, -MAX_HISTORY_DAYS);
  if (!lastCompleteSyncAt || lastCompleteSyncAt > getNow()) return { from: earliestDate, to: today };
  return { from: getLater(earliestDate, addDays(toLocalDate(lastCompleteSyncAt), -OVERLAP_DAYS)), to: today };
}
