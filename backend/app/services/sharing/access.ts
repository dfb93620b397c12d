import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { Scope } from '@keenwell/domain/vocabulary';
import { sql } from 'kysely';
import type { Call } from '../../context';
import { forbidden } from '../../refusals';
import { dateAt } from '../../zones';

export interface Senior {
  id: string;
  displayName: string;
  timeZone: string;
  createdAt: Instant;
  /** In the senior's own zone, whoever is looking. */
  today: IsoDate;
}

/**
 * Row security would give an empty list where the caller has no access. This gives the 403.
 * The scope `care` is the senior's and their formal caregivers' alone.
 */
export async function requireSenior(
  { db, now }: Call,
  seniorId: string,
  scope: Scope | 'care',
): Promise<Senior> {
  const { rows } = await sql<
    Omit<Senior, 'today'>
  >`select * from app.visible_senior(${seniorId}, ${scope})`.execute(db);
  if (!rows[0]) throw forbidden();
  return { ...rows[0], today: dateAt(now, rows[0].timeZone) };
}
