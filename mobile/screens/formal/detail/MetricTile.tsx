import {
  compareMetric,
  type DayReadings,
  type MetricChange,
  summarizeMetric,
} from '@keenwell/domain/activity/summary';
import { type DateRange, getPreviousRange } from '@keenwell/domain/calendar';
import type { Metric } from '@keenwell/domain/enums';
import { formatMetricValue } from '@keenwell/domain/reports/figure-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSizes } from '../../../hooks/useSizes';
import { colors, radii, spacing } from '../../../theme';

const MIN_TILE_WIDTH = 150;

interface Props {
  metric: Metric;
  days: readonly DayReadings[];
  range: DateRange;
  isSelected: boolean;
  onPress: () => void;
}

export function MetricTile({ metric, days, range, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const { textScale } = useSizes();
  const current = summarizeMetric(days, metric, range);
  const change = compareMetric(metric, current, summarizeMetric(days, metric, getPreviousRange(range)));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }, isSelected && styles.selected]}
    >
      <Caption>{t(`detail.tileTitles.${metric}`)}</Caption>
      <Text variant="heading">
        {current.mean === null ? t('common.noData') : formatMetricValue(metric, current.mean)}
      </Text>
      {change && <ChangePill metric={metric} change={change} />}
    </Touchable>
  );
}

function ChangePill({
  metric,
  change: { direction, difference, percent },
}: {
  metric: Metric;
  change: MetricChange;
}) {
  const { t } = useTranslation();
  if (direction === 'steady') return <Pill icon="remove" tone="action" label={t('detail.change.steady')} />;
  const amount =
    metric === 'steps' && percent !== null
      ? t('common.percent', { value: percent })
      : formatMetricValue(metric, difference);
  // More sleep or a lower pulse is not better in itself, so those changes get a neutral tone.
  const movementTone = direction === 'up' ? 'good' : 'watch';
  const tone = metric === 'steps' || metric === 'activeMinutes' ? movementTone : 'action';
  return (
    <Pill
      icon={direction === 'up' ? 'arrow-up' : 'arrow-down'}
      tone={tone}
      label={t(`detail.change.${direction}`, { amount })}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.tiny,
    padding: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action },
});
