import { Message, MessageInput, MessageQuery, Thread, ThreadReadInput } from '@keenwell/domain/api/chat';
import { createListSchema, IdParams, OkResponse } from '@keenwell/domain/api/common';
import { type App, createOkResponse, INFORMAL_ONLY } from '../http/router';
import { findMessage, listMessages, sendMessage } from '../services/matching/messages';
import { listThreads, markThreadRead } from '../services/matching/threads';

export default function registerThreadRoutes(app: App) {
  app.sockets.registerHandler('message:send', MessageInput, sendMessage);
  app.sockets.registerLoader('message:new', findMessage);

  app.get('/threads', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'List own threads, latest activity first',
      response: { 200: createListSchema(Thread) },
    },
    handler: (request) => request.callService(listThreads),
  });

  app.get('/threads/:id/messages', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'List messages, oldest first',
      params: IdParams,
      querystring: MessageQuery,
      response: { 200: createListSchema(Message) },
    },
    handler: (request) => request.callService(listMessages, request.params.id, request.query),
  });

  app.put('/threads/:id/read', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Mark messages as read',
      params: IdParams,
      body: ThreadReadInput,
      response: { 200: OkResponse },
    },
    handler: (request) =>
      request.callService(markThreadRead, request.params.id, request.body.sequence).then(createOkResponse),
  });
}
