import type { ReportHeader } from '@keenwell/domain/api/reports';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';

export function ReportStatusPill({ report: { status, withdrawnAt } }: { report: ReportHeader }) {
  const { t } = useTranslation();
  const appearances = {
    draft: { icon: 'create', tone: 'watch' },
    sent: STATUS_APPEARANCES.unread,
    read: STATUS_APPEARANCES.done,
    withdrawn: STATUS_APPEARANCES.inactive,
  } as const;
  const state = withdrawnAt ? 'withdrawn' : status;
  return <Pill {...appearances[state]} label={t(`reports.statuses.${state}`)} />;
}

export function WithdrawalBanner({ report }: { report: ReportHeader }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="watch"
      title={t('reports.withdrawnBy', { name: report.authorName })}
      message={report.withdrawalReason ?? ''}
    />
  );
}
