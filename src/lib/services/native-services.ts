import { systemClock } from './clock';
import { createNativeDeviceStatus } from './device-status';
import type { Services } from './services';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    clock: systemClock,
    deviceStatus: createNativeDeviceStatus(),
  };
}
