import type { Adherence } from '@keenwell/domain/api/goals';
import type { GoalPeriod } from '@keenwell/domain/enums';
import { isMostlyMet } from '@keenwell/domain/goals/adherence';
import { formatAdherence } from '@keenwell/domain/reports/summary/phrases';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { Pill } from '../../components/Pill';

export function AdherencePill({ adherence, period }: { adherence: Adherence; period: GoalPeriod }) {
  const { t } = useTranslation();
  if (adherence.periodCount === 0)
    return <Pill icon="hourglass" tone="secondary" label={t('outcomes.tooEarly')} />;
  const appearance = isMostlyMet(adherence) ? STATUS_APPEARANCES.done : STATUS_APPEARANCES.watch;
  return (
    <Pill {...appearance} label={t('outcomes.met', { adherence: formatAdherence(adherence, period) })} />
  );
}
