import { getDaysBefore, listDates } from '@keenwell/domain/calendar';
import { INITIAL_LEVELS } from '@keenwell/domain/games/levels';
import { prepareDraft } from '@keenwell/domain/reports/draft';
import { randomUUID } from 'expo-crypto';
import { getNow, getToday } from '../../services/clock';

/** Returns response bodies by path, about one senior with the id `senior`. */
export function buildApiResponses(role) {
  const [today, now] = [getToday(), getNow()];
  const senior = { id: 'senior', displayName: 'Edith Clarke' };
  const period = getDaysBefore(today, 30);
  const days = [...listDates(period), today].map((date) => ({
    date,
    steps: 2000,
    activeMinutes: null,
    sleepMinutes: 420,
    restingHr: null,
    syncedAt: now,
  }));
  const outcomes = { report: null, items: [] };
  const history = {
    today,
    signedUpOn: today,
    days,
    rounds: [],
    taps: [],
    pauses: [],
    sessions: [],
    goals: [],
    alerts: [],
  };
  const draft = prepareDraft({ senior, period, history, outcomes }, randomUUID);
  const report = {
    ...draft,
    id: 'report',
    status: 'sent',
    authorName: 'Nora Quinn',
    updatedAt: now,
    summaryBlocks: [{ marker: null, depth: 0, spans: [{ text: 'A steady month.' }] }],
  };
  const badge = {
    id: 'alert',
    kind: 'low_steps',
    severity: 'concern',
    startedOn: today,
    figures: { weekMean: 2000, usual: 6000, daysRecorded: 7 },
  };
  const row = {
    ...senior,
    today,
    birthYear: 1945,
    lastDataAt: now,
    dataState: 'tracked',
    weekSteps: Array(7).fill(2000),
    usualSteps: 6000,
    badges: [badge],
    reportDueOn: today,
    triage: { group: 'concern', since: today },
    version: 1,
  };
  const session = {
    id: 'session',
    testType: 'recall',
    status: 'completed',
    score: 9,
    uncappedScore: 9,
    maxScore: 10,
    band: 'normal',
    date: today,
    finishedAt: now,
  };
  const post = {
    id: 'post',
    kind: 'guideline',
    title: 'Rest matters',
    body: 'Take a break.',
    authorName: 'Maya',
    createdAt: now,
    commentCount: 0,
    media: [{ id: 'photo', kind: 'image', url: '/media/photo' }],
  };
  return {
    '/me': {
      id: role,
      role,
      displayName: 'Edith Clarke',
      emailConfirmed: true,
      inviteCode: 'ACDEFGHJ',
      timeZone: process.env.TZ,
    },
    '/seniors': { items: [row] },
    '/seniors/senior': { ...row, phone: '+44 (0)20 7946 0000', pauses: [], reportDates: [] },
    '/seniors/senior/activity': { items: days, today },
    '/seniors/senior/goals': {
      items: [
        {
          id: 'goal',
          type: 'steps',
          customLabel: null,
          target: 4000,
          period: 'daily',
          status: 'active',
          endDate: null,
          progress: 50,
        },
      ],
      currentWeek: history,
    },
    '/seniors/senior/tests': { items: [session], requests: [], today },
    '/seniors/senior/games': { items: [], levels: INITIAL_LEVELS },
    '/seniors/senior/report-outcomes': outcomes,
    '/seniors/senior/report-draft': draft,
    '/reports': { items: role === 'senior' ? [report] : [], unreadCount: 1 },
    '/reports/report': report,
    '/grants': {
      items: [{ id: 'grant', seniorId: 'senior', displayName: 'Edith Clarke', scopes: ['tests'] }],
    },
    '/posts': { items: [post] },
    '/posts/post': post,
  };
}
