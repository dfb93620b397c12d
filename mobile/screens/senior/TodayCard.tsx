import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Caption, Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSizes } from '../../hooks/useSizes';
import { describeProgress, getGoalName } from '../../i18n/goal-text';
import { useRouter } from '../../navigation/useRouter';
import { chartColors, layout, spacing } from '../../theme';
import { useLastSyncText } from './useLastSyncText';
import { useOwnGoals } from './useSeniorData';

const MIN_RING_WIDTH = 130;
const RING_COLORS = [chartColors.blue, chartColors.purple, chartColors.orange];

export function TodayCard() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { textScale } = useSizes();
  const query = useOwnGoals();
  const activeGoals = query.data?.items.filter(({ status }) => status === 'active') ?? [];
  return (
    <QueryView query={query}>
      {({ items }) => (
        <Card>
          <Heading>{t('seniorHome.goalsTitle')}</Heading>
          {activeGoals.length === 0 ? (
            <>
              <Text>{t('goals.empty')}</Text>
              <Button icon="add" label={t('goals.add')} onPress={() => openScreen('GoalEditor')} />
            </>
          ) : (
            <Row canWrap gap="small" style={styles.rings}>
              {activeGoals.map((goal, index) => (
                <Column
                  key={goal.id}
                  accessible
                  gap="none"
                  style={[styles.ring, { flexBasis: MIN_RING_WIDTH * textScale }]}
                >
                  <ProgressRing
                    progress={goal.progress ?? 0}
                    color={RING_COLORS[index % RING_COLORS.length]}
                  />
                  <Text isBold isCentered>
                    {getGoalName(goal)}
                  </Text>
                  <Caption isCentered>{describeProgress(goal)}</Caption>
                </Column>
              ))}
            </Row>
          )}
          <SuggestionButton count={items.filter(({ status }) => status === 'suggested').length} />
          <SyncStatus />
        </Card>
      )}
    </QueryView>
  );
}

function SuggestionButton({ count }: { count: number }) {
  const { t } = useTranslation();
  const { openTab } = useRouter();
  return count > 0 ? (
    <Button
      variant="quiet"
      icon="flag"
      label={t('seniorHome.suggestedGoals', { count })}
      onPress={() => openTab('Goals')}
    />
  ) : null;
}

function SyncStatus() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const syncText = useLastSyncText();
  if (!syncText)
    return (
      <Button
        variant="secondary"
        icon="watch"
        label={t('wearable.connectTitle')}
        onPress={() => openScreen('Wearable')}
      />
    );
  return (
    <Touchable onPress={() => openScreen('Wearable')} style={styles.sync}>
      <Icon name="sync" color="secondary" />
      <Caption>{syncText}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'flex-start', rowGap: spacing.gap },
  ring: { flexGrow: 1, alignItems: 'center' },
  sync: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: layout.minTarget,
    marginBottom: -spacing.medium,
  },
});
