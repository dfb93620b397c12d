import type { CaseloadRow } from '@keenwell/domain/api/caseload';
import { compareChronologically } from '@keenwell/domain/calendar';
import { isReportDue } from '@keenwell/domain/tracking/triage';
import type { QueryState } from '../../components/QueryView';
import { caseloadApi } from '../../store/endpoints/caseload';

/** The seniors whose report is due, longest overdue first. */
export function useDueReports(): QueryState<CaseloadRow[]> {
  const { data, error, refetch } = caseloadApi.useGetCaseloadQuery();
  const dueRows =
    data &&
    Object.values(data)
      .filter(isReportDue)
      .sort((first, second) => compareChronologically(first.reportDueOn, second.reportDueOn));
  return { data: dueRows, error, refetch };
}
