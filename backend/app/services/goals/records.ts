import type { DateRange } from '@keenwell/domain/calendar';
import type { UserTransaction } from '../../context';
import { loadReadings } from '../activity/days';
import type { Senior } from '../sharing/access';
import { listPauses } from '../tracking/pauses';

/** Loads the input of goal progress and adherence. Row-level security omits the scopes that the user lacks. */
export async function loadGoalRecords(tx: UserTransaction, senior: Senior, range: DateRange) {
  const [days, rounds, taps, pauses] = await Promise.all([
    loadReadings(tx, senior.id, range),
    tx.db
      .selectFrom('gameRounds')
      .select(['id', 'date', 'game', 'level'])
      .where('seniorId', '=', senior.id)
      .where('date', '>=', range.from)
      .where('date', '<=', range.to)
      .orderBy('playedAt')
      .execute(),
    tx.db
      .selectFrom('goalTaps')
      .select(['id', 'goalId', 'date'])
      .where('seniorId', '=', senior.id)
      .where('date', '>=', range.from)
      .where('date', '<=', range.to)
      .where('undone', 'is', false)
      .orderBy('date')
      .execute(),
    listPauses(tx, senior.id),
  ]);
  return { days, rounds, taps, pauses, today: senior.today };
}
