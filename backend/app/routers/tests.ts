import { IdParams, OkResponse } from '@keenwell/domain/api/common';
import {
  ReasonInput,
  TestList,
  TestRequestInput,
  TestSession,
  TestSessionDetail,
  TestSessionInput,
} from '@keenwell/domain/api/tests';
import { type App, createOkResponse, FORMAL_ONLY, SENIOR_ONLY } from '../http/router';
import { requestTest, restoreSession, setSessionAside } from '../services/tests/review';
import { getSessionDetail, listSessions, saveSession } from '../services/tests/sessions';

export default function registerTestRoutes(app: App) {
  app.get('/seniors/:id/tests', {
    schema: { summary: 'List test sessions', params: IdParams, response: { 200: TestList } },
    handler: (request) => request.callService(listSessions, request.params.id),
  });

  app.post('/seniors/:id/test-requests', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Make a test due now',
      params: IdParams,
      body: TestRequestInput,
      response: { 200: OkResponse },
    },
    handler: (request) =>
      request.callService(requestTest, request.params.id, request.body.testType).then(createOkResponse),
  });

  app.put('/test-sessions/:id', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Save and score a test session',
      params: IdParams,
      body: TestSessionInput,
      response: { 200: TestSession },
    },
    handler: (request) => request.callService(saveSession, request.params.id, request.body),
  });

  app.get('/test-sessions/:id', {
    schema: {
      summary: 'Get a session with its scored items',
      params: IdParams,
      response: { 200: TestSessionDetail },
    },
    handler: (request) => request.callService(getSessionDetail, request.params.id),
  });

  app.put('/test-sessions/:id/set-aside', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Exclude a session from badges and trends',
      params: IdParams,
      body: ReasonInput,
      response: { 200: TestSessionDetail },
    },
    handler: (request) => request.callService(setSessionAside, request.params.id, request.body.reason),
  });

  app.delete('/test-sessions/:id/set-aside', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Include a set-aside session again',
      params: IdParams,
      response: { 200: TestSessionDetail },
    },
    handler: (request) => request.callService(restoreSession, request.params.id),
  });
}
