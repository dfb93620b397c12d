import type { DayReadings } from '@keenwell/domain/activity/summary';
import { METRICS } from '@keenwell/domain/enums';
import { formatMetricValue } from '@keenwell/domain/reports/figure-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text isBold>{value}</Text>
    </Row>
  );
}

/** Lists the metrics that `day` has. */
export function DayValues({ day }: { day: DayReadings }) {
  const { t } = useTranslation();
  return (
    <Column gap="tiny">
      {METRICS.map((metric) => {
        const value = day[metric];
        return (
          value !== null && (
            <ValueRow key={metric} label={t(`metrics.${metric}`)} value={formatMetricValue(metric, value)} />
          )
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, minWidth: '35%' } });
