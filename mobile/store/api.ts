import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../services/http';
import type { Services } from '../services/services';

/** A `Senior` tag with a senior's id covers all queries about that senior. */
export const TAG_TYPES = [
  'Me',
  'Senior',
  'Caseload',
  'Updates',
  'Reports',
  'Links',
  'Posts',
  'Listings',
  'Threads',
] as const;
export type Tag = (typeof TAG_TYPES)[number] | { type: 'Senior'; id: string };

const sendQuery: BaseQueryFn<ApiRequest> = async (request, { extra }) => {
  try {
    return { data: await (extra as Services).dataClient.sendRequest(request) };
  } catch (error) {
    return { error };
  }
};

/** Each file in `endpoints/` injects the endpoints of one subject. */
export const api = createApi({
  baseQuery: sendQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

export function getSeniorTags(seniorId: string): Tag[] {
  return [{ type: 'Senior', id: seniorId }];
}

/** `providesTags` for an endpoint whose argument is a senior's id. */
export function provideSeniorTags(_result: unknown, _error: unknown, seniorId: string): Tag[] {
  return getSeniorTags(seniorId);
}

/** `providesTags` or `invalidatesTags` for an endpoint whose argument has a `seniorId`. */
export function getSeniorTagsFromArgument(
  _result: unknown,
  _error: unknown,
  { seniorId }: { seniorId: string },
): Tag[] {
  return getSeniorTags(seniorId);
}

/** `infiniteQueryOptions` for the API's cursor pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: { nextCursor?: string }) => lastPage.nextCursor,
};
