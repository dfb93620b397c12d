import { fillRestDays } from '@keenwell/domain/activity/summary';
import type { GoalInput } from '@keenwell/domain/api/goals';
import { getRecentMean } from '@keenwell/domain/goals/proposal';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalForm } from '../../components/forms/GoalForm';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { caseloadApi } from '../../store/endpoints/caseload';
import { resultsApi } from '../../store/endpoints/results';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toast';

export function ProposeGoal({ route, navigation }: ScreenProps<'ProposeGoal'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { seniorId } = route.params;
  const [id] = useState(randomUUID);
  const [proposeGoal] = resultsApi.useProposeGoalMutation();
  const seniorName = caseloadApi.useGetSeniorQuery(seniorId).data?.displayName;

  async function submitProposal(input: GoalInput) {
    await proposeGoal({ ...input, id }).unwrap();
    dispatch(showToast(t('detail.goalProposed')));
    navigation.goBack();
  }

  return (
    <Screen title={t('titles.ProposeGoal')} subtitle={seniorName}>
      <Text>{t('detail.proposalExplanation')}</Text>
      <QueryView query={resultsApi.useGetRecentActivityQuery(seniorId)}>
        {({ items, hasActiveMinutes, today }) => (
          <GoalForm
            seniorId={seniorId}
            status="suggested"
            getDailyMean={(type) => getRecentMean(type, fillRestDays(items, hasActiveMinutes), today)}
            submitLabel={t('detail.sendProposal')}
            onSubmit={submitProposal}
          />
        )}
      </QueryView>
    </Screen>
  );
}
