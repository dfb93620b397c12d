import { createListSchema, IdParams, OkResponse } from '@keenwell/domain/api/common';
import {
  ModerationDecision,
  ModerationQuery,
  Post,
  PostInput,
  PostQuery,
} from '@keenwell/domain/api/community';
import { type App, CAREGIVER_ONLY, createOkResponse, FORMAL_ONLY } from '../http/router';
import { getPost, listHiddenPosts, listPosts } from '../services/community/feed';
import { deletePost, moderatePost, reportPost, savePost } from '../services/community/posts';

export default function registerPostRoutes(app: App) {
  app.get('/posts', {
    config: CAREGIVER_ONLY,
    schema: {
      summary: 'List visible posts, newest first',
      querystring: PostQuery,
      response: { 200: createListSchema(Post) },
    },
    handler: (request) => request.callService(listPosts, request.query),
  });

  app.get('/posts/:id', {
    config: CAREGIVER_ONLY,
    schema: { summary: 'Get a post', params: IdParams, response: { 200: Post } },
    handler: (request) => request.callService(getPost, request.params.id),
  });

  app.put('/posts/:id', {
    config: CAREGIVER_ONLY,
    schema: {
      summary: 'Save a post; guidelines and tutorials need a moderator',
      params: IdParams,
      body: PostInput,
      response: { 200: Post },
    },
    handler: (request) => request.callService(savePost, request.params.id, request.body),
  });

  app.delete('/posts/:id', {
    config: CAREGIVER_ONLY,
    schema: { summary: 'Delete a post', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(deletePost, request.params.id).then(createOkResponse),
  });

  app.post('/posts/:id/report', {
    config: CAREGIVER_ONLY,
    schema: { summary: 'Report a post', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(reportPost, request.params.id).then(createOkResponse),
  });

  app.post('/posts/:id/moderate', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Hide or restore a post; needs a moderator',
      params: IdParams,
      body: ModerationDecision,
      response: { 200: Post },
    },
    handler: (request) => request.callService(moderatePost, request.params.id, request.body.hidden),
  });

  app.get('/moderation/posts', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'List hidden posts; needs a moderator',
      querystring: ModerationQuery,
      response: { 200: createListSchema(Post) },
    },
    handler: (request) => request.callService(listHiddenPosts, request.query),
  });
}
