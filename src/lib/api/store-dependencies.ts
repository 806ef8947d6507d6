import type { ServerClock } from '../services/server-clock';
import type { Services } from '../services/services';
import type { ReadCache } from '../storage/read-cache';

/** The extra argument of every thunk, listener and base query. */
export interface StoreDependencies {
  services: Services;
  serverClock: ServerClock;
  readCache: ReadCache;
}
