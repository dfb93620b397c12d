import type { StatusSnapshot } from '@keenwell/domain/tracking/caseload-row';
import type { AcceptedLevel } from '@keenwell/domain/tracking/types';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { requireRow } from '../../errors';
import { getLocalDate } from '../../time-zones';
import type { Senior } from '../sharing/access';

interface StatusRow {
  snapshot: StatusSnapshot | null;
  usesWearable: boolean;
  acceptedLevel: AcceptedLevel | null;
  syncEventId: string | null;
}

type ProfileRow = Omit<Senior, 'today'> & { birthYear: number | null };

/** A senior whose status row this transaction has locked. */
export type LockedSenior = Senior & ProfileRow & StatusRow;

/**
 * The first step of every write about a senior; `refreshStatus` is the last. Throws `ForbiddenError` unless the
 * transaction belongs to the senior, one of their formal caregivers or the system.
 */
export async function lockSenior({ db, now }: Transaction, seniorId: string): Promise<LockedSenior> {
  // Two statements: a join would return the profile as it was before waiting for the lock.
  const [statusResult, profileResult] = await Promise.all([
    sql<StatusRow>`
      select snapshot, uses_wearable, accepted_level, sync_event_id
      from senior_status where senior_id = ${seniorId} for no key update`.execute(db),
    sql<ProfileRow>`
      select id, display_name, time_zone, created_at, birth_year
      from users join profiles on profiles.user_id = users.id where id = ${seniorId}`.execute(db),
  ]);
  const profile = requireRow(profileResult.rows[0]);
  return { ...requireRow(statusResult.rows[0]), ...profile, today: getLocalDate(now, profile.timeZone) };
}
