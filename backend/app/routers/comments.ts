import { createListSchema, IdParams, OkResponse, PageQuery } from '@keenwell/domain/api/common';
import { Comment, CommentInput } from '@keenwell/domain/api/community';
import { type App, CAREGIVER_ONLY, createOkResponse } from '../http/router';
import { deleteComment, listComments, saveComment } from '../services/community/comments';

export default function registerCommentRoutes(app: App) {
  app.get('/posts/:id/comments', {
    config: CAREGIVER_ONLY,
    schema: {
      summary: 'List the comments of a post, newest first',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: createListSchema(Comment) },
    },
    handler: (request) => request.callService(listComments, request.params.id, request.query.cursor),
  });

  app.put('/comments/:id', {
    config: CAREGIVER_ONLY,
    schema: { summary: 'Save a comment', params: IdParams, body: CommentInput, response: { 200: Comment } },
    handler: (request) => request.callService(saveComment, request.params.id, request.body),
  });

  app.delete('/comments/:id', {
    config: CAREGIVER_ONLY,
    schema: { summary: 'Delete a comment', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(deleteComment, request.params.id).then(createOkResponse),
  });
}
