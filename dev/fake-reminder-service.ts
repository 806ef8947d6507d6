import type {
  Reminder,
  ReminderPermission,
  ReminderService,
} from '@/src/lib/services/reminder-service';

/** Keeps reminders in memory and delivers none. */
export class FakeReminderService implements ReminderService {
  readonly remindersById = new Map<string, Reminder>();
  channelName: string | undefined;
  permission: ReminderPermission = 'requestable';
  /** The permission that results from the next request. */
  requestOutcome: ReminderPermission = 'granted';
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  private pressListener: ((id: string) => void) | undefined;
  private unreportedPressId: string | undefined;

  /** Simulates a press on the delivered reminder `id`. */
  press(id: string): void {
    this.unreportedPressId = this.pressListener ? undefined : id;
    this.pressListener?.(id);
  }

  configureChannel(name: string): Promise<void> {
    this.channelName = name;
    return Promise.resolve();
  }

  getPermission(): Promise<ReminderPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<ReminderPermission> {
    this.permissionRequestCount += 1;
    this.permission = this.requestOutcome;
    return this.getPermission();
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.remindersById.keys()]);
  }

  schedule(reminder: Reminder): Promise<void> {
    this.remindersById.set(reminder.id, reminder);
    return Promise.resolve();
  }

  cancel(id: string): Promise<void> {
    this.remindersById.delete(id);
    return Promise.resolve();
  }

  subscribeToPresses(listener: (id: string) => void): () => void {
    this.pressListener = listener;
    if (this.unreportedPressId) this.press(this.unreportedPressId);
    return () => (this.pressListener = undefined);
  }
}
