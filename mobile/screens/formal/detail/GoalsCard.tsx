import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { useTranslation } from 'react-i18next';
import { GOAL_APPEARANCES, STATUS_APPEARANCES } from '../../../components/appearances';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Heading, Text } from '../../../components/Text';
import { describeProgress } from '../../../i18n/goal-text';
import { resultsApi } from '../../../store/endpoints/results';
import { AdherencePill } from '../AdherencePill';
import { ItemSummary } from '../ItemSummary';

export function GoalsCard({ seniorId }: { seniorId: string }) {
  const { t } = useTranslation();
  const query = resultsApi.useGetGoalsQuery(seniorId);
  const goals = query.data?.items.filter(({ status }) => status === 'active' || status === 'suggested') ?? [];
  return (
    <Card label={t('titles.Goals')}>
      <Heading>{t('titles.Goals')}</Heading>
      <QueryView query={query}>
        {() => goals.length === 0 && <Text color="secondary">{t('detail.noGoals')}</Text>}
      </QueryView>
      {goals.map((goal) => (
        <ItemSummary
          key={goal.id}
          {...GOAL_APPEARANCES[goal.type]}
          title={formatGoal(goal)}
          lines={goal.status === 'active' ? [describeProgress(goal)] : []}
        >
          {goal.status === 'suggested' && (
            <Pill {...STATUS_APPEARANCES.waiting} label={t('outcomes.states.suggested')} />
          )}
          {goal.status === 'active' && goal.adherence && (
            <AdherencePill adherence={goal.adherence} period={goal.period} />
          )}
        </ItemSummary>
      ))}
    </Card>
  );
}
