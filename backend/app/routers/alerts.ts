import { CaseloadRow, HandlingInput } from '@keenwell/domain/api/caseload';
import { IdParams } from '@keenwell/domain/api/common';
import { type App, FORMAL_ONLY } from '../http/router';
import { acceptNewLevel, handleAlert, undoHandling } from '../services/tracking/alert-handling';

export default function registerAlertRoutes(app: App) {
  app.post('/alerts/:id/handle', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Mark an alert as handled',
      params: IdParams,
      body: HandlingInput.nullish(),
      response: { 200: CaseloadRow },
    },
    handler: (request) => request.callService(handleAlert, request.params.id, request.body ?? {}),
  });

  app.delete('/alerts/:id/handle', {
    config: FORMAL_ONLY,
    schema: { summary: 'Undo the handling of an alert', params: IdParams, response: { 200: CaseloadRow } },
    handler: (request) => request.callService(undoHandling, request.params.id),
  });

  app.post('/alerts/:id/accept-level', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Accept a lower step level as the usual',
      params: IdParams,
      response: { 200: CaseloadRow },
    },
    handler: (request) => request.callService(acceptNewLevel, request.params.id),
  });
}
