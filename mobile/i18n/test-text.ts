import { t } from 'i18next';

/** Translates a weekday, month or part of the day. A year is returned unchanged. */
export function formatOrientationAnswer(answer: string): string {
  const labels: Record<string, string> = t('tests.orientation.options', { returnObjects: true });
  return Object.hasOwn(labels, answer) ? (labels[answer] ?? answer) : answer;
}
