import { ActivityList, ActivityQuery, ActivityUpload, UploadResult } from '@keenwell/domain/api/activity';
import { IdParams } from '@keenwell/domain/api/common';
import { type App, createUnvalidatedSerializer, SENIOR_ONLY } from '../http/router';
import { listActivity } from '../services/activity/days';
import { uploadActivity } from '../services/activity/upload';

export default function registerActivityRoutes(app: App) {
  app.put('/activity', {
    config: SENIOR_ONLY,
    schema: { summary: 'Upload daily readings', body: ActivityUpload, response: { 200: UploadResult } },
    handler: (request) => request.callService(uploadActivity, request.body.days),
  });

  app.get('/seniors/:id/activity', {
    serializerCompiler: createUnvalidatedSerializer,
    schema: {
      summary: 'List daily readings',
      params: IdParams,
      querystring: ActivityQuery,
      response: { 200: ActivityList },
    },
    handler: (request) => request.callService(listActivity, request.params.id, request.query),
  });
}
