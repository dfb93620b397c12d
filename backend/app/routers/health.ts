import { OkResponse } from '@keenwell/domain/api/common';
import { type App, createOkResponse, PUBLIC } from '../http/router';
import { pingDatabase } from '../services/health';

export default function registerHealthRoutes(app: App) {
  app.get('/health', {
    config: PUBLIC,
    schema: { summary: 'Check that the database responds', response: { 200: OkResponse } },
    handler: () => pingDatabase(app.context).then(createOkResponse),
  });
}
