import { createContext, use } from 'react';
import type { Clock } from './clock';
import type { DeviceStatus } from './device-status';
import type { ReminderService } from './reminder-service';

/** The app's external dependencies. Each entry point supplies its own implementations. */
export interface Services {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  deviceStatus: DeviceStatus;
  reminders: ReminderService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
