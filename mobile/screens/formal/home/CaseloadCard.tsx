import type { CaseloadRow } from '@keenwell/domain/api/caseload';
import type { Instant } from '@keenwell/domain/calendar';
import { isLowStepCount } from '@keenwell/domain/tracking/step-alerts';
import { isReportDue, needsAttention } from '@keenwell/domain/tracking/triage';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { DATA_STATE_APPEARANCES, getAlertAppearance } from '../../../components/appearances';
import { Card } from '../../../components/Card';
import { Sparkline } from '../../../components/charts/Sparkline';
import { Row } from '../../../components/Layout';
import { PersonHeader } from '../../../components/PersonHeader';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useRouter } from '../../../navigation/useRouter';
import { colors } from '../../../theme';
import { describeAlert, describeDataState, describeSenior, getAlertName } from '../caseload-text';

interface Props {
  row: CaseloadRow;
  now: Instant;
  isSelected: boolean;
}

/** Memoized, so that a live update renders only the row that changed. */
export const CaseloadCard = memo(function CaseloadCard({ row, now, isSelected }: Props) {
  const { openScreen } = useRouter();
  const { badges, dataState, weekSteps, usualSteps } = row;
  return (
    <Card
      onPress={() => openScreen('SeniorDetail', { seniorId: row.id })}
      style={isSelected && styles.selected}
    >
      <PersonHeader name={row.displayName} subtitle={describeSenior(row, now)}>
        <Sparkline
          values={weekSteps}
          minScale={usualSteps ?? 0}
          width={58}
          height={30}
          isLow={(steps) => isLowStepCount(steps, usualSteps ?? 0)}
        />
      </PersonHeader>
      <Row canWrap gap="tiny">
        {badges.map((badge) => (
          <Pill key={badge.id} {...getAlertAppearance(badge)} label={getAlertName(badge)} />
        ))}
        {row.triage.group === 'follow_up' && (
          <Pill icon="call" tone="action" label={t('alerts.followUpDue')} />
        )}
        {badges.length > 0 && !needsAttention(row) && (
          <Pill icon="checkmark" tone="action" label={t('alerts.handled')} />
        )}
        {(dataState !== 'tracked' || badges.length === 0) && (
          <Pill {...DATA_STATE_APPEARANCES[dataState]} label={t(`dataStates.names.${dataState}`)} />
        )}
        {isReportDue(row) && <Pill icon="document-text" tone="action" label={t('caseload.reportDue')} />}
      </Row>
      <Text>{describeRow(row, now)}</Text>
    </Card>
  );
});

function describeRow(row: CaseloadRow, now: Instant): string {
  const [badge] = row.badges;
  if (!badge || (badge.kind === 'no_sync' && row.lastDataAt === null)) return describeDataState(row);
  return describeAlert(badge, badge.figures, now);
}

const styles = StyleSheet.create({ selected: { boxShadow: `0 0 0 3px ${colors.action}` } });
