import type { ActivityList } from '@keenwell/domain/api/activity';
import type { GameList } from '@keenwell/domain/api/games';
import type { Goal, GoalInput, GoalList } from '@keenwell/domain/api/goals';
import type { TestList, TestSessionDetail } from '@keenwell/domain/api/tests';
import type { IsoDate } from '@keenwell/domain/calendar';
import type { TestType } from '@keenwell/domain/enums';
import { api, getSeniorTagsFromArgument, provideSeniorTags } from '../api';

interface SessionKey {
  seniorId: string;
  sessionId: string;
}

/** A senior's own writes go through the outbox. The mutations here are those of a formal caregiver. */
export const resultsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRecentActivity: build.query<ActivityList, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}/activity` }),
      providesTags: provideSeniorTags,
    }),
    getActivitySince: build.query<ActivityList, { seniorId: string; from: IsoDate }>({
      query: ({ seniorId, from }) => ({ path: `/seniors/${seniorId}/activity`, query: { from } }),
      providesTags: getSeniorTagsFromArgument,
    }),
    getGoals: build.query<GoalList, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}/goals` }),
      providesTags: provideSeniorTags,
    }),
    getTests: build.query<TestList, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}/tests` }),
      providesTags: provideSeniorTags,
    }),
    getGames: build.query<GameList, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}/games` }),
      providesTags: provideSeniorTags,
    }),
    getTestSession: build.query<TestSessionDetail, SessionKey>({
      query: ({ sessionId }) => ({ path: `/test-sessions/${sessionId}` }),
      providesTags: getSeniorTagsFromArgument,
    }),
    setSessionAside: build.mutation<unknown, SessionKey & { reason: string }>({
      query: ({ sessionId, reason }) => ({
        method: 'PUT',
        path: `/test-sessions/${sessionId}/set-aside`,
        body: { reason },
      }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    restoreTestSession: build.mutation<unknown, SessionKey>({
      query: ({ sessionId }) => ({ method: 'DELETE', path: `/test-sessions/${sessionId}/set-aside` }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    requestTest: build.mutation<unknown, { seniorId: string; testType: TestType }>({
      query: ({ seniorId, testType }) => ({
        method: 'POST',
        path: `/seniors/${seniorId}/test-requests`,
        body: { testType },
      }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    proposeGoal: build.mutation<Goal, GoalInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/goals/${id}`, body }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
  }),
});
