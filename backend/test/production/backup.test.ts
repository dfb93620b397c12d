import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import { getDatabaseName, runAdminStatement } from '@keenwell/dev-server/databases';
import { afterAll, expect, test } from 'vitest';
import { runAsUser } from '../../app/context';
import { readSettings } from '../../app/settings';
import { createContext } from '../../app/startup';
import { getMediaFixturePath, savePost, uploadMedia } from '../support/community-fixtures';
import {
  createAssignedSenior,
  DECLINING_STEPS,
  listBadgeNames,
  repeatValue,
  sendReport,
  uploadSteps,
} from '../support/fixtures';
import { createDeployment, startProductionServer } from '../support/process';

const OWNER = `keenwell_test_${randomUUID().slice(0, 8)}`;
const OWNER_PASSWORD = randomUUID();
await runAdminStatement(`create role ${OWNER} login password '${OWNER_PASSWORD}'`);
afterAll(() => runAdminStatement(`drop role ${OWNER}`));

async function createDeploymentWithPlainOwner() {
  const settings = await createDeployment();
  await runAdminStatement(`alter database ${getDatabaseName(settings.DATABASE_URL)} owner to ${OWNER}`);
  return {
    ...settings,
    DATABASE_URL: Object.assign(new URL(settings.DATABASE_URL), { username: OWNER, password: OWNER_PASSWORD })
      .href,
  };
}

test('as a plain database owner, a dump and the media directory restore to a working deployment', async () => {
  const [original, restored] = [
    await createDeploymentWithPlainOwner(),
    await createDeploymentWithPlainOwner(),
  ];
  const server = await startProductionServer(original);
  const { senior, formal } = await createAssignedSenior(server);
  const unrelatedFormal = await server.createUser('formal');
  const video = await readFile(getMediaFixturePath('plain.webm'));
  const { mediaUrls } = await savePost(formal, { mediaUrls: [(await uploadMedia(formal, video)).url] });
  await uploadSteps(senior, repeatValue(6000, 37));

  const dump = execFileSync('pg_dump', ['--format=custom', original.DATABASE_URL]);
  execFileSync('pg_restore', ['--exit-on-error', '--dbname', restored.DATABASE_URL], { input: dump });
  await cp(original.MEDIA_DIR, restored.MEDIA_DIR, { recursive: true });
  server.child.kill();
  server.url = (await startProductionServer(restored)).url;

  await uploadSteps(senior, DECLINING_STEPS.slice(-7));
  expect(await listBadgeNames(formal, senior)).toEqual(['low_steps:concern']);
  await sendReport(formal, senior);
  expect((await senior.get('/reports')).unreadCount).toBe(1);
  expect(await server.anonymous.get(mediaUrls[0].replace(original.PUBLIC_URL, ''))).toEqual(video);

  const context = createContext(readSettings(restored));
  const countVisibleDays = (user) =>
    runAsUser(
      context,
      user,
      async ({ db }) => (await db.selectFrom('dailyActivity').select('date').execute()).length,
    );
  expect([await countVisibleDays(formal), await countVisibleDays(unrelatedFormal)]).toEqual([37, 0]);
  await context.database.close();
});
