import type { BackgroundTask } from './types';

/** A closed browser tab runs no code. */
export const backgroundTask: BackgroundTask = {
  defineTask: () => undefined,
  setEnabled: () => Promise.resolve(),
};
