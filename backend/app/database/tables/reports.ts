import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { RiskFlag } from '@keenwell/domain/reports/flags';

export interface ReportTables {
  reports: {
    id: string;
    seniorId: string;
    authorId: string | null;
    periodStart: IsoDate;
    periodEnd: IsoDate;
    summary: string;
    riskFlags: RiskFlag[];
    status: 'draft' | 'sent' | 'read';
    sentAt: Instant | null;
    readAt: Instant | null;
    withdrawnAt: Instant | null;
  };
}
