import type { Goal } from '@keenwell/domain/api/goals';
import type {
  Report,
  ReportDraft,
  ReportDraftQuery,
  ReportInput,
  ReportList,
  ReportOutcomes,
  ReportQuery,
} from '@keenwell/domain/api/reports';
import { api, CURSOR_PAGINATION, provideSeniorTags } from '../api';

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUnreadReports: build.query<ReportList, void>({
      query: () => ({ path: '/reports', query: { filter: 'unread' } }),
      providesTags: ['Reports'],
    }),
    getReports: build.infiniteQuery<ReportList, Omit<ReportQuery, 'cursor'>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({ path: '/reports', query: { ...queryArg, cursor } }),
      providesTags: ['Reports'],
    }),
    getReport: build.query<Report, string>({
      query: (id) => ({ path: `/reports/${id}` }),
      providesTags: ['Reports'],
    }),
    getProposedDraft: build.query<ReportDraft, { seniorId: string } & ReportDraftQuery>({
      query: ({ seniorId, ...query }) => ({ path: `/seniors/${seniorId}/report-draft`, query }),
      keepUnusedDataFor: 0,
    }),
    getReportOutcomes: build.query<ReportOutcomes, string>({
      query: (seniorId) => ({ path: `/seniors/${seniorId}/report-outcomes` }),
      providesTags: provideSeniorTags,
    }),
    saveDraft: build.mutation<Report, ReportInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/reports/${id}`, body }),
      invalidatesTags: ['Reports'],
    }),
    deleteDraft: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/reports/${id}` }),
      invalidatesTags: ['Reports'],
    }),
    sendReport: build.mutation<Report, string>({
      query: (id) => ({ method: 'POST', path: `/reports/${id}/send` }),
      invalidatesTags: ['Reports', 'Caseload', 'Senior'],
    }),
    withdrawReport: build.mutation<Report, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/reports/${id}/withdraw`, body }),
      invalidatesTags: ['Reports', 'Caseload', 'Senior'],
    }),
    markReportRead: build.mutation<Report, string>({
      query: (id) => ({ method: 'POST', path: `/reports/${id}/read` }),
      invalidatesTags: ['Reports'],
    }),
    addRecommendationAsGoal: build.mutation<Goal, string>({
      query: (id) => ({ method: 'POST', path: `/recommendations/${id}/goal` }),
      invalidatesTags: ['Reports', 'Senior'],
    }),
  }),
});
