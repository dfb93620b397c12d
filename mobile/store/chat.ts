import type { Message, MessageInput } from '@keenwell/domain/api/chat';
import type { List } from '@keenwell/domain/api/common';
import { findCatchUpId, mergeMessages } from '@keenwell/domain/matching/messages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDraftKey, readJson, writeJson } from '../services/storage';
import { selectUserId } from './session';
import type { AppThunk } from './store';

/** A message that the server has not echoed yet. `error` is set when the server rejected it. */
export type UnsentMessage = MessageInput & { error?: string };

interface ThreadState {
  messages: Message[];
  isLoaded: boolean;
  error: unknown;
}

const initialState: { threads: Record<string, ThreadState>; unsent: UnsentMessage[] } = {
  threads: {},
  unsent: [],
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    threadChanged(state, { payload }: PayloadAction<{ threadId: string } & Partial<ThreadState>>) {
      const { threadId, messages = [], ...changes } = payload;
      const thread = state.threads[threadId] ?? { messages: [], isLoaded: false, error: undefined };
      state.threads[threadId] = { ...thread, ...changes, messages: mergeMessages(thread.messages, messages) };
    },
    unsentChanged(state, { payload }: PayloadAction<UnsentMessage[]>) {
      state.unsent = payload;
    },
  },
});
const { threadChanged, unsentChanged } = chatSlice.actions;

const getStorageKey = (userId: string) => getDraftKey(userId, 'unsentMessages');

export function loadUnsentMessages(userId: string): AppThunk {
  return async (dispatch) => {
    dispatch(unsentChanged((await readJson<UnsentMessage[]>(getStorageKey(userId))) ?? []));
  };
}

function updateUnsent(update: (unsent: UnsentMessage[]) => UnsentMessage[]): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const unsent = update(getState().chat.unsent);
    dispatch(unsentChanged(unsent));
    await writeJson(getStorageKey(userId), unsent);
  };
}

/** Also retries a rejected message. The server stores each message id once. */
export function sendMessage({ id, threadId, body }: MessageInput): AppThunk {
  return async (dispatch, _getState, { liveConnection }) => {
    const message = { id, threadId, body };
    await dispatch(updateUnsent((unsent) => [...unsent.filter((other) => other.id !== id), message]));
    liveConnection.sendFrame({ type: 'message:send', data: message });
  };
}

export function removeUnsentMessages(ids: readonly string[]): AppThunk {
  return updateUnsent((unsent) => unsent.filter(({ id }) => !ids.includes(id)));
}

export function rejectMessage(id: string, error: string): AppThunk {
  return updateUnsent((unsent) =>
    unsent.map((message) => (message.id === id ? { ...message, error } : message)),
  );
}

export function receiveMessage(message: Message): AppThunk {
  return (dispatch) => {
    dispatch(threadChanged({ threadId: message.threadId, messages: [message] }));
    return dispatch(removeUnsentMessages([message.id]));
  };
}

/** Fetches the messages after the last one that has no gap before it. Never rejects: a failure is stored. */
export function fetchMissedMessages(threadId: string): AppThunk {
  return async (dispatch, getState, { dataClient }) => {
    const userId = selectUserId(getState());
    let after = findCatchUpId(getState().chat.threads[threadId]?.messages ?? []);
    try {
      do {
        const page: List<Message> = await dataClient.sendRequest({
          path: `/threads/${threadId}/messages`,
          query: { after },
        });
        if (selectUserId(getState()) !== userId) return;
        dispatch(threadChanged({ threadId, messages: page.items, isLoaded: true, error: undefined }));
        await dispatch(removeUnsentMessages(page.items.map(({ id }) => id)));
        after = page.nextCursor;
      } while (after);
    } catch (error) {
      dispatch(threadChanged({ threadId, error }));
    }
  };
}

/** Called after every reconnect. */
export function resumeChat(): AppThunk {
  return async (dispatch, getState, { liveConnection }) => {
    const { threads, unsent } = getState().chat;
    for (const message of unsent) {
      if (!message.error) liveConnection.sendFrame({ type: 'message:send', data: message });
    }
    await Promise.all(Object.keys(threads).map((threadId) => dispatch(fetchMissedMessages(threadId))));
  };
}
