import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@keenwell/domain/calendar';
import { createSeededRandom, pickInteger } from '@keenwell/domain/random';
import { expect, test } from 'vitest';
import { readSettings } from '../../app/settings';
import { createContext } from '../../app/startup';
import { saveListing } from '../support/community-fixtures';
import { buildReport, createAssignedSenior, repeatValue, uploadDays, uploadSteps } from '../support/fixtures';
import { createDeployment, startProductionServer } from '../support/process';
import { expectStatusIsCurrent } from '../support/status';
import { waitUntil } from '../support/wait';

const KILL_COUNT = 20;

/** Retries `write` while the server is unreachable. An error response fails the test. */
function retryUntilAcknowledged(write) {
  return waitUntil(
    'an acknowledgement',
    () =>
      write().catch((error) => {
        if (/returned \d{3}/.test(error.message)) throw error;
      }),
    60_000,
  );
}

async function sendMessage(user, message) {
  const { webSocket, sendFrame, waitForClose } = await user.openSocket();
  webSocket.on('error', () => undefined);
  const echo = new Promise((resolve) =>
    webSocket.on(
      'message',
      (frame) => frame.includes('message:new') && frame.includes(message.id) && resolve(true),
    ),
  );
  sendFrame('message:send', message);
  const isEchoed = await Promise.race([echo, waitForClose().then(() => false)]);
  webSocket.close();
  return isEchoed;
}

test(
  `after ${KILL_COUNT} kills amid writes, every acknowledged write is stored once`,
  { timeout: 300_000 },
  async () => {
    const settings = await createDeployment();
    const firstServer = await startProductionServer(settings);
    const { senior, formal } = await createAssignedSenior(firstServer);
    const [owner, contact] = [
      await firstServer.createUser('informal'),
      await firstServer.createUser('informal'),
    ];
    const { threadId } = await contact.post(`/listings/${(await saveListing(owner)).id}/contact`);
    await uploadSteps(senior, repeatValue(6000, 37));
    const random = createSeededRandom(11);
    const acknowledged = { stepsByDate: {}, reportIds: [], messageIds: [] };
    let isKilling = true;

    const writers = [
      async () => {
        const day = {
          date: addDays(senior.today, -pickInteger(random, 1, 7)),
          steps: pickInteger(random, 0, 7000),
        };
        await retryUntilAcknowledged(() => uploadDays(senior, [day]));
        acknowledged.stepsByDate[day.date] = day.steps;
      },
      async () => {
        const [id, report] = [randomUUID(), buildReport(senior)];
        await retryUntilAcknowledged(() =>
          formal.put(`/reports/${id}`, report).then(() => formal.post(`/reports/${id}/send`)),
        );
        acknowledged.reportIds.push(id);
      },
      async () => {
        const message = { id: randomUUID(), threadId, body: 'Hello' };
        await retryUntilAcknowledged(() => sendMessage(contact, message));
        acknowledged.messageIds.push(message.id);
      },
    ].map(async (write) => {
      while (isKilling) await write();
    });

    let server = firstServer;
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      await sleep(pickInteger(random, 100, 400));
      server.child.kill('SIGKILL');
      server = await startProductionServer(settings);
      firstServer.url = server.url;
    }
    isKilling = false;
    await Promise.all(writers);

    const context = createContext(readSettings(settings));
    const listIds = async (query) =>
      (await context.database.systemPool.query(query)).rows.map(({ id }) => id);
    const { items: days } = await senior.get(`/seniors/${senior.id}/activity`);
    expect(Math.min(acknowledged.reportIds.length, acknowledged.messageIds.length)).toBeGreaterThan(0);
    expect(Object.fromEntries(days.map(({ date, steps }) => [date, steps]))).toMatchObject(
      acknowledged.stepsByDate,
    );
    expect(
      await listIds(
        `select payload ->> 'reportId' as id from events where kind = 'report_sent' order by occurred_at`,
      ),
    ).toEqual(acknowledged.reportIds);
    expect(await listIds('select id from messages order by sequence')).toEqual(acknowledged.messageIds);
    await expectStatusIsCurrent(context, senior.id);
    await context.database.close();
  },
);
