import type { Thread } from '@keenwell/domain/api/chat';
import type { List } from '@keenwell/domain/api/common';
import type { ListingInput, ListingMatch, ListingSearch, OwnListing } from '@keenwell/domain/api/matching';
import type { ListingStatus } from '@keenwell/domain/enums';
import { api, CURSOR_PAGINATION } from '../api';

export const matchingApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchListings: build.infiniteQuery<List<ListingMatch>, Omit<ListingSearch, 'cursor'>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({ path: '/listings', query: { ...queryArg, cursor } }),
      providesTags: ['Listings'],
      keepUnusedDataFor: 0,
    }),
    getOwnListings: build.query<List<OwnListing>, void>({
      query: () => ({ path: '/me/listings' }),
      providesTags: ['Listings'],
      keepUnusedDataFor: 0,
    }),
    saveListing: build.mutation<OwnListing, ListingInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/listings/${id}`, body }),
      invalidatesTags: ['Listings'],
    }),
    setListingStatus: build.mutation<OwnListing, { id: string; status: ListingStatus }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/listings/${id}/status`, body }),
      invalidatesTags: ['Listings', 'Threads'],
    }),
    contactOwner: build.mutation<{ threadId: string }, string>({
      query: (id) => ({ method: 'POST', path: `/listings/${id}/contact` }),
      invalidatesTags: ['Threads'],
    }),
    getThreads: build.query<List<Thread>, void>({
      query: () => ({ path: '/threads' }),
      providesTags: ['Threads'],
    }),
    markThreadRead: build.mutation<unknown, { id: string; sequence: number }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/threads/${id}/read`, body }),
      invalidatesTags: ['Threads'],
    }),
  }),
});
