export const RECALL_WORD_DISPLAY_MS = 5000;
export const RECALL_DISTRACTION_SECONDS = 30;

const FLUENCY_THINKING_MS = 60_000;
const FLUENCY_KEYSTROKE_HOLD_MS = 5000;
const FLUENCY_MAX_TOTAL_MS = 7 * 60_000;

export interface FluencyTimer {
  remainingMs: number;
  /** While this is above 0, `remainingMs` does not count down. */
  holdMs: number;
  totalMs: number;
}

export const INITIAL_FLUENCY_TIMER: FluencyTimer = {
  remainingMs: FLUENCY_THINKING_MS,
  holdMs: 0,
  totalMs: 0,
};

/** Call this on each keystroke, so that slow typing costs no thinking time. */
export function holdFluencyTimer(timer: FluencyTimer): FluencyTimer {
  return { ...timer, holdMs: FLUENCY_KEYSTROKE_HOLD_MS };
}

/** Call this when an answer is submitted. */
export function releaseFluencyTimer(timer: FluencyTimer): FluencyTimer {
  return { ...timer, holdMs: 0 };
}

export function advanceFluencyTimer(
  { remainingMs, holdMs, totalMs }: FluencyTimer,
  elapsedMs: number,
): FluencyTimer {
  const heldMs = Math.min(holdMs, elapsedMs);
  const msUntilLimit = FLUENCY_MAX_TOTAL_MS - totalMs - elapsedMs;
  return {
    remainingMs: Math.max(0, Math.min(remainingMs - (elapsedMs - heldMs), msUntilLimit)),
    holdMs: holdMs - heldMs,
    totalMs: totalMs + elapsedMs,
  };
}
