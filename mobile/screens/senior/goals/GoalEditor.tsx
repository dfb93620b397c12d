import type { GoalInput } from '@keenwell/domain/api/goals';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { GoalForm } from '../../../components/forms/GoalForm';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../navigation/params';
import { useAppDispatch } from '../../../store/hooks';
import { useOwnGoals } from '../useSeniorData';
import { saveOwnGoal } from './goal-actions';

export function GoalEditor({ route, navigation }: ScreenProps<'GoalEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: seniorId } = useCurrentUser();
  const query = useOwnGoals();
  const goalId = route.params?.goalId;
  const goal = query.data?.items.find(({ id }) => id === goalId);

  async function saveGoal(input: GoalInput) {
    await dispatch(saveOwnGoal({ ...input, id: goalId ?? randomUUID() }));
    navigation.goBack();
  }

  return (
    <Screen title={t(goalId ? 'goals.edit' : 'goals.add')}>
      {!goalId || goal ? (
        <GoalForm
          seniorId={seniorId}
          status="active"
          goal={goal}
          submitLabel={t('goals.save')}
          onSubmit={saveGoal}
        />
      ) : (
        <QueryView query={query}>{() => <Banner message={t('goals.deleted')} />}</QueryView>
      )}
    </Screen>
  );
}
