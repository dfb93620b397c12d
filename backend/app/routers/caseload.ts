import { CaseloadRow, Pause, PauseInput, SeniorOverview, WearableUse } from '@keenwell/domain/api/caseload';
import { createListSchema, IdParams, OkResponse } from '@keenwell/domain/api/common';
import { type App, createOkResponse, createUnvalidatedSerializer, FORMAL_ONLY } from '../http/router';
import { setWearableUse } from '../services/tracking/alert-handling';
import { findCaseloadRow, getSeniorOverview, listCaseload } from '../services/tracking/caseload';
import { endPause, savePause } from '../services/tracking/pauses';

export default function registerCaseloadRoutes(app: App) {
  app.sockets.registerLoader('status:changed', findCaseloadRow);

  app.get('/seniors', {
    config: FORMAL_ONLY,
    serializerCompiler: createUnvalidatedSerializer,
    schema: {
      summary: 'List the caseload in triage order',
      response: { 200: createListSchema(CaseloadRow) },
    },
    handler: (request) => request.callService(listCaseload),
  });

  app.get('/seniors/:id', {
    config: FORMAL_ONLY,
    schema: { summary: 'Get one assigned senior', params: IdParams, response: { 200: SeniorOverview } },
    handler: (request) => request.callService(getSeniorOverview, request.params.id),
  });

  app.put('/seniors/:id/wearable-use', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Note whether a senior uses a wearable',
      params: IdParams,
      body: WearableUse,
      response: { 200: CaseloadRow },
    },
    handler: (request) => request.callService(setWearableUse, request.params.id, request.body.usesWearable),
  });

  app.put('/pauses/:id', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Pause the activity alerts of a senior',
      params: IdParams,
      body: PauseInput,
      response: { 200: Pause },
    },
    handler: (request) => request.callService(savePause, request.params.id, request.body),
  });

  app.delete('/pauses/:id', {
    config: FORMAL_ONLY,
    schema: { summary: 'End a pause', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(endPause, request.params.id).then(createOkResponse),
  });
}
