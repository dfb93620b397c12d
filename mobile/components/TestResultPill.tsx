import type { TestResult } from '@keenwell/domain/tests/schedule';
import { useTranslation } from 'react-i18next';
import { BAND_APPEARANCES } from './appearances';
import { Pill } from './Pill';

export function TestResultPill({
  result: { score, maxScore, band },
}: {
  result: Pick<TestResult, 'score' | 'maxScore' | 'band'>;
}) {
  const { t } = useTranslation();
  return (
    <Pill
      {...BAND_APPEARANCES[band]}
      label={t('tests.scoreAndBand', { score, maxScore, band: t(`tests.bands.${band}`) })}
    />
  );
}
