import type { Goal, GoalRecords } from '@keenwell/domain/api/goals';
import { isDateInRange } from '@keenwell/domain/calendar';
import { formatFrequency } from '@keenwell/domain/goals/format';
import { getGoalPeriodRange } from '@keenwell/domain/goals/progress';
import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { GOAL_APPEARANCES } from '../../../components/appearances';
import { ErrorBanner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ValueRow } from '../../../components/DayValues';
import { ConfirmDialog } from '../../../components/Dialog';
import { IconTile } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Caption } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useNow';
import { formatLongDate } from '../../../i18n/dates';
import { describeProgress, getGoalName } from '../../../i18n/goal-text';
import { useRouter } from '../../../navigation/useRouter';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/store';
import { PendingBadge } from '../PendingBadge';
import { recordTap, saveOwnGoal, undoTap } from './goal-actions';
import { SuggestionActions } from './SuggestionActions';

interface Props {
  goal: Goal;
  taps: GoalRecords['taps'];
}

export function GoalCard({ goal, taps }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openScreen } = useRouter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const name = getGoalName(goal);
  const isSuggested = goal.status === 'suggested';

  function handleSwipe(_direction: string, swipeable: Swipeable) {
    swipeable.close();
    setIsConfirmingDelete(true);
  }

  return (
    <>
      <Swipeable
        enabled={!isSuggested}
        renderRightActions={renderDeleteHint}
        onSwipeableOpen={handleSwipe}
        containerStyle={styles.swipeContainer}
      >
        <Card label={name}>
          <CardHeader {...GOAL_APPEARANCES[goal.type]} title={name} subtitle={formatFrequency(goal)} />
          {isSuggested && <Pill icon="sparkles" tone="action" label={t('goals.statuses.suggested')} />}
          {goal.status === 'active' && <GoalProgress goal={goal} taps={taps} />}
          {goal.endDate && (
            <Caption>
              {t(goal.status === 'completed' ? 'goals.endedOn' : 'goals.endsOn', {
                date: formatLongDate(goal.endDate),
              })}
            </Caption>
          )}
          <PendingBadge recordId={goal.id} />
          {isSuggested ? (
            <SuggestionActions goal={goal} />
          ) : (
            <ButtonRow>
              <Button
                variant="quiet"
                label={t('common.edit')}
                onPress={() => openScreen('GoalEditor', { goalId: goal.id })}
              />
              <Button
                variant="quiet"
                label={t('common.delete')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            </ButtonRow>
          )}
        </Card>
      </Swipeable>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('goals.deleteTitle')}
          message={formatGoal(goal)}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(saveOwnGoal({ ...goal, status: 'archived' }))}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

function renderDeleteHint() {
  return (
    <View style={styles.deleteHint}>
      <IconTile icon="trash" tone="concern" />
    </View>
  );
}

function GoalProgress({ goal, taps }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const periodRange = getGoalPeriodRange(goal.period, useToday());
  const lastTap = taps.findLast(({ goalId, date }) => goalId === goal.id && isDateInRange(date, periodRange));
  const tapChange = useAction((thunk: AppThunk) => dispatch(thunk));
  const progress = goal.progress ?? 0;
  return (
    <>
      <ProgressBar progress={progress} />
      <ValueRow label={describeProgress(goal)} value={t('common.percent', { value: progress })} />
      {progress < 100 && <Pill icon="play-circle" tone="action" label={t('goals.statuses.active')} />}
      <ErrorBanner error={tapChange.error} />
      {goal.type === 'custom' && (
        <ButtonRow>
          <Button
            icon="checkmark"
            label={t('goals.didIt')}
            onPress={() => tapChange.run(recordTap(goal.id))}
          />
          {lastTap && (
            <Button
              variant="secondary"
              label={t('common.undo')}
              onPress={() => tapChange.run(undoTap(lastTap))}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swipeContainer: { overflow: 'visible' },
  deleteHint: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
