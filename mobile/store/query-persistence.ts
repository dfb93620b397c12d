// The persisted endpoints must be injected before their entries are restored.
import './endpoints/account';
import './endpoints/reports';
import './endpoints/results';
import './endpoints/sharing';
import type { Store } from '@reduxjs/toolkit';
import { getCacheKey, readAllJson, writeJson } from '../services/storage';
import { api } from './api';
import type { AppThunk, RootState } from './store';

/** The queries behind a senior's offline screens. For caregivers only `getMe` is persisted. */
const SENIOR_ENDPOINTS = [
  'getGoals',
  'getTests',
  'getGames',
  'getRecentActivity',
  'getUnreadReports',
  'getLinkedCaregivers',
];

interface PersistedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

const getStorageKey = (userId: string, endpointName: string) => getCacheKey(userId, `query.${endpointName}`);

/** Persisted endpoints have one cache entry per user, so the endpoint name identifies it. */
export function persistQueriesOnChange(store: Store<RootState>): void {
  let previousQueries = store.getState().api.queries;
  store.subscribe(() => {
    const { api: apiState, session } = store.getState();
    if (apiState.queries === previousQueries) return;
    for (const [cacheKey, query] of Object.entries(apiState.queries)) {
      if (
        !session.user ||
        !query?.endpointName ||
        query.data === undefined ||
        query.data === previousQueries[cacheKey]?.data
      )
        continue;
      const { endpointName, originalArgs: arg, data: value } = query;
      const isPersisted =
        endpointName === 'getMe' ||
        (session.user.role === 'senior' && SENIOR_ENDPOINTS.includes(endpointName));
      if (isPersisted)
        void writeJson(getStorageKey(session.user.id, endpointName), {
          endpointName,
          arg,
          value,
        } satisfies PersistedQuery);
    }
    previousQueries = apiState.queries;
  });
}

export function loadPersistedQueries(userId: string): AppThunk {
  return async (dispatch) => {
    const queries = await readAllJson<PersistedQuery>(getStorageKey(userId, ''));
    // `api` is typed without the injected endpoints, so it cannot check these entries.
    dispatch(api.util.upsertQueryEntries(queries as never[]));
  };
}
