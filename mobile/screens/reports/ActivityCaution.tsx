import type { ActivityKey } from '@keenwell/domain/reports/catalogue';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Caption } from '../../components/Text';

/** Renders nothing for an activity without a caution. */
export function ActivityCaution({ activityKey }: { activityKey: ActivityKey }) {
  const { t } = useTranslation();
  const caution = t(`activities.${activityKey}.caution`, { defaultValue: '' });
  if (!caution) return null;
  return (
    <Row gap="small" style={styles.row}>
      <Icon name="warning" color="watch" />
      <Caption color="watch">{caution}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
