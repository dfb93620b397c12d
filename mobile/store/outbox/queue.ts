import { getUserKey, readAllJson, removeKey, writeJson } from '../../services/storage';
import { selectUserId } from '../session';
import type { AppThunk } from '../store';
import { itemRemoved, itemSaved, OUTBOX_FORMAT_VERSION, type OutboxItem, outboxLoaded } from './slice';

/** One key per item, because Android cannot read back a value larger than about 2 MB. */
const getItemKey = (userId: string, itemId: string) => getUserKey(userId, `outbox.${itemId}`);

/** Items of an unknown format version stay in storage, for the app version that wrote them. */
export function loadOutbox(userId: string): AppThunk {
  return async (dispatch) => {
    const items = await readAllJson<OutboxItem>(getItemKey(userId, ''));
    dispatch(
      outboxLoaded(
        items
          .filter(({ version }) => version === OUTBOX_FORMAT_VERSION)
          .sort((first, second) => first.sequence - second.sequence),
      ),
    );
  };
}

/** Writes to storage first, so that the screen never shows an item that a restart would lose. */
export function storeItem(item: OutboxItem): AppThunk {
  return async (dispatch, getState) => {
    await writeJson(getItemKey(selectUserId(getState()), item.itemId), item);
    dispatch(itemSaved(item));
  };
}

export function removeItem(itemId: string): AppThunk {
  return async (dispatch, getState) => {
    await removeKey(getItemKey(selectUserId(getState()), itemId));
    dispatch(itemRemoved(itemId));
  };
}
