import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { Scope } from '@keenwell/domain/enums';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { getLocalDate } from '../../time-zones';

export interface Senior {
  id: string;
  displayName: string;
  timeZone: string;
  createdAt: Instant;
  /** In the senior's time zone, for every viewer. */
  today: IsoDate;
}

export interface VisibleSenior extends Senior {
  /** The scopes that the viewer has. */
  scopes: readonly Scope[];
}

/**
 * Throws `ForbiddenError` unless the user has `scope`; row-level security alone would return an empty list.
 * Only the senior and their formal caregivers have the scope `care`.
 */
export async function requireSenior(
  { db, now }: UserTransaction,
  seniorId: string,
  scope: Scope | 'care',
): Promise<VisibleSenior> {
  const { rows } = await sql<
    Omit<VisibleSenior, 'today'>
  >`select * from app.find_visible_senior(${seniorId}, ${scope})`.execute(db);
  const senior = requireRow(rows[0]);
  return { ...senior, today: getLocalDate(now, senior.timeZone) };
}
