import type { GoalTerms } from '../api/goals';
import { formatInteger, formatMinutes } from '../numbers';

const REPETITION_WORDS: Record<number, string> = { 1: 'Once', 2: 'Twice' };

export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${Math.round(count) === 1 ? '' : 's'}`;
}

/** Formats goal terms as a frequency: "5,000 steps a day", "3 times a week". Reports store this text. */
export function formatFrequency({ type, target, period }: GoalTerms): string {
  const perPeriod = period === 'daily' ? 'a day' : 'a week';
  switch (type) {
    case 'steps':
      return `${formatCount(target, 'step')} ${perPeriod}`;
    case 'active_minutes':
      return `${formatCount(target, 'active minute')} ${perPeriod}`;
    case 'sleep_minutes':
      return `${formatMinutes(target)} of sleep ${period === 'daily' ? 'a night' : perPeriod}`;
    case 'game_sessions':
      return `${formatCount(target, 'round')} ${perPeriod}`;
    case 'custom':
      return `${REPETITION_WORDS[target] ?? formatCount(target, 'time')} ${perPeriod}`;
  }
}
