import { randomUUID } from 'node:crypto';
import type { Context } from '@keenwell/backend/app/context';
import { saveGoal } from '@keenwell/backend/app/services/goals/editing';
import { saveGoalTap } from '@keenwell/backend/app/services/goals/taps';
import { markReportRead, sendReport } from '@keenwell/backend/app/services/reports/delivery';
import { saveDraft } from '@keenwell/backend/app/services/reports/drafts';
import { proposeDraft } from '@keenwell/backend/app/services/reports/proposal';
import { addRecommendationAsGoal } from '@keenwell/backend/app/services/reports/recommendations';
import { saveAssignment } from '@keenwell/backend/app/services/sharing/links';
import { getLocalDate } from '@keenwell/backend/app/time-zones';
import { ReportInput } from '@keenwell/domain/api/reports';
import { TEST_TYPES, type TestType } from '@keenwell/domain/enums';
import { createSeededRandom, pickInteger, type Random } from '@keenwell/domain/random';
import { getNextForm } from '@keenwell/domain/tests/forms';
import { callService, createDemoUser, DEMO_TIME_ZONE, type DemoUser, rewindClock } from './accounts';
import { applyCaregiverActions } from './caregiver-actions';
import { uploadSimulatedDays } from './readings';
import { playRound, takeTest } from './results';
import type { DemoSenior } from './seniors';

const TEST_INTERVAL_DAYS = 28;
const REPORT_INTERVAL_DAYS = 30;
/** Older days are uploaded every second day, to keep seeding quick. */
const DAILY_UPLOAD_DAYS = 12;
const USUAL_MISTAKES = { healthy: 1, undiagnosed: 2, diagnosed: 3 };

/** Creates the senior, and replays their history day by day through the real services. */
export async function createSeniorWithHistory(
  presentContext: Context,
  senior: DemoSenior,
  nurse: DemoUser,
): Promise<DemoUser> {
  const { index, displayName, birthYear, diagnosisStage, accountAgeDays, scenario } = senior;
  const random = createSeededRandom(index);
  const getContext = (daysAgo: number) => rewindClock(presentContext, daysAgo + (index + 1) / 200);
  const phone = `+44 20 7946 0${100 + index}`;
  const user = await createDemoUser(getContext(accountAgeDays), 'senior', senior.email, {
    displayName,
    birthYear,
    diagnosisStage,
    phone,
  });
  await callService(getContext(accountAgeDays), user, saveAssignment, randomUUID(), nurse.inviteCode);

  const lastReportDaysAgo = 33 - ((index * 7) % 32);
  const lastTestDaysAgo = index === 0 ? TEST_INTERVAL_DAYS : index + 1;
  const presentDate = getLocalDate(presentContext.getNow(), DEMO_TIME_ZONE);
  const customGoalIds: string[] = [];
  let lastUploadDate = getLocalDate(getContext(accountAgeDays).getNow(), DEMO_TIME_ZONE);
  let form: string | undefined;

  for (let daysAgo = accountAgeDays; daysAgo >= 0; daysAgo--) {
    const context = getContext(daysAgo);
    const date = getLocalDate(context.getNow(), DEMO_TIME_ZONE);
    const isOnSchedule = (lastDaysAgo: number, intervalDays: number) =>
      daysAgo >= lastDaysAgo && (daysAgo - lastDaysAgo) % intervalDays === 0;

    if (daysAgo <= DAILY_UPLOAD_DAYS || (accountAgeDays - daysAgo) % 2 === 0) {
      await uploadSimulatedDays(context, user, senior, { from: lastUploadDate, presentDate });
      lastUploadDate = date;
    }
    if (isOnSchedule(lastTestDaysAgo, TEST_INTERVAL_DAYS)) {
      form = getNextForm(form);
      const sessionsAgo = (daysAgo - lastTestDaysAgo) / TEST_INTERVAL_DAYS;
      for (const testType of TEST_TYPES)
        await callService(
          context,
          user,
          takeTest,
          testType,
          form,
          countMistakes(senior, testType, sessionsAgo, random),
        );
    }
    const isActive = daysAgo < 70 && scenario !== 'no_wearable' && (scenario !== 'hospital' || daysAgo > 5);
    if (isActive && index % 7 !== 4 && random() < 0.4) await callService(context, user, playRound, random);
    for (const goalId of customGoalIds) {
      if (isActive && random() < 0.4)
        await callService(context, user, saveGoalTap, randomUUID(), { goalId, date, undone: false });
    }
    if (
      isOnSchedule(lastReportDaysAgo, REPORT_INTERVAL_DAYS) &&
      daysAgo < Math.min(65, accountAgeDays - 20)
    ) {
      const isRead = daysAgo > lastReportDaysAgo || index % 6 !== 3;
      customGoalIds.push(...(await exchangeReport(context, nurse, user, isRead)));
    }
    await applyCaregiverActions(context, nurse, { seniorId: user.id, scenario, daysAgo, date });
  }
  return user;
}

function countMistakes(
  { scenario, diagnosisStage }: DemoSenior,
  testType: TestType,
  sessionsAgo: number,
  random: Random,
): number {
  const lowSessionCounts: Partial<Record<DemoSenior['scenario'], number>> = {
    two_low_tests: 2,
    one_low_test: 1,
    follow_up: 1,
  };
  if (testType === 'recall' && sessionsAgo < (lowSessionCounts[scenario] ?? 0))
    return pickInteger(random, 5, 6);
  return USUAL_MISTAKES[diagnosisStage] - pickInteger(random, 0, 1);
}

/** Sends the proposed report. If `isRead`, the senior accepts its first activity. Returns the ids of new custom goals. */
async function exchangeReport(
  context: Context,
  nurse: DemoUser,
  senior: DemoUser,
  isRead: boolean,
): Promise<string[]> {
  const proposal = ReportInput.parse(await callService(context, nurse, proposeDraft, senior.id, {}));
  const { id } = await callService(context, nurse, saveDraft, randomUUID(), proposal);
  const [recommendation] = (await callService(context, nurse, sendReport, id)).recommendations;
  if (!isRead || !recommendation) return [];
  await callService(context, senior, markReportRead, id);
  const goal = await callService(context, senior, addRecommendationAsGoal, recommendation.id);
  await callService(context, senior, saveGoal, goal.id, { ...goal, status: 'active' });
  return goal.type === 'custom' && !goal.endDate ? [goal.id] : [];
}
