import type { CaseloadRow, SeniorOverview } from '@keenwell/domain/api/caseload';
import type { List } from '@keenwell/domain/api/common';
import { buildCaseloadRow, type StoredHandling } from '@keenwell/domain/tracking/caseload-row';
import { compareCaseloadRows } from '@keenwell/domain/tracking/triage';
import { type NotNull, sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { getLocalDate } from '../../time-zones';
import { requireSenior } from '../sharing/access';
import { listPauses } from './pauses';

export async function listCaseload(tx: UserTransaction): Promise<List<CaseloadRow>> {
  return { items: (await loadCaseloadRows(tx)).sort(compareCaseloadRows) };
}

/** Returns `undefined` unless the senior is assigned to the user. */
export async function findCaseloadRow(
  tx: UserTransaction,
  seniorId: string,
): Promise<CaseloadRow | undefined> {
  return (await loadCaseloadRows(tx, seniorId))[0];
}

export async function getCaseloadRow(tx: UserTransaction, seniorId: string): Promise<CaseloadRow> {
  return requireRow(await findCaseloadRow(tx, seniorId));
}

export async function getSeniorOverview(tx: UserTransaction, seniorId: string): Promise<SeniorOverview> {
  const { db, user } = tx;
  const [senior, row, details, pauses, reports] = await Promise.all([
    requireSenior(tx, seniorId, 'care'),
    getCaseloadRow(tx, seniorId),
    db
      .selectFrom('links')
      .innerJoin('profiles', 'profiles.userId', 'links.seniorId')
      .select(['links.id as assignmentId', 'diagnosisStage', 'phone'])
      .where('seniorId', '=', seniorId)
      .where('caregiverId', '=', user.id)
      .where('endedAt', 'is', null)
      .executeTakeFirst(),
    listPauses(tx, seniorId),
    db
      .selectFrom('reports')
      .select('sentAt')
      .where('seniorId', '=', seniorId)
      .where('sentAt', 'is not', null)
      .where('withdrawnAt', 'is', null)
      .$narrowType<{ sentAt: NotNull }>()
      .execute(),
  ]);
  return {
    ...row,
    ...requireRow(details),
    pauses,
    reportDates: reports.map(({ sentAt }) => getLocalDate(sentAt, senior.timeZone)),
  };
}

async function loadCaseloadRows(tx: UserTransaction, seniorId?: string): Promise<CaseloadRow[]> {
  const caseloadQuery = tx.db
    .selectFrom('links')
    .innerJoin('seniorStatus', 'seniorStatus.seniorId', 'links.seniorId')
    .select(['links.seniorId as id', 'version', 'reportDueOn', 'snapshot'])
    .where('caregiverId', '=', tx.user.id)
    .where('endedAt', 'is', null)
    .$narrowType<{ reportDueOn: NotNull; snapshot: NotNull }>();
  const seniors = await (
    seniorId ? caseloadQuery.where('links.seniorId', '=', seniorId) : caseloadQuery
  ).execute();
  const alertIds = seniors.flatMap(({ snapshot }) => snapshot.alerts.map(({ id }) => id));
  const handlingsByAlertId = await loadHandlings(tx, alertIds);
  return seniors.map((senior) => buildCaseloadRow(senior, handlingsByAlertId));
}

async function loadHandlings(
  { db }: UserTransaction,
  alertIds: string[],
): Promise<Map<string, StoredHandling>> {
  if (alertIds.length === 0) return new Map();
  const { rows } = await sql<StoredHandling & { alertId: string }>`
    select alert_id, handled_at, outcome, note, follow_up_on, alert_state,
      (select display_name from users where users.id = handled_by) as handled_by_name
    from alert_handlings where alert_id = any (${alertIds}::uuid[])`.execute(db);
  return new Map(rows.map(({ alertId, ...handling }) => [alertId, handling]));
}
