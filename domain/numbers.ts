export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns `null` for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

export function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}

/** Rounds a mean step count for display: to 100, or to 10 below 1,000. */
export function roundSteps(steps: number): number {
  return roundToMultiple(steps, steps < 1000 ? 10 : 100);
}

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** Rounds `value` and adds thousands separators: `5,900`. */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a duration: `7 h 10 min`, `7 h` or `25 min`. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
