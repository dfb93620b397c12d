import { Done } from '@keenwell/domain/api/common';
import { type App, done, forAnyone } from '../http/router';
import { pingDatabase } from '../services/health';

export default function health(app: App) {
  app.get(
    '/health',
    { config: forAnyone, schema: { summary: 'Answers while the database does', response: { 200: Done } } },
    () => pingDatabase(app.context).then(done),
  );
}
