// Each component reads the route of one scope, so that no figure can come from another.

import { type Scope, TEST_TYPES } from '@keenwell/domain/enums';
import { getRecentMean } from '@keenwell/domain/goals/proposal';
import { formatInteger, roundSteps } from '@keenwell/domain/numbers';
import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { listTestResults } from '@keenwell/domain/tests/schedule';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { DayValues, ValueRow } from '../../components/DayValues';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { TestResultPill } from '../../components/TestResultPill';
import { Caption, Text } from '../../components/Text';
import { formatDayName, formatShortDate } from '../../i18n/dates';
import { resultsApi } from '../../store/endpoints/results';

interface Props {
  seniorId: string;
}

export const SCOPE_STATUS_COMPONENTS: Record<Scope, ComponentType<Props>> = {
  activity: ActivityStatus,
  tests: TestsStatus,
  games: GamesStatus,
  goals: GoalsStatus,
};

function NothingYet() {
  const { t } = useTranslation();
  return <Text color="secondary">{t('informalHome.nothingYet')}</Text>;
}

function ActivityStatus({ seniorId }: Props) {
  const { t } = useTranslation();
  return (
    <QueryView query={resultsApi.useGetRecentActivityQuery(seniorId)}>
      {({ items, today }) => {
        const latestDay = items.at(-1);
        if (!latestDay) return <Text color="secondary">{t('informalHome.noRecentActivity')}</Text>;
        const meanSteps = getRecentMean('steps', items, today);
        return (
          <>
            <Caption>
              {latestDay.date === today ? t('detail.todaySoFar') : formatDayName(latestDay.date, today)}
            </Caption>
            <DayValues day={latestDay} />
            {meanSteps !== null && (
              <Caption>{t('informalHome.meanSteps', { mean: formatInteger(roundSteps(meanSteps)) })}</Caption>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

function TestsStatus({ seniorId }: Props) {
  const { t } = useTranslation();
  return (
    <QueryView query={resultsApi.useGetTestsQuery(seniorId)}>
      {({ items }) => {
        const latestResults = TEST_TYPES.flatMap((testType) => listTestResults(items, testType).slice(0, 1));
        if (latestResults.length === 0) return <NothingYet />;
        return (
          <>
            {latestResults.map((result) => (
              <Row key={result.id} canWrap gap="small">
                <Text>{`${t(`tests.names.${result.testType}`)}, ${formatShortDate(result.date)}`}</Text>
                <TestResultPill result={result} />
              </Row>
            ))}
            <Caption>{t('session.disclaimer')}</Caption>
          </>
        );
      }}
    </QueryView>
  );
}

function GamesStatus({ seniorId }: Props) {
  const { t } = useTranslation();
  return (
    <QueryView query={resultsApi.useGetGamesQuery(seniorId)}>
      {({ items: [round] }) =>
        round ? (
          <Text>
            {t('informalHome.lastRound', {
              game: t(`games.names.${round.game}`),
              score: round.score,
              level: round.level,
              date: formatShortDate(round.date),
            })}
          </Text>
        ) : (
          <NothingYet />
        )
      }
    </QueryView>
  );
}

function GoalsStatus({ seniorId }: Props) {
  const { t } = useTranslation();
  return (
    <QueryView query={resultsApi.useGetGoalsQuery(seniorId)}>
      {({ items }) => {
        const activeGoals = items.filter(({ status }) => status === 'active');
        if (activeGoals.length === 0) return <NothingYet />;
        return activeGoals.map((goal) => (
          <ValueRow
            key={goal.id}
            label={formatGoal(goal)}
            value={
              goal.progress === null
                ? t('informalHome.notShared')
                : t('common.percent', { value: goal.progress })
            }
          />
        ));
      }}
    </QueryView>
  );
}
