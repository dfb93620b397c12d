import type { ReportInput } from '@keenwell/domain/api/reports';
import type { Control } from 'react-hook-form';
import type { DraftValues } from '../../../store/report-drafts';

export type DraftControl = Control<DraftValues, unknown, ReportInput>;
