import type { PushPayload } from '@keenwell/domain/api/frames';

export interface LocalNotifier {
  /** Shows the system dialog unless the user has already answered it. Foreground only. */
  requestPermission(): Promise<void>;
  showNotification(payload: PushPayload): Promise<void>;
  /** Also reports the notification that launched the app. Returns a function that unsubscribes. */
  onReportOpened(listener: (reportId: string) => void): () => void;
}
