import { createHash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Page, Route } from '@playwright/test';

/** `lostRequest` never reaches the server. After `lostResponse`, the server has applied it. */
type Fault = 'lostRequest' | 'lostResponse';

const SEED = 1;
const FAULT_PROBABILITY = 0.2;
/** Each response takes from a third of this time to all of it. 3000 approximates a 2G network. */
const MAX_LATENCY_MS = Number(process.env.E2E_MAX_LATENCY_MS ?? 90);
/** The requests that the app must repeat by itself. Any other one needs a second tap. */
const BACKGROUND_ROUTE_PATTERN = /^GET |^PUT \/attempts|\/submit$/;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Returns a number in [0, 1) that depends only on `SEED` and `key`, not on the order of calls. */
function getSeededFraction(key: string): number {
  return createHash('sha1').update(`${SEED} ${key}`).digest().readUInt32BE() / 2 ** 32;
}

/** Delays the page's API requests, and drops a seeded share of those sent in the background. */
export class UnreliableNetwork {
  /** While false, every request fails although the device reports a connection. */
  isReachable = true;
  private readonly requestCounts = new Map<string, number>();
  private readonly nextFaults = new Map<string, Fault>();

  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    await this.page.route(`${process.env.E2E_API_URL}/**`, (route) => this.handleRoute(route));
  }

  /** `routeName` is a method and a path in which each UUID is `:id`. */
  failNextRequest(routeName: string, fault: Fault): void {
    this.nextFaults.set(routeName, fault);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isReachable = isOnline;
    await this.page.context().setOffline(!isOnline);
  }

  private takeFault(routeName: string, requestKey: string): Fault | undefined {
    const nextFault = this.nextFaults.get(routeName);
    this.nextFaults.delete(routeName);
    const fraction = getSeededFraction(`fault ${requestKey}`);
    if (nextFault || fraction >= FAULT_PROBABILITY || !BACKGROUND_ROUTE_PATTERN.test(routeName)) {
      return nextFault;
    }
    return fraction < FAULT_PROBABILITY / 2 ? 'lostRequest' : 'lostResponse';
  }

  private async handleRoute(route: Route): Promise<void> {
    if (!this.isReachable) return route.abort();
    const request = route.request();
    const path = new URL(request.url()).pathname.replace(UUID_PATTERN, ':id');
    const routeName = `${request.method()} ${path}`;
    const requestCount = (this.requestCounts.get(routeName) ?? 0) + 1;
    this.requestCounts.set(routeName, requestCount);
    const requestKey = `${routeName} ${requestCount}`;

    const fault = this.takeFault(routeName, requestKey);
    const response = fault === 'lostRequest' ? undefined : await route.fetch();
    await delay((MAX_LATENCY_MS * (1 + 2 * getSeededFraction(`latency ${requestKey}`))) / 3);
    return fault ? route.abort() : route.fulfill({ response });
  }
}
