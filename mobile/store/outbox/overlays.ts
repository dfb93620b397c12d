// Each function returns a server response as it will be after the queued items are uploaded. They are idempotent,
// because a response can already include an item whose upload has not been acknowledged yet.

import type { GameList } from '@keenwell/domain/api/games';
import type { Goal, GoalList } from '@keenwell/domain/api/goals';
import type { TestList } from '@keenwell/domain/api/tests';
import { advanceLevels } from '@keenwell/domain/games/levels';
import type { OutboxItem } from './slice';

function indexById<Item extends { id: string }>(items: readonly Item[] = []): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Does not update `progress`. The caller recalculates it from `currentWeek`. */
export function applyPendingGoals(
  { items: storedGoals, currentWeek }: GoalList,
  outbox: readonly OutboxItem[],
): Required<GoalList> {
  const goals = indexById(storedGoals);
  const taps = indexById(currentWeek?.taps);
  const rounds = indexById(currentWeek?.rounds);
  for (const item of outbox) {
    const { id } = item.record;
    if (item.kind === 'goal') goals.set(id, buildPendingGoal(item, goals.get(id)));
    if (item.kind === 'round') rounds.set(id, { id, date: item.record.date });
    if (item.kind === 'tap' && item.record.undone) taps.delete(id);
    if (item.kind === 'tap' && !item.record.undone) taps.set(id, item.record);
  }
  return {
    items: [...goals.values()].filter(({ status }) => status !== 'archived'),
    currentWeek: { days: currentWeek?.days ?? [], taps: [...taps.values()], rounds: [...rounds.values()] },
  };
}

function buildPendingGoal(
  { record, queuedAt }: OutboxItem & { kind: 'goal' },
  stored: Goal | undefined,
): Goal {
  const defaults = { proposedBy: null, createdAt: queuedAt, progress: 0, amount: 0, adherence: null };
  return {
    ...defaults,
    ...stored,
    ...record,
    customLabel: record.customLabel ?? null,
    endDate: record.endDate ?? null,
  };
}

export function applyPendingTests(list: TestList, outbox: readonly OutboxItem[]): TestList {
  const storedSessions = indexById(list.items);
  const newSessions = outbox.flatMap(({ kind, record }) =>
    kind === 'test' && !storedSessions.has(record.id) ? [record] : [],
  );
  return { ...list, items: [...newSessions.reverse(), ...list.items] };
}

export function applyPendingRounds(list: GameList, outbox: readonly OutboxItem[]): GameList {
  const storedRounds = indexById(list.items);
  const newRounds = outbox.flatMap(({ kind, record }) =>
    kind === 'round' && !storedRounds.has(record.id) ? [record] : [],
  );
  const levels = advanceLevels(list.levels, newRounds);
  return { ...list, levels, items: [...newRounds.reverse(), ...list.items] };
}
