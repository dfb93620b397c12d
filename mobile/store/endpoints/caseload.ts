import type {
  CaseloadRow,
  HandlingInput,
  NoteInput,
  PauseInput,
  SeniorOverview,
} from '@keenwell/domain/api/caseload';
import type { List } from '@keenwell/domain/api/common';
import type { TimelineEvent, UpdateList } from '@keenwell/domain/api/timeline';
import type { Instant } from '@keenwell/domain/calendar';
import { api, CURSOR_PAGINATION, getSeniorTagsFromArgument, provideSeniorTags } from '../api';

type RowsById = Record<string, CaseloadRow>;

interface RecordKey {
  seniorId: string;
  id: string;
}

export const caseloadApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCaseload: build.query<RowsById, void>({
      query: () => ({ path: '/seniors' }),
      transformResponse: ({ items }: List<CaseloadRow>) =>
        Object.fromEntries(items.map((row) => [row.id, row])),
      // A frame that arrived while the request was in flight can be newer than the response.
      merge(cachedRows, fetchedRows) {
        for (const id of Object.keys(cachedRows)) {
          if (!fetchedRows[id]) delete cachedRows[id];
        }
        for (const row of Object.values(fetchedRows)) {
          if (row.version >= (cachedRows[row.id]?.version ?? 0)) cachedRows[row.id] = row;
        }
      },
      providesTags: ['Caseload'],
    }),
    getSenior: build.query<SeniorOverview, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}` }),
      providesTags: provideSeniorTags,
    }),
    handleAlert: build.mutation<unknown, RecordKey & HandlingInput>({
      query: ({ id, outcome, note, followUpOn }) => ({
        method: 'POST',
        path: `/alerts/${id}/handle`,
        body: { outcome, note, followUpOn },
      }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    undoHandling: build.mutation<unknown, RecordKey>({
      query: ({ id }) => ({ method: 'DELETE', path: `/alerts/${id}/handle` }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    acceptNewLevel: build.mutation<unknown, RecordKey>({
      query: ({ id }) => ({ method: 'POST', path: `/alerts/${id}/accept-level` }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    setWearableUse: build.mutation<unknown, { seniorId: string; usesWearable: boolean }>({
      query: ({ seniorId, ...body }) => ({ method: 'PUT', path: `/seniors/${seniorId}/wearable-use`, body }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    savePause: build.mutation<unknown, RecordKey & PauseInput>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/pauses/${id}`, body }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    endPause: build.mutation<unknown, RecordKey>({
      query: ({ id }) => ({ method: 'DELETE', path: `/pauses/${id}` }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    saveNote: build.mutation<unknown, RecordKey & NoteInput>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/notes/${id}`, body }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    deleteNote: build.mutation<unknown, RecordKey>({
      query: ({ id }) => ({ method: 'DELETE', path: `/notes/${id}` }),
      invalidatesTags: getSeniorTagsFromArgument,
    }),
    getTimeline: build.infiniteQuery<List<TimelineEvent>, { seniorId: string; kind?: 'note' }, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { seniorId, kind }, pageParam: cursor }) => ({
        path: `/seniors/${seniorId}/timeline`,
        query: { kind, cursor },
      }),
      providesTags: getSeniorTagsFromArgument,
    }),
    getUpdates: build.infiniteQuery<UpdateList, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ path: '/updates', query: { cursor } }),
      providesTags: ['Updates'],
      keepUnusedDataFor: 0,
    }),
    markUpdatesSeen: build.mutation<unknown, Instant>({
      query: (seenUntil) => ({ method: 'PUT', path: '/updates/seen', body: { seenUntil } }),
    }),
  }),
});

/** An ended assignment arrives later as `access:changed`, which refetches the caseload and removes the row. */
export function patchCaseloadRow(row: CaseloadRow) {
  return caseloadApi.util.updateQueryData('getCaseload', undefined, (rows) => {
    if (row.version > (rows[row.id]?.version ?? 0)) rows[row.id] = row;
  });
}
