import { randomUUID } from 'node:crypto';
import type { ReportDraft, ReportDraftQuery, ReportOutcomes } from '@keenwell/domain/api/reports';
import { addDays, getEarlier, type IsoDate } from '@keenwell/domain/calendar';
import { prepareDraft } from '@keenwell/domain/reports/draft';
import { calculateOutcome, MEAN_BEFORE_DAYS } from '@keenwell/domain/reports/outcomes';
import { getDefaultPeriod, trimPeriodToHistory } from '@keenwell/domain/reports/period';
import type { UserTransaction } from '../../context';
import { requireSenior, type Senior } from '../sharing/access';
import { getHistoryStart, loadHistory } from './history';
import { findLatestReport, listRecommendations } from './queries';

/** Returns a proposed report. Nothing is stored. */
export async function proposeDraft(
  tx: UserTransaction,
  seniorId: string,
  { from, to }: ReportDraftQuery,
): Promise<ReportDraft> {
  const senior = await requireSenior(tx, seniorId, 'care');
  const requestedPeriod = from && to ? { from, to } : undefined;
  const loadedPeriod =
    requestedPeriod ?? getDefaultPeriod(await findLatestReport(tx, senior, tx.user.id), senior.today);
  const { history, outcomes } = await loadHistoryWithOutcomes(tx, senior, getHistoryStart(loadedPeriod));
  const period = requestedPeriod ?? trimPeriodToHistory(loadedPeriod, history);
  return prepareDraft({ senior, period, history, outcomes }, randomUUID);
}

export async function getReportOutcomes(tx: UserTransaction, seniorId: string): Promise<ReportOutcomes> {
  const senior = await requireSenior(tx, seniorId, 'care');
  return (await loadHistoryWithOutcomes(tx, senior, senior.today)).outcomes;
}

/** Extends the history back from `from` as far as the outcomes of the latest report need. */
async function loadHistoryWithOutcomes(tx: UserTransaction, senior: Senior, from: IsoDate) {
  const report = await findLatestReport(tx, senior);
  const [history, recommendations] = await Promise.all([
    loadHistory(tx, senior, report ? getEarlier(from, addDays(report.sentOn, -MEAN_BEFORE_DAYS)) : from),
    report ? listRecommendations(tx, report.id) : [],
  ]);
  const outcomes: ReportOutcomes = {
    report: report ?? null,
    items: recommendations.map((item) => calculateOutcome(item, history)),
  };
  return { history, outcomes };
}
