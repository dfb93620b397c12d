import type { Goal, GoalList } from '@keenwell/domain/api/goals';
import {
  addDays,
  type DateRange,
  getWeekRange,
  isDateInRange,
  type IsoDate,
} from '@keenwell/domain/calendar';
import { type Scope, SCOPES } from '@keenwell/domain/enums';
import { type AdherenceInput, calculateAdherence } from '@keenwell/domain/goals/adherence';
import { getGoalStatus, type StoredGoal } from '@keenwell/domain/goals/lifecycle';
import { calculateProgress, GOAL_PROGRESS_SCOPES } from '@keenwell/domain/goals/progress';
import type { UserTransaction } from '../../context';
import { requireSenior, type Senior } from '../sharing/access';
import { loadGoalRecords } from './records';

const ADHERENCE_DAYS = 30;

function getAdherenceRange(today: IsoDate): DateRange {
  return { from: addDays(today, -ADHERENCE_DAYS), to: today };
}

function loadRecentRecords(tx: UserTransaction, senior: Senior) {
  return loadGoalRecords(tx, senior, {
    from: getWeekRange(getAdherenceRange(senior.today).from).from,
    to: senior.today,
  });
}

export async function listGoals(tx: UserTransaction, seniorId: string): Promise<GoalList> {
  const senior = await requireSenior(tx, seniorId, 'goals');
  const [goals, records] = await Promise.all([
    tx.db
      .selectFrom('goals')
      .selectAll()
      .where('seniorId', '=', seniorId)
      .where('status', '<>', 'archived')
      .orderBy('createdAt')
      .execute(),
    loadRecentRecords(tx, senior),
  ]);
  const items = goals.map((goal) => buildGoal(goal, records, senior.scopes));
  // Adherence excludes paused days, which informal caregivers cannot read.
  if (tx.user.role === 'informal') return { items: items.map((goal) => ({ ...goal, adherence: null })) };
  if (tx.user.role === 'formal') return { items };

  const week = getWeekRange(senior.today);
  const isInWeek = ({ date }: { date: IsoDate }) => isDateInRange(date, week);
  return {
    items,
    currentWeek: {
      days: records.days.filter(isInWeek),
      rounds: records.rounds.filter(isInWeek),
      taps: records.taps.filter(isInWeek),
    },
  };
}

/** For the senior and their formal caregivers, who have every scope. */
export async function addProgress(tx: UserTransaction, senior: Senior, goal: StoredGoal): Promise<Goal> {
  return buildGoal(goal, await loadRecentRecords(tx, senior), SCOPES);
}

function buildGoal(goal: StoredGoal, records: AdherenceInput, scopes: readonly Scope[]): Goal {
  const { today } = records;
  const status = getGoalStatus(goal, today);
  if (!scopes.includes(GOAL_PROGRESS_SCOPES[goal.type]))
    return { ...goal, status, progress: null, amount: null, adherence: null };
  const adherence = goal.isCountOnly ? null : calculateAdherence(goal, records, getAdherenceRange(today));
  return { ...goal, status, ...calculateProgress(goal, records, today), adherence };
}
