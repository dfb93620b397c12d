import { useRef, useState } from 'react';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isRunning: boolean;
  /** The failure of the latest run, for `ErrorBanner`. */
  error: unknown;
}

/** Tracks an asynchronous button handler. A call while one is running is ignored, which absorbs double taps. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ isRunning: false, error: undefined });

  function finishRun(error: unknown) {
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  function run(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: undefined });
    perform(...args).then(() => finishRun(undefined), finishRun);
  }

  return { ...state, run };
}
