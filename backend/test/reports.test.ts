import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import {
  addColleague,
  buildReport,
  createAssignedSenior,
  getCaseloadRow,
  repeatValue,
  saveDraft,
  sendReport,
  uploadSteps,
} from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

describe('a draft', () => {
  test('is visible only to its author', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const colleague = await addColleague(senior);
    const { id } = await saveDraft(formal, senior);
    expect((await senior.request('GET', `/reports/${id}`)).status).toBe(403);
    expect((await colleague.request('GET', `/reports/${id}`)).status).toBe(403);
  });

  test.each([
    [{ periodEnd: '2027-01-01' }, 'periodEnd'],
    [{ riskFlags: ['unknown'] }, 'riskFlags.0'],
    [{ summary: 'a'.repeat(20_001) }, 'summary'],
    [
      {
        recommendations: [
          {
            id: randomUUID(),
            title: 'Walk',
            frequency: 'Daily',
            goal: { type: 'steps', target: 0, period: 'daily' },
          },
        ],
      },
      'recommendations.0.goal.target',
    ],
  ])('rejects invalid input and names the field (%#)', async (overrides, field) => {
    const { senior, formal } = await createAssignedSenior(server);
    expect(
      await formal.request('PUT', `/reports/${randomUUID()}`, buildReport(senior, overrides)),
    ).toMatchObject({ status: 400, body: { field } });
  });

  test.each(['', '<p><br></p>', '<p>&nbsp;</p>', '<script>alert(1)</script>'])(
    'cannot be sent with the summary %j',
    async (summary) => {
      const { senior, formal } = await createAssignedSenior(server);
      await expect(sendReport(formal, senior, { summary })).rejects.toThrow('"field":"summary"');
    },
  );
});

describe('sending', () => {
  test('notifies the senior by socket, push and mail', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    await senior.confirmEmail();
    const socket = await senior.openSocket();
    const { id } = await sendReport(formal, senior);
    expect(await socket.waitForFrame('report:new')).toEqual({ id });
    expect(await socket.waitForFrame('notice')).toMatchObject({ reportId: id });
    expect((await server.waitForMail(senior.email, 1)).text).toContain(`/app/reports/${id}`);
  });

  test('sends no push or mail when they are switched off', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    await senior.confirmEmail();
    await senior.patch('/me/notifications', { reportMail: false, reportNotice: false });
    using notifySpy = vi.spyOn(server.context.gateways.push, 'notify');
    await sendReport(formal, senior);
    await server.waitForJobs();
    expect(notifySpy).not.toHaveBeenCalled();
    expect(server.listMails(senior.email)).toHaveLength(1);
  });

  test('twice in parallel sends one report', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const { id } = await saveDraft(formal, senior);
    await Promise.all([formal.post(`/reports/${id}/send`), formal.post(`/reports/${id}/send`)]);
    const { items } = await formal.get(`/seniors/${senior.id}/timeline`);
    expect(items.filter(({ payload }) => payload.kind === 'report_sent')).toHaveLength(1);
  });

  test('succeeds while SMTP and the push gateway fail, and the mail follows when SMTP returns', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    await senior.confirmEmail();
    await server.mailCatcher.stop();
    using notifySpy = vi
      .spyOn(server.context.gateways.push, 'notify')
      .mockRejectedValue(new Error('push failed'));
    await sendReport(formal, senior);
    await server.waitForJobs();
    expect(notifySpy).toHaveBeenCalled();
    expect((await senior.get('/reports')).unreadCount).toBe(1);
    await server.mailCatcher.start();
    expect((await server.waitForMail(senior.email, 1)).subject).toBe('You have a new report in Keenwell');
  });

  test("moves only the author's due date", async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const colleague = await addColleague(senior);
    server.advanceClock({ days: 10 });
    await sendReport(formal, senior);
    expect((await getCaseloadRow(formal, senior)).reportDueOn).toBe('2027-04-19');
    expect((await getCaseloadRow(colleague, senior)).reportDueOn).toBe('2027-04-09');
  });
});

describe('a sent report', () => {
  test('is not changed by a late upload', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    await uploadSteps(senior, repeatValue(4000, 10));
    const report = await sendReport(formal, senior);
    await uploadSteps(senior, repeatValue(9000, 30));
    expect(report.figures.metrics.steps.current.mean).toBe(4000);
    expect(await senior.get(`/reports/${report.id}`)).toEqual(report);
  });

  test('accepts a replay of its content and rejects an edit', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const content = buildReport(senior);
    const { id } = await sendReport(formal, senior, content);
    expect((await formal.put(`/reports/${id}`, content)).status).toBe('sent');
    expect((await formal.request('PUT', `/reports/${id}`, { ...content, summary: 'Changed' })).status).toBe(
      409,
    );
  });

  test('is immutable in SQL', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    await sendReport(formal, senior);
    await expect(server.queryAs(formal, `update reports set summary = 'Changed'`)).rejects.toThrow(
      'immutable',
    );
  });

  test('is marked read by the read route, not by fetching it', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const { id } = await sendReport(formal, senior);
    expect((await senior.get(`/reports/${id}`)).status).toBe('sent');
    await senior.post(`/reports/${id}/read`);
    expect(await senior.get('/reports')).toMatchObject({ unreadCount: 0, items: [{ status: 'read' }] });
  });

  test('is overdue after a week unread', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const { id } = await sendReport(formal, senior);
    expect((await formal.get('/reports?filter=overdue')).items).toEqual([]);
    server.advanceClock({ days: 7 });
    expect((await formal.get('/reports?filter=overdue')).items).toMatchObject([{ id }]);
  });
});

describe('a withdrawn report', () => {
  async function createWithdrawnReport() {
    const { senior, formal } = await createAssignedSenior(server);
    const report = await sendReport(formal, senior);
    await formal.post(`/reports/${report.id}/withdraw`, { reason: 'Meant for someone else' });
    return { senior, report };
  }

  test('shows the senior its reason and none of its content', async () => {
    const { senior, report } = await createWithdrawnReport();
    expect(await senior.get(`/reports/${report.id}`)).toMatchObject({
      withdrawalReason: 'Meant for someone else',
      summary: '',
      recommendations: [],
      figures: null,
    });
  });

  test('does not count as unread', async () => {
    const { senior } = await createWithdrawnReport();
    expect((await senior.get('/reports')).unreadCount).toBe(0);
  });

  test('cannot be added to goals', async () => {
    const { senior, report } = await createWithdrawnReport();
    expect(
      (await senior.request('POST', `/recommendations/${report.recommendations[0].id}/goal`)).status,
    ).toBe(409);
  });
});
