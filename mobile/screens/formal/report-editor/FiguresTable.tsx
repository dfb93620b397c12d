import type { MetricSummary } from '@keenwell/domain/activity/summary';
import type { Adherence } from '@keenwell/domain/api/goals';
import type { ReportFigures } from '@keenwell/domain/api/reports';
import { type GoalPeriod, type Metric, METRICS } from '@keenwell/domain/enums';
import { formatGoal, formatMetricValue } from '@keenwell/domain/reports/figure-text';
import { formatAdherence } from '@keenwell/domain/reports/summary/phrases';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { getAlertName } from '../caseload-text';

interface FigureRow {
  label: string;
  current: string;
  previous: string;
}

function listFigureRows({
  metrics,
  tests,
  games,
  goals,
  alerts,
  previousAlertCount,
}: ReportFigures): FigureRow[] {
  const formatSummary = (metric: Metric, { mean, daysCovered, daysInRange }: MetricSummary) =>
    mean === null
      ? t('common.noData')
      : t('editor.figures.mean', {
          mean: formatMetricValue(metric, mean),
          covered: daysCovered,
          total: daysInRange,
        });
  const formatResult = (result: ReportFigures['tests'][number]['current']) =>
    result
      ? t('tests.scoreAndBand', { ...result, band: t(`tests.bands.${result.band}`) })
      : t('editor.figures.notTaken');
  const formatMet = (adherence: Adherence, period: GoalPeriod) =>
    adherence.periodCount > 0
      ? t('outcomes.met', { adherence: formatAdherence(adherence, period) })
      : t('common.noData');
  return [
    ...METRICS.map((metric) => ({
      label: t(`detail.tileTitles.${metric}`),
      current: formatSummary(metric, metrics[metric].current),
      previous: formatSummary(metric, metrics[metric].previous),
    })),
    ...tests.map((test) => ({
      label: t(`tests.titles.${test.testType}`),
      current: formatResult(test.current),
      previous: formatResult(test.previous),
    })),
    {
      label: t('editor.figures.rounds'),
      current: String(games.roundCount),
      previous: String(games.previousRoundCount),
    },
    ...goals.map((goal) => ({
      label: formatGoal(goal),
      current: formatMet(goal.current, goal.period),
      previous: formatMet(goal.previous, goal.period),
    })),
    {
      label: t('editor.figures.alerts'),
      current: [alerts.length, ...new Set(alerts.map(getAlertName))].join('\n'),
      previous: String(previousAlertCount),
    },
  ];
}

export function FiguresTable({ figures }: { figures: ReportFigures }) {
  return (
    <Column gap="small">
      <Row aria-hidden>
        <Caption isBold color="text" style={styles.cell}>
          {t('editor.figures.current')}
        </Caption>
        <Caption isBold style={styles.cell}>
          {t('editor.figures.previous')}
        </Caption>
      </Row>
      {listFigureRows(figures).map((row, index) => (
        <Column
          key={index}
          gap="none"
          accessible
          role="group"
          aria-label={t('editor.figures.rowLabel', { ...row })}
          style={styles.row}
        >
          <Caption isBold color="band">
            {row.label}
          </Caption>
          <Row style={styles.values}>
            <Caption color="text" style={styles.cell}>
              {row.current}
            </Caption>
            <Caption style={styles.cell}>{row.previous}</Caption>
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.small, borderTopWidth: 1, borderTopColor: colors.track },
  values: { alignItems: 'flex-start' },
  cell: { flex: 1 },
});
