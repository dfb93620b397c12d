import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` every `intervalMs`. `null` pauses it. */
export function useInterval(callback: () => void, intervalMs: number | null): void {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    if (intervalMs === null) return;
    const interval = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
}
