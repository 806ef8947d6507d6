import { Appearance } from 'react-native';
import { createActivationCodeBilling } from './billing';
import { systemClock } from './clock';
import { NativeDateTimePicker } from './date-time-picker';
import { createNativeDeviceStatus } from './device-status';
import { nativeFileService } from './native-file-service';
import type { Services } from './services';

/** Returns the services that are the same in the production entry and the dev entry. */
export function createNativeServices(apiBaseUrl: string): Omit<Services, 'reminders'> {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    clock: systemClock,
    createBilling: createActivationCodeBilling,
    DateTimePicker: NativeDateTimePicker,
    deviceStatus: createNativeDeviceStatus(),
    files: nativeFileService,
    setNativeColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}
