import type { Band, TestType } from '../enums';

export const MAX_SCORES: Record<TestType, number> = { orientation: 10, recall: 10, fluency: 12 };

/** The lowest score ratio of each band. */
export const BAND_THRESHOLDS = { normal: 0.8, borderline: 0.6 } as const;

export function getBand(score: number, maxScore: number): Band {
  const ratio = score / maxScore;
  if (ratio >= BAND_THRESHOLDS.normal) return 'normal';
  return ratio >= BAND_THRESHOLDS.borderline ? 'borderline' : 'concern';
}
