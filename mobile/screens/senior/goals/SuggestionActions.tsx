import type { Goal } from '@keenwell/domain/api/goals';
import { findReplaceableGoal } from '@keenwell/domain/goals/lifecycle';
import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useAppDispatch } from '../../../store/hooks';
import { useOwnGoals } from '../useSeniorData';
import { saveOwnGoal } from './goal-actions';

/** Accept and Decline for a suggested `goal`. Accepting offers to replace an active goal of the same type and period. */
export function SuggestionActions({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAskingToReplace, setIsAskingToReplace] = useState(false);
  const replaceableGoal = findReplaceableGoal(goal, useOwnGoals().data?.items ?? []);
  const decision = useAction(async (status: 'active' | 'declined', replacedGoal?: Goal) => {
    setIsAskingToReplace(false);
    await dispatch(saveOwnGoal({ ...goal, status }));
    if (replacedGoal) await dispatch(saveOwnGoal({ ...replacedGoal, status: 'archived' }));
  });
  return (
    <>
      <ErrorBanner error={decision.error} />
      <ButtonRow>
        <Button variant="secondary" label={t('goals.decline')} onPress={() => decision.run('declined')} />
        <Button
          label={t('goals.accept')}
          onPress={() => (replaceableGoal ? setIsAskingToReplace(true) : decision.run('active'))}
        />
      </ButtonRow>
      {isAskingToReplace && replaceableGoal && (
        <Dialog title={t('goals.replaceTitle')} onClose={() => setIsAskingToReplace(false)}>
          <Text>
            {t('goals.replaceMessage', { current: formatGoal(replaceableGoal), suggested: formatGoal(goal) })}
          </Text>
          <Button label={t('goals.replace')} onPress={() => decision.run('active', replaceableGoal)} />
          <Button variant="secondary" label={t('goals.keepBoth')} onPress={() => decision.run('active')} />
          <Button variant="quiet" label={t('common.cancel')} onPress={() => setIsAskingToReplace(false)} />
        </Dialog>
      )}
    </>
  );
}
