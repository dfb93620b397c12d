import type { Goal, GoalDefinition } from '@keenwell/domain/api/goals';
import { formatInteger, formatMinutes } from '@keenwell/domain/numbers';
import { t } from 'i18next';

export function getGoalName({ type, customLabel }: GoalDefinition): string {
  return customLabel ?? t(`goals.types.${type}`);
}

/** "Completed today", or "1,200 of 5,000 today". */
export function describeProgress({ type, amount, target, progress, period }: Goal): string {
  if (progress === 100) return t(`goals.completed.${period}`);
  const formatAmount = type === 'sleep_minutes' ? formatMinutes : formatInteger;
  return t(`goals.progress.${period}`, { amount: formatAmount(amount ?? 0), target: formatAmount(target) });
}
