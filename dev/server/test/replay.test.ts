import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiClient } from '@keenwell/backend/test/support/client';
import { startTestServer } from '@keenwell/backend/test/support/server';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../demo/accounts';
import { readFitbitDirectory } from '../replay/fitbit';
import { REPLAY_LOGIN, replayDays } from '../replay/replay';

const HEADER = 'Id,ActivityDate,TotalSteps,VeryActiveMinutes,FairlyActiveMinutes';

async function readActivityCsv(content) {
  const directory = await mkdtemp(join(tmpdir(), 'keenwell-fitbit-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'dailyActivity.csv'), content);
  return readFitbitDirectory(directory);
}

test.each([
  [['1,4/12/2016,224,0,0', '1,04/12/2016,13162,25,13']],
  [['1,04/12/2016,13162,25,13', '1,4/12/2016,224,0,0']],
])('a duplicated day keeps the larger count (%#)', async (rows) => {
  expect(await readActivityCsv([HEADER, ...rows].join('\n'))).toEqual([
    { personId: '1', date: '2016-04-12', steps: 13_162, activeMinutes: 38 },
  ]);
});

test('a file saved by a spreadsheet gives the same days', async () => {
  const content = `${HEADER}\n1,4/12/2016,9000,5,5\n`;
  expect(
    await readActivityCsv(`\ufeff${content.replaceAll(',', ';').replaceAll('\n', '\r\n')};;;;\r\n`),
  ).toEqual(await readActivityCsv(content));
});

test('an invalid value is reported with its file and column', async () => {
  await expect(readActivityCsv(`${HEADER}\n1,25/12/2016,9000,5,5`)).rejects.toThrow(
    'dailyActivity.csv: ActivityDate "25/12/2016"',
  );
});

test('a repeated replay gives one caseload that ends yesterday, with unworn days as gaps', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  const days = await readActivityCsv(
    `${HEADER}\n1,5/10/2016,9000,0,0\n1,5/11/2016,0,0,0\n1,5/12/2016,7000,0,0`,
  );
  await replayDays(server.url, days);
  await replayDays(server.url, days);
  const caregiver = new ApiClient(
    server,
    await server.anonymous.post('/auth/login', { email: REPLAY_LOGIN, password: DEMO_PASSWORD }),
  );
  expect((await caregiver.get('/seniors')).items).toMatchObject([
    { weekSteps: [null, null, null, null, 9000, null, 7000] },
  ]);
});
