import type { GoalTerms } from '@keenwell/domain/api/goals';
import type { Recommendation, ReportFigures, ReportHeader } from '@keenwell/domain/api/reports';
import type { RiskFlag } from '@keenwell/domain/enums';
import type { NullableJson } from './columns';

export interface ReportTables {
  reports: Omit<ReportHeader, 'seniorName' | 'authorName' | 'authorOrg'> & {
    summary: string;
    riskFlags: RiskFlag[];
    figures: NullableJson<ReportFigures>;
  };
  recommendations: Omit<Recommendation, 'goal'> & { sortIndex: number; goal: NullableJson<GoalTerms> };
}
