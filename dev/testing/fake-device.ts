import type { Services } from '@/src/lib/services/services';
import type { FakeApi } from '../fake-api/fake-api';
import { FakeDateTimePicker } from '../fake-date-time-picker';
import { FakeReminderService } from '../fake-reminder-service';
import { createFakeBilling, createFakeBillingControls } from '../fakeBilling';
import { FakeFileService } from './fake-file-service';

/** A phone whose clocks, connection and foreground state a test controls. */
export class FakeDevice {
  readonly files = new FakeFileService();
  readonly reminders = new FakeReminderService();
  /** The error of the wall clock. */
  wallClockOffsetMs = 0;
  readonly billing = createFakeBillingControls();
  nativeColorScheme = 'system';
  private sleepDurationMs = 0;
  private isOnline = true;
  private connectivityListener?: (isOnline: boolean) => void;
  private foregroundListener?: (isForeground: boolean) => void;

  constructor(private readonly api: FakeApi) {}

  createServices(): Services {
    return {
      apiBaseUrl: 'http://api.test',
      fetch: (request) =>
        this.isOnline
          ? this.api.fetch(request)
          : Promise.reject(new TypeError('Network request failed')),
      DateTimePicker: FakeDateTimePicker,
      files: this.files,
      reminders: this.reminders,
      setNativeColorScheme: (preference) => {
        this.nativeColorScheme = preference;
      },
      createBilling: (context) => createFakeBilling(context, this.billing),
      clock: {
        getWallTimeMs: () => Date.now() + this.wallClockOffsetMs,
        getMonotonicTimeMs: () => Date.now() - this.sleepDurationMs,
      },
      deviceStatus: {
        subscribeToConnectivity: (listener) => {
          this.connectivityListener = listener;
          listener(this.isOnline);
          return () => (this.connectivityListener = undefined);
        },
        subscribeToForeground: (listener) => {
          this.foregroundListener = listener;
          return () => (this.foregroundListener = undefined);
        },
      },
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListener?.(isOnline);
  }

  setForeground(isForeground: boolean) {
    this.foregroundListener?.(isForeground);
  }

  /** Lets real time pass while no timer fires and the monotonic clock is paused. */
  sleep(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    this.sleepDurationMs += durationMs;
  }
}
