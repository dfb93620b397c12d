// The senior's own records, including those that are still in the outbox. Each query is refetched on mount, because
// its cached value may have been restored from storage.

import type { GameList } from '@keenwell/domain/api/games';
import type { GoalList } from '@keenwell/domain/api/goals';
import type { TestSession } from '@keenwell/domain/api/tests';
import { INITIAL_LEVELS } from '@keenwell/domain/games/levels';
import { getGoalStatus } from '@keenwell/domain/goals/lifecycle';
import { calculateProgress } from '@keenwell/domain/goals/progress';
import { buildTestSchedule, type TestSchedule } from '@keenwell/domain/tests/schedule';
import { useMemo } from 'react';
import type { QueryState } from '../../components/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToday } from '../../hooks/useNow';
import { resultsApi } from '../../store/endpoints/results';
import { useAppSelector } from '../../store/hooks';
import { applyPendingGoals, applyPendingRounds, applyPendingTests } from '../../store/outbox/overlays';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

const useOutbox = () => useAppSelector(({ outbox }) => outbox);

export function useOwnGoals(): QueryState<Required<GoalList>> {
  const {
    data: storedList,
    error,
    refetch,
  } = resultsApi.useGetGoalsQuery(useCurrentUser().id, QUERY_OPTIONS);
  const outbox = useOutbox();
  const today = useToday();
  const data = useMemo(() => {
    const { items, currentWeek } = applyPendingGoals(storedList ?? { items: [] }, outbox);
    return {
      currentWeek,
      items: items.map((goal) => ({
        ...goal,
        ...calculateProgress(goal, currentWeek, today),
        status: getGoalStatus(goal, today),
      })),
    };
  }, [storedList, outbox, today]);
  return { data: storedList || data.items.length > 0 ? data : undefined, error, refetch };
}

export function useOwnTests(): QueryState<{ sessions: TestSession[]; schedule: TestSchedule[] }> {
  const {
    data: storedList,
    error,
    refetch,
  } = resultsApi.useGetTestsQuery(useCurrentUser().id, QUERY_OPTIONS);
  const outbox = useOutbox();
  const today = useToday();
  const data = useMemo(() => {
    const { items, requests } = applyPendingTests(storedList ?? { items: [], requests: [], today }, outbox);
    return { sessions: items, schedule: buildTestSchedule(items, requests, today) };
  }, [storedList, outbox, today]);
  return { data: storedList || error ? data : undefined, error, refetch };
}

export function useOwnGames(): QueryState<GameList> {
  const {
    data: storedList,
    error,
    refetch,
  } = resultsApi.useGetGamesQuery(useCurrentUser().id, QUERY_OPTIONS);
  const outbox = useOutbox();
  const data = useMemo(
    () => applyPendingRounds(storedList ?? { items: [], levels: [...INITIAL_LEVELS] }, outbox),
    [storedList, outbox],
  );
  return { data: storedList || error ? data : undefined, error, refetch };
}
