import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createAssignedSenior,
  DECLINING_STEPS,
  repeatValue,
  sendReport,
  uploadSteps,
} from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

async function addRecommendationAsGoal(index) {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, repeatValue(2500, 30));
  const path = `/recommendations/${(await sendReport(formal, senior)).recommendations[index].id}/goal`;
  const goal = await senior.post(path);
  const setStatus = (status) => senior.put(`/goals/${goal.id}`, { ...goal, status });
  return { senior, goal, path, setStatus, getDraft: () => formal.get(`/seniors/${senior.id}/report-draft`) };
}

test('the proposed draft can be saved and sent unchanged', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, DECLINING_STEPS);
  const draft = await formal.get(`/seniors/${senior.id}/report-draft`);
  expect(await sendReport(formal, senior, draft)).toMatchObject({
    summary: draft.summary,
    riskFlags: ['activity_decline'],
    recommendations: [
      { title: 'Back on your feet', frequency: '2,200 steps a day' },
      { title: 'Ring or visit someone' },
    ],
  });
});

test('"Add as goal" creates one suggested goal, however often it is called', async () => {
  const { senior, goal, path } = await addRecommendationAsGoal(0);
  await Promise.all([senior.post(path), senior.post(path)]);
  expect((await senior.get(`/seniors/${senior.id}/goals`)).items).toMatchObject([
    { id: goal.id, status: 'suggested', target: 3000 },
  ]);
});

test('the next draft says how often an accepted recommendation was met', async () => {
  const { senior, setStatus, getDraft } = await addRecommendationAsGoal(0);
  await setStatus('active');
  server.advanceClock({ days: 4 });
  await uploadSteps(senior, [3500, 2000, null, 3500]);
  const { outcomes, summary } = await getDraft();
  expect(outcomes.items).toMatchObject([
    { state: 'active', adherence: { metCount: 2, periodCount: 3 }, meanBefore: 2500, meanSince: 3000 },
    { state: 'not_added' },
  ]);
  expect(summary).toContain('on 2 of 3 days');
});

test('a recommendation without a goal is reported as a count', async () => {
  const { senior, goal, setStatus, getDraft } = await addRecommendationAsGoal(1);
  await setStatus('active');
  await senior.put(`/goal-taps/${randomUUID()}`, { goalId: goal.id, date: senior.today });
  expect(goal).toMatchObject({
    type: 'custom',
    customLabel: 'Water the garden',
    target: 1,
    period: 'weekly',
  });
  expect((await getDraft()).outcomes.items[1]).toMatchObject({ tapCount: 1, adherence: null });
});

test.each(['declined', 'active'])(
  'a recommendation whose goal is %s is not suggested again',
  async (status) => {
    const { senior, setStatus, getDraft } = await addRecommendationAsGoal(0);
    const listTitles = async () => (await getDraft()).recommendations.map(({ title }) => title);
    server.advanceClock({ days: 20 });
    await uploadSteps(senior, repeatValue(2500, 20));
    expect(await listTitles()).toContain('A daily walk');
    await setStatus(status);
    expect(await listTitles()).not.toContain('A daily walk');
  },
);
