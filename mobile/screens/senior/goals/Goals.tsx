import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SCOPE_APPEARANCES } from '../../../components/appearances';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useRouter } from '../../../navigation/useRouter';
import { useOwnGoals } from '../useSeniorData';
import { GoalCard } from './GoalCard';

const DISPLAYED_STATUSES = ['suggested', 'active', 'completed'] as const;

export function Goals() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const query = useOwnGoals();
  const goals = DISPLAYED_STATUSES.flatMap(
    (status) => query.data?.items.filter((goal) => goal.status === status) ?? [],
  );
  return (
    <GestureHandlerRootView>
      <Screen
        isTab
        title={t('titles.Goals')}
        onRefresh={query.refetch}
        footer={<Button icon="add" label={t('goals.add')} onPress={() => openScreen('GoalEditor')} />}
      >
        <QueryView query={query}>
          {({ currentWeek }) =>
            goals.length === 0 ? (
              <EmptyState {...SCOPE_APPEARANCES.goals} title={t('goals.empty')} />
            ) : (
              goals.map((goal) => <GoalCard key={goal.id} goal={goal} taps={currentWeek.taps} />)
            )
          }
        </QueryView>
      </Screen>
    </GestureHandlerRootView>
  );
}
