import type { TestSession } from '@keenwell/domain/api/tests';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { Pill } from '../../components/Pill';
import { TestResultPill } from '../../components/TestResultPill';

export function SessionPill({ session: { setAside, score, maxScore, band } }: { session: TestSession }) {
  const { t } = useTranslation();
  if (setAside) return <Pill {...STATUS_APPEARANCES.inactive} label={t('session.setAside')} />;
  if (score === null || band === null)
    return <Pill {...STATUS_APPEARANCES.inactive} label={t('session.notFinished')} />;
  return <TestResultPill result={{ score, maxScore, band }} />;
}
