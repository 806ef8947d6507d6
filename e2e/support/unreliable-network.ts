import type { Page } from '@playwright/test';

export interface UnreliableNetwork {
  /** The server applies the next write to a path that matches `pathPattern`; its response is lost. */
  loseNextResponse: (pathPattern: RegExp) => void;
}

const LATENCY_MS = 400;

/** Delays every API request of `page`. */
export async function simulateUnreliableNetwork(page: Page): Promise<UnreliableNetwork> {
  let lostPathPattern: RegExp | undefined;
  await page.route(`${process.env.E2E_API_URL}/**`, async (route) => {
    const request = route.request();
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (request.method() === 'GET' || !lostPathPattern?.test(new URL(request.url()).pathname)) {
      return route.continue();
    }
    lostPathPattern = undefined;
    await route.fetch();
    return route.abort();
  });
  return { loseNextResponse: (pathPattern) => void (lostPathPattern = pathPattern) };
}
