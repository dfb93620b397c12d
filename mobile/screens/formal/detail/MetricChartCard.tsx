import { calculateUsual } from '@keenwell/domain/activity/baseline';
import { buildMetricSeries, type DayReadings, summarizeMetric } from '@keenwell/domain/activity/summary';
import type { SeniorOverview } from '@keenwell/domain/api/caseload';
import {
  addDays,
  type DateRange,
  getEarlier,
  getLater,
  isDateInRange,
  type IsoDate,
} from '@keenwell/domain/calendar';
import type { Metric } from '@keenwell/domain/enums';
import { formatMetricMean, formatMetricValue } from '@keenwell/domain/reports/figure-text';
import { isLowStepCount } from '@keenwell/domain/tracking/step-alerts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DATA_STATE_APPEARANCES, METRIC_APPEARANCES } from '../../../components/appearances';
import { IconButton } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { DayChart } from '../../../components/charts/DayChart';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Caption, Text } from '../../../components/Text';
import { formatDateRange, formatDayName } from '../../../i18n/dates';
import { colors, radii, spacing, tints } from '../../../theme';
import { formatSteps } from '../caseload-text';

const TICK_FORMATS: Record<Metric, { tickUnit: number; formatTick: (value: number) => string }> = {
  steps: { tickUnit: 1000, formatTick: (value) => `${value / 1000}k` },
  activeMinutes: { tickUnit: 10, formatTick: String },
  sleepMinutes: { tickUnit: 60, formatTick: (value) => `${value / 60} h` },
  restingHr: { tickUnit: 10, formatTick: String },
};

interface Props {
  senior: SeniorOverview;
  metric: Metric;
  days: readonly DayReadings[];
  /** Finished days only. Today's partial value is shown as text. */
  range: DateRange;
}

export function MetricChartCard({ senior, metric, days, range }: Props) {
  const { t } = useTranslation();
  const { today } = senior;
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const { mean, daysCovered, daysInRange } = summarizeMetric(days, metric, range);
  const recordedValues = days.flatMap(({ date, [metric]: value }) => (value === null ? [] : { date, value }));
  const usual = metric === 'steps' ? senior.usualSteps : calculateUsual(recordedValues, today, senior.pauses);
  const pauses = senior.pauses.filter(({ from, to }) => from <= range.to && to >= range.from);
  const reportDates = senior.reportDates.filter((date) => isDateInRange(date, range));
  const title = t(`metrics.${metric}`);
  const summary =
    mean === null
      ? t('detail.noReadings')
      : t('detail.coverage', {
          mean: formatMetricMean(metric, mean),
          covered: daysCovered,
          total: daysInRange,
        });
  const displayedDate = selectedDate ?? today;
  const displayedValue = recordedValues.find(({ date }) => date === displayedDate)?.value;
  const moveSelection = (dayCount: number) =>
    setSelectedDate(getLater(range.from, getEarlier(today, addDays(displayedDate, dayCount))));

  return (
    <Card label={t('detail.chart')}>
      <CardHeader {...METRIC_APPEARANCES[metric]} title={title} subtitle={summary} />
      <DayChart
        {...TICK_FORMATS[metric]}
        description={`${title}, ${formatDateRange(range)}: ${summary}`}
        series={buildMetricSeries(days, metric, range)}
        usual={usual}
        shadedRanges={pauses}
        markedDates={reportDates}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        isLow={(value) => metric === 'steps' && isLowStepCount(value, usual ?? 0)}
      />
      <Row canWrap style={styles.legend}>
        {usual !== null && (
          <LegendItem
            symbol={<View style={styles.usualLine} />}
            label={t('detail.legend.usual', {
              value: metric === 'steps' ? formatSteps(usual) : formatMetricValue(metric, usual),
            })}
          />
        )}
        {reportDates.length > 0 && (
          <LegendItem
            symbol={<Icon name="caret-down" color="people" size={20} />}
            label={t('detail.legend.report')}
          />
        )}
        {pauses.length > 0 && (
          <Pill {...DATA_STATE_APPEARANCES.paused} label={t('dataStates.names.paused')} />
        )}
        {daysCovered < daysInRange && <Caption>{t('detail.legend.gap')}</Caption>}
      </Row>
      <Row gap="none" style={styles.dayPicker}>
        <IconButton
          icon="chevron-back"
          color="action"
          label={t('detail.previousDay')}
          onPress={() => moveSelection(-1)}
        />
        <Column isFlexible gap="none" role="status" aria-live="polite">
          <Caption isCentered>
            {displayedDate === today ? t('detail.todaySoFar') : formatDayName(displayedDate, today)}
          </Caption>
          <Text isBold isCentered>
            {displayedValue === undefined ? t('detail.noReading') : formatMetricValue(metric, displayedValue)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          color="action"
          label={t('detail.nextDay')}
          onPress={() => moveSelection(1)}
        />
      </Row>
    </Card>
  );
}

function LegendItem({ symbol, label }: { symbol: ReactNode; label: string }) {
  return (
    <Row gap="tiny">
      {symbol}
      <Caption>{label}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  usualLine: { width: 22, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.text },
  legend: { rowGap: spacing.tiny },
  dayPicker: { borderRadius: radii.small, backgroundColor: tints.action },
});
