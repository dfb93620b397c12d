import { NoteInput } from '@keenwell/domain/api/caseload';
import { createListSchema, IdParams, OkResponse, PageQuery } from '@keenwell/domain/api/common';
import { TimelineEvent, TimelineQuery, UpdateList, UpdatesSeenInput } from '@keenwell/domain/api/timeline';
import { type App, createOkResponse, FORMAL_ONLY } from '../http/router';
import { deleteNote, saveNote } from '../services/tracking/notes';
import { listTimeline } from '../services/tracking/timeline';
import { listUpdates, markUpdatesSeen } from '../services/tracking/updates';

export default function registerTimelineRoutes(app: App) {
  app.get('/updates', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'List the events of the caseload, newest first',
      querystring: PageQuery,
      response: { 200: UpdateList },
    },
    handler: (request) => request.callService(listUpdates, request.query.cursor),
  });

  app.put('/updates/seen', {
    config: FORMAL_ONLY,
    schema: { summary: 'Mark updates as seen', body: UpdatesSeenInput, response: { 200: OkResponse } },
    handler: (request) => request.callService(markUpdatesSeen, request.body.seenUntil).then(createOkResponse),
  });

  app.get('/seniors/:id/timeline', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'List the events of one senior, newest first',
      params: IdParams,
      querystring: TimelineQuery,
      response: { 200: createListSchema(TimelineEvent) },
    },
    handler: (request) => request.callService(listTimeline, request.params.id, request.query),
  });

  app.put('/notes/:id', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Save a care note',
      params: IdParams,
      body: NoteInput,
      response: { 200: TimelineEvent },
    },
    handler: (request) => request.callService(saveNote, request.params.id, request.body),
  });

  app.delete('/notes/:id', {
    config: FORMAL_ONLY,
    schema: { summary: 'Delete an own care note', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(deleteNote, request.params.id).then(createOkResponse),
  });
}
