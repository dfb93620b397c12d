import type { GoalInput, GoalTap } from '@keenwell/domain/api/goals';
import { randomUUID } from 'expo-crypto';
import { getToday } from '../../../services/clock';
import { enqueueWrite } from '../../../store/outbox/upload';
import type { AppThunk } from '../../../store/store';

type GoalFields = Omit<GoalInput, 'editedOn'> & { id: string };

export function saveOwnGoal({
  id,
  seniorId,
  type,
  customLabel,
  target,
  period,
  endDate,
  status,
}: GoalFields): AppThunk {
  const label = type === 'custom' ? customLabel : null;
  return enqueueWrite({
    kind: 'goal',
    record: { id, seniorId, type, customLabel: label, target, period, endDate, status, editedOn: getToday() },
  });
}

export function recordTap(goalId: string): AppThunk {
  return enqueueWrite({ kind: 'tap', record: { id: randomUUID(), goalId, date: getToday(), undone: false } });
}

export function undoTap({ id, goalId, date }: Omit<GoalTap, 'undone'>): AppThunk {
  return enqueueWrite({ kind: 'tap', record: { id, goalId, date, undone: true } });
}
