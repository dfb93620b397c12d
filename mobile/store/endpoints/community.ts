import type { List } from '@keenwell/domain/api/common';
import type { Comment, CommentInput, Post, PostInput } from '@keenwell/domain/api/community';
import type { PostKind } from '@keenwell/domain/enums';
import { api, CURSOR_PAGINATION } from '../api';

// The server sends no frames about posts, so these queries are not kept once their screen closes.
export const communityApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPosts: build.infiniteQuery<List<Post>, PostKind, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: kind, pageParam: cursor }) => ({ path: '/posts', query: { kind, cursor } }),
      providesTags: ['Posts'],
      keepUnusedDataFor: 0,
    }),
    getHiddenPosts: build.infiniteQuery<List<Post>, 'pending' | 'decided', string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: state, pageParam: cursor }) => ({
        path: '/moderation/posts',
        query: { state, cursor },
      }),
      providesTags: ['Posts'],
      keepUnusedDataFor: 0,
    }),
    getPost: build.query<Post, string>({
      query: (id) => ({ path: `/posts/${id}` }),
      providesTags: ['Posts'],
      keepUnusedDataFor: 0,
    }),
    savePost: build.mutation<Post, PostInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/posts/${id}`, body }),
      invalidatesTags: ['Posts'],
    }),
    deletePost: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/posts/${id}` }),
      invalidatesTags: ['Posts'],
    }),
    reportPost: build.mutation<unknown, string>({
      query: (id) => ({ method: 'POST', path: `/posts/${id}/report` }),
      invalidatesTags: ['Posts'],
    }),
    moderatePost: build.mutation<unknown, { id: string; hidden: boolean }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/posts/${id}/moderate`, body }),
      invalidatesTags: ['Posts'],
    }),
    getComments: build.infiniteQuery<List<Comment>, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: postId, pageParam: cursor }) => ({
        path: `/posts/${postId}/comments`,
        query: { cursor },
      }),
      providesTags: ['Posts'],
      keepUnusedDataFor: 0,
    }),
    saveComment: build.mutation<Comment, CommentInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/comments/${id}`, body }),
      invalidatesTags: ['Posts'],
    }),
    deleteComment: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/comments/${id}` }),
      invalidatesTags: ['Posts'],
    }),
  }),
});
