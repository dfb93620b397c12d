import { FULL_LOOKBACK_DAYS } from '@keenwell/domain/activity/baseline';
import { fillRestDays } from '@keenwell/domain/activity/summary';
import type { ActivityList } from '@keenwell/domain/api/activity';
import type { SeniorOverview } from '@keenwell/domain/api/caseload';
import { addDays, getDaysBefore } from '@keenwell/domain/calendar';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { resultsApi } from '../../../store/endpoints/results';
import { MetricChartCard } from './MetricChartCard';
import { MetricTile } from './MetricTile';

const RANGE_DAY_COUNTS = [7, 30, 90, 365] as const;

export function ActivitySection({ senior }: { senior: SeniorOverview }) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<(typeof RANGE_DAY_COUNTS)[number]>(30);
  const [selectedMetric, setSelectedMetric] = useState<Metric>('steps');
  // Covers the previous period and the days that the usual is calculated from.
  const from = addDays(senior.today, -Math.max(2 * dayCount, FULL_LOOKBACK_DAYS));
  const query = resultsApi.useGetActivitySinceQuery({ seniorId: senior.id, from });
  const range = getDaysBefore(senior.today, dayCount);
  const rangeOptions = RANGE_DAY_COUNTS.map((value) => ({ value, label: t(`detail.ranges.last${value}`) }));

  function renderActivity({ items, hasActiveMinutes }: ActivityList) {
    const days = fillRestDays(items, hasActiveMinutes);
    return (
      <>
        <Row canWrap role="radiogroup" aria-label={t('detail.metric')} style={styles.tiles}>
          {METRICS.map((metric) => (
            <MetricTile
              key={metric}
              metric={metric}
              days={days}
              range={range}
              isSelected={metric === selectedMetric}
              onPress={() => setSelectedMetric(metric)}
            />
          ))}
        </Row>
        <MetricChartCard key={dayCount} senior={senior} metric={selectedMetric} days={days} range={range} />
      </>
    );
  }

  if (senior.lastDataAt === null) return null;
  return (
    <>
      <SegmentedControl
        label={t('detail.range')}
        options={rangeOptions}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryView query={{ ...query, data: query.currentData }}>{renderActivity}</QueryView>
    </>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
