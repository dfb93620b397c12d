import type { SessionUser } from '../services/auth';
import { deleteExportedFiles } from '../services/files/files';
import { CACHE_PREFIX, getDraftKey, getUserKey, removeKeys } from '../services/storage';
import { api } from './api';
import { loadUnsentMessages } from './chat';
import { loadOutbox } from './outbox/queue';
import { loadPreferences } from './preferences';
import { loadPersistedQueries, subscribeToSeniorQueries } from './query-persistence';
import { selectUserId, sessionEnded, sessionStarted } from './session';
import type { AppThunk } from './store';
import { loadWearableState } from './wearable';

/** Rejects while the keychain is locked, and leaves the session unrestored rather than signed out. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { auth }) => {
    if (getState().session.isRestored) return;
    const [user] = await Promise.all([auth.restoreSession(), dispatch(loadPreferences())]);
    if (user) await dispatch(startSession(user));
    else dispatch(sessionEnded());
  };
}

export function startSession(user: SessionUser, { isPasswordResetOffered = false } = {}): AppThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(loadPersistedQueries(user.id)),
      dispatch(loadOutbox(user.id)),
      dispatch(loadWearableState(user.id)),
      dispatch(loadUnsentMessages(user.id)),
    ]);
    dispatch(sessionStarted({ user, isPasswordResetOffered }));
    if (user.role === 'senior') dispatch(subscribeToSeniorQueries(user.id));
  };
}

/** Removes cached records. Drafts remain, so that an expired session loses no typed text. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { backgroundTask }) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    deleteExportedFiles();
    await Promise.all([removeKeys(CACHE_PREFIX), backgroundTask.setEnabled(false)]);
  };
}

/** The outbox remains, and is uploaded when the same user signs in again. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { auth }) => {
    const userId = selectUserId(getState());
    await auth.logOut();
    await dispatch(endSession());
    await removeKeys(getDraftKey(userId, ''));
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch, getState, { dataClient }) => {
    const userId = selectUserId(getState());
    await dataClient.sendRequest({ method: 'DELETE', path: '/account' });
    await dispatch(signOut());
    await removeKeys(getUserKey(userId, ''));
  };
}
