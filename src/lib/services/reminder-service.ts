export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The delivery time on the device's wall clock. It must be in the future. */
  wallTimeMs: number;
}

/** `blocked` means that only the system settings can grant the permission. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications that the operating system delivers, also while the app is not running. */
export interface ReminderService {
  /** Creates or renames the Android channel. It must precede `requestPermission` and `schedule`. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled reminder that has the same `id`. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each press on a reminder once, including a press that preceded the subscription. */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
