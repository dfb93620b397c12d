export interface BackgroundTask {
  /** Must be called at module scope. The system unregisters a task that fires while it is undefined. */
  defineTask(run: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
