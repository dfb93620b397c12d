import { DELETED_USER_NAME } from '@keenwell/domain/accounts';
import type { Recommendation, Report, ReportList, ReportQuery } from '@keenwell/domain/api/reports';
import { addMinutes } from '@keenwell/domain/calendar';
import { type NotNull, sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { requireRow } from '../../errors';
import { getLocalDate } from '../../time-zones';
import { requireSenior, type Senior } from '../sharing/access';
import { loadFigures } from './history';
import { parseSummary } from './rich-text';

const PAGE_SIZE = 30;
const OVERDUE_MINUTES = 7 * 24 * 60;

const IS_UNREAD = sql<boolean>`status = 'sent' and withdrawn_at is null`;

function selectHeaders({ db }: UserTransaction) {
  return db
    .selectFrom('reports')
    .select([
      'id',
      'seniorId',
      'authorId',
      'periodStart',
      'periodEnd',
      'status',
      'updatedAt',
      'sentAt',
      'readAt',
      'withdrawnAt',
      'withdrawalReason',
      sql<string>`(select display_name from users where users.id = senior_id)`.as('seniorName'),
      sql<string>`coalesce((select display_name from users where users.id = author_id), ${DELETED_USER_NAME})`.as(
        'authorName',
      ),
      sql<string | null>`(select org from users where users.id = author_id)`.as('authorOrg'),
    ]);
}

export function findReportRow({ db }: UserTransaction, id: string) {
  return db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listRecommendations({ db }: UserTransaction, reportId: string): Promise<Recommendation[]> {
  return db
    .selectFrom('recommendations')
    .selectAll()
    .where('reportId', '=', reportId)
    .orderBy('sortIndex')
    .execute();
}

export async function getReport(tx: UserTransaction, id: string): Promise<Report> {
  const [row, recommendations] = await Promise.all([
    selectHeaders(tx).select(['summary', 'riskFlags', 'figures']).where('id', '=', id).executeTakeFirst(),
    listRecommendations(tx, id),
  ]);
  const report = requireRow(row);
  if (report.withdrawnAt && tx.user.role === 'senior') {
    return { ...report, summary: '', summaryBlocks: [], riskFlags: [], recommendations: [], figures: null };
  }
  const figures =
    report.figures ?? (await loadFigures(tx, await requireSenior(tx, report.seniorId, 'care'), report));
  return { ...report, summaryBlocks: parseSummary(report.summary), recommendations, figures };
}

/** Without `seniorId`, a formal caregiver gets their own reports. With it, they also get their colleagues'. */
export async function listReports(
  tx: UserTransaction,
  { seniorId, filter, cursor }: ReportQuery,
): Promise<ReportList> {
  const { db, user, now } = tx;
  if (seniorId) await requireSenior(tx, seniorId, 'care');
  const isInScope =
    seniorId || user.role === 'senior'
      ? sql<boolean>`senior_id = ${seniorId ?? user.id}`
      : sql<boolean>`author_id = ${user.id}`;
  const filterConditions = {
    all: sql<boolean>`true`,
    draft: sql<boolean>`status = 'draft'`,
    sent: sql<boolean>`status <> 'draft'`,
    unread: IS_UNREAD,
    overdue: sql<boolean>`${IS_UNREAD} and updated_at <= ${addMinutes(now, -OVERDUE_MINUTES)}`,
  };
  const [rows, { unreadCount }] = await Promise.all([
    selectHeaders(tx)
      .where(isInScope)
      .where(filterConditions[filter ?? 'all'])
      .where(isBeforeCursor(cursor, 'updatedAt', 'id'))
      .orderBy('updatedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    db
      .selectFrom('reports')
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where(isInScope)
      .where(IS_UNREAD)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...buildPage(rows, PAGE_SIZE, ({ updatedAt }) => updatedAt), unreadCount };
}

/** Returns the senior's latest report that is sent and not withdrawn, optionally only among those of `authorId`. */
export async function findLatestReport({ db }: UserTransaction, senior: Senior, authorId?: string) {
  const query = db
    .selectFrom('reports')
    .select(['id', 'periodEnd', 'sentAt', 'status'])
    .where('seniorId', '=', senior.id)
    .where('sentAt', 'is not', null)
    .where('withdrawnAt', 'is', null)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .$narrowType<{ sentAt: NotNull }>();
  const report = await (authorId ? query.where('authorId', '=', authorId) : query).executeTakeFirst();
  return (
    report && {
      ...report,
      sentOn: getLocalDate(report.sentAt, senior.timeZone),
      isRead: report.status === 'read',
    }
  );
}
