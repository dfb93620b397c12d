import type { ReportFigures } from '@keenwell/domain/api/reports';
import {
  addDays,
  type DateRange,
  getEarlier,
  getPreviousRange,
  getWeekRange,
  type IsoDate,
} from '@keenwell/domain/calendar';
import { calculateFigures } from '@keenwell/domain/reports/figures';
import { DAYS_WITHOUT_GAMES } from '@keenwell/domain/reports/flag-suggestions';
import type { SeniorHistory } from '@keenwell/domain/reports/history';
import type { UserTransaction } from '../../context';
import { getLocalDate } from '../../time-zones';
import { loadGoalRecords } from '../goals/records';
import type { Senior } from '../sharing/access';

/** Returns the earliest date that the figures and flag suggestions of `period` read. */
export function getHistoryStart(period: DateRange): IsoDate {
  return getEarlier(getPreviousRange(period).from, addDays(period.from, -DAYS_WITHOUT_GAMES));
}

/** Loads the senior's records from the Monday on or before `from` until today. */
export async function loadHistory(
  tx: UserTransaction,
  senior: Senior,
  from: IsoDate,
): Promise<SeniorHistory> {
  const { db } = tx;
  const [records, sessions, goals, alerts] = await Promise.all([
    loadGoalRecords(tx, senior, { from: getWeekRange(from).from, to: senior.today }),
    db
      .selectFrom('testSessions')
      .selectAll()
      .where('seniorId', '=', senior.id)
      .where('status', '=', 'completed')
      .execute(),
    db.selectFrom('goals').selectAll().where('seniorId', '=', senior.id).orderBy('createdAt').execute(),
    db
      .selectFrom('alerts')
      .select(['kind', 'testType', 'reachedConcern', 'figures', 'startedOn', 'resolvedOn'])
      .where('seniorId', '=', senior.id)
      .where((eb) => eb('resolvedOn', 'is', null).or('resolvedOn', '>=', from))
      .orderBy('startedOn')
      .execute(),
  ]);
  return {
    ...records,
    signedUpOn: getLocalDate(senior.createdAt, senior.timeZone),
    sessions,
    goals,
    alerts: alerts.map(({ reachedConcern, ...alert }) => ({
      ...alert,
      severity: reachedConcern ? 'concern' : 'watch',
    })),
  };
}

export async function loadFigures(
  tx: UserTransaction,
  senior: Senior,
  report: { periodStart: IsoDate; periodEnd: IsoDate },
): Promise<ReportFigures> {
  const period = { from: report.periodStart, to: report.periodEnd };
  return calculateFigures(await loadHistory(tx, senior, getHistoryStart(period)), period);
}
