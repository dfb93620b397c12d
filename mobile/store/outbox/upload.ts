import { randomUUID } from 'expo-crypto';
import { getNow } from '../../services/clock';
import type { DataClient } from '../../services/data-client';
import { isPermanentError } from '../../services/http';
import { api, getSeniorTags } from '../api';
import { resultsApi } from '../endpoints/results';
import { selectUserId } from '../session';
import type { AppThunk } from '../store';
import { applyPendingGoals, applyPendingRounds, applyPendingTests } from './overlays';
import { removeItem, storeItem } from './queue';
import { OUTBOX_FORMAT_VERSION, type OutboxItem, type OutboxWrite } from './slice';

const RESOURCE_PATHS: Record<OutboxWrite['kind'], string> = {
  goal: '/goals',
  tap: '/goal-taps',
  test: '/test-sessions',
  round: '/game-rounds',
};

/** Clients with an upload loop in progress. One loop at a time preserves the order of the items. */
const flushingClients = new WeakSet<DataClient>();

/** Resolves once `write` is stored on the device. The upload continues in the background. */
export function enqueueWrite(write: OutboxWrite): AppThunk {
  return async (dispatch, getState) => {
    const { outbox } = getState();
    const sequence = (outbox.at(-1)?.sequence ?? 0) + 1;
    await dispatch(
      storeItem({
        ...write,
        version: OUTBOX_FORMAT_VERSION,
        itemId: randomUUID(),
        sequence,
        queuedAt: getNow(),
        rejection: null,
      }),
    );
    // Retrying an older, rejected write of the same record would overwrite this one.
    for (const { itemId, record, rejection } of outbox) {
      if (rejection && record.id === write.record.id) await dispatch(removeItem(itemId));
    }
    void dispatch(flushOutbox());
  };
}

export function retryItem(item: OutboxItem): AppThunk {
  return async (dispatch) => {
    await dispatch(storeItem({ ...item, rejection: null }));
    await dispatch(flushOutbox());
  };
}

/** Uploads items in order until the queue is empty, a temporary failure occurs, or the user changes. */
export function flushOutbox(): AppThunk {
  return async (dispatch, getState, { dataClient }) => {
    if (flushingClients.has(dataClient)) return;
    flushingClients.add(dataClient);
    try {
      let canContinue = true;
      while (canContinue) {
        const item = getState().outbox.find(({ rejection }) => rejection === null);
        canContinue = item !== undefined && (await dispatch(uploadItem(item)));
      }
    } finally {
      flushingClients.delete(dataClient);
    }
  };
}

/** Returns whether the next item may be uploaded. */
function uploadItem(item: OutboxItem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { dataClient }) => {
    const userId = selectUserId(getState());
    const isSameUser = () => userId !== '' && selectUserId(getState()) === userId;
    try {
      await dataClient.sendRequest({
        method: 'PUT',
        path: `${RESOURCE_PATHS[item.kind]}/${item.record.id}`,
        body: item.record,
      });
    } catch (error) {
      if (!isPermanentError(error) || !isSameUser()) return false;
      await dispatch(storeItem({ ...item, rejection: error.message }));
      return true;
    }
    if (!isSameUser()) return false;
    dispatch(addToCachedQueries(userId, item));
    await dispatch(removeItem(item.itemId));
    dispatch(api.util.invalidateTags(getSeniorTags(userId)));
    return true;
  };
}

/** Keeps an uploaded item on screen if the network fails again before the queries are refetched. */
function addToCachedQueries(userId: string, item: OutboxItem): AppThunk<void> {
  return (dispatch) => {
    const { updateQueryData } = resultsApi.util;
    dispatch(updateQueryData('getGoals', userId, (list) => applyPendingGoals(list, [item])));
    dispatch(updateQueryData('getTests', userId, (list) => applyPendingTests(list, [item])));
    dispatch(updateQueryData('getGames', userId, (list) => applyPendingRounds(list, [item])));
  };
}
