import { createContext, use } from 'react';
import type { ColorSchemePreference } from '../theme/theme';
import type { BillingContext, BillingService } from './billing';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { DeviceStatus } from './device-status';
import type { FileService } from './file-service';
import type { ReminderService } from './reminder-service';

/** The app's external dependencies. Each entry point supplies its own implementations. */
export interface Services {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  /** Called for each operation, so a connection to a store must outlive the returned service. */
  createBilling: (context: BillingContext) => BillingService;
  DateTimePicker: DateTimePicker;
  deviceStatus: DeviceStatus;
  files: FileService;
  reminders: ReminderService;
  /** Sets the scheme of what the system draws for the app, such as pickers and text menus. */
  setNativeColorScheme: (preference: ColorSchemePreference) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
