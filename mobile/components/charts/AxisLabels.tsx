import type { IsoDate } from '@keenwell/domain/calendar';
import { StyleSheet } from 'react-native';
import { formatShortDate } from '../../i18n/dates';
import { spacing } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

export function AxisLabels({ first, last }: { first: IsoDate; last: IsoDate }) {
  return (
    <Row style={[styles.labels, first === last && styles.single]}>
      {[...new Set([first, last])].map((date) => (
        <Text key={date} variant="label" color="secondary">
          {formatShortDate(date)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', marginTop: spacing.tiny },
  single: { justifyContent: 'center' },
});
