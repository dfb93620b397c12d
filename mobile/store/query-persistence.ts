import type { Role } from '@keenwell/domain/enums';
import type { Store } from '@reduxjs/toolkit';
import { getCacheKey, readAllJson, writeJson } from '../services/storage';
import { api } from './api';
import { accountApi } from './endpoints/account';
import { reportsApi } from './endpoints/reports';
import { resultsApi } from './endpoints/results';
import { sharingApi } from './endpoints/sharing';
import type { AppThunk, RootState } from './store';

const { getGoals, getTests, getGames, getRecentActivity } = resultsApi.endpoints;
const { getUnreadReports } = reportsApi.endpoints;
const { getLinkedCaregivers } = sharingApi.endpoints;

/** The queries behind a senior's offline screens. For caregivers, only `getMe` is persisted. */
const SENIOR_ENDPOINT_NAMES = [
  getGoals,
  getTests,
  getGames,
  getRecentActivity,
  getUnreadReports,
  getLinkedCaregivers,
].map(({ name }) => name);

interface PersistedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

/** A persisted endpoint has one cache entry per user, so its name identifies the entry. */
const getStorageKey = (userId: string, endpointName: string) => getCacheKey(userId, `query.${endpointName}`);

function isPersisted(endpointName: string, role: Role): boolean {
  return (
    endpointName === accountApi.endpoints.getMe.name ||
    (role === 'senior' && SENIOR_ENDPOINT_NAMES.includes(endpointName))
  );
}

export function persistQueriesOnChange(store: Store<RootState>): void {
  let previousQueries = store.getState().api.queries;
  store.subscribe(() => {
    const { queries } = store.getState().api;
    const { user } = store.getState().session;
    if (!user || queries === previousQueries) return;
    for (const [cacheKey, query] of Object.entries(queries)) {
      const { endpointName = '', originalArgs: arg, data: value } = query ?? {};
      const hasChanged = value !== undefined && value !== previousQueries[cacheKey]?.data;
      if (hasChanged && isPersisted(endpointName, user.role)) {
        void writeJson(getStorageKey(user.id, endpointName), {
          endpointName,
          arg,
          value,
        } satisfies PersistedQuery);
      }
    }
    previousQueries = queries;
  });
}

export function loadPersistedQueries(userId: string): AppThunk {
  return async (dispatch) => {
    const queries = await readAllJson<PersistedQuery>(getStorageKey(userId, ''));
    // `api` is typed without the injected endpoints, so it cannot check these entries.
    dispatch(api.util.upsertQueryEntries(queries as never[]));
  };
}

/** Subscribes for the whole session. RTK Query drops an entry without a subscriber, and offline it cannot be refetched. */
export function subscribeToSeniorQueries(seniorId: string): AppThunk<void> {
  return (dispatch) => {
    void dispatch(getGoals.initiate(seniorId));
    void dispatch(getTests.initiate(seniorId));
    void dispatch(getGames.initiate(seniorId));
    void dispatch(getRecentActivity.initiate(seniorId));
    void dispatch(getUnreadReports.initiate());
    void dispatch(getLinkedCaregivers.initiate());
  };
}
