import { FakeApiError, type FakeState, type Routes } from './fake-api-types';
import { accountRoutes } from './routes/account-routes';
import { attemptRoutes } from './routes/attempt-routes';
import { authRoutes } from './routes/auth-routes';
import { createFakeQuestions, editorQuestionRoutes } from './routes/editor-question-routes';
import { editorTestRoutes } from './routes/editor-test-routes';
import { importRoutes } from './routes/import-routes';
import { liveRoutes } from './routes/live-routes';
import { mockRoutes } from './routes/mock-routes';
import { reportRoutes } from './routes/report-routes';
import { resultRoutes } from './routes/result-routes';
import { studyRoutes } from './routes/study-routes';
import { EMPTY_ANALYSIS } from './study-fixtures';

const routes: Routes = {
  ...accountRoutes,
  ...authRoutes,
  ...editorQuestionRoutes,
  ...editorTestRoutes,
  ...importRoutes,
  ...mockRoutes,
  ...attemptRoutes,
  ...reportRoutes,
  ...resultRoutes,
  ...liveRoutes,
  ...studyRoutes,
};

/**
 * - `unreachable`: the request fails at once.
 * - `unresponsive`: the request hangs until the client aborts it.
 * - `lostResponse`: the server handles the request, and the response is lost.
 * - An error: the server answers with it.
 */
export type Failure = 'unreachable' | 'unresponsive' | 'lostResponse' | FakeApiError;

export interface LoggedRequest {
  /** The matched key of the route table, such as "PUT /attempts/:id/answers". */
  route: string;
  body: unknown;
}

function matchRoute(method: string, pathname: string): { route: string; id: string } | undefined {
  for (const route of Object.keys(routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(
      `${method} ${pathname}`,
    );
    if (match) return { route, id: match[1] ?? '' };
  }
  return undefined;
}

/** Resolves after `durationMs`, or never when it is infinite. Rejects when `signal` aborts. */
function delayUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
    if (durationMs === 0) resolve();
    else if (Number.isFinite(durationMs)) setTimeout(resolve, durationMs);
  });
}

/** An in-memory API for Jest. It keeps the routes' state; scores and ranks come from fixtures. */
export class FakeApi {
  readonly state: FakeState = {
    profiles: new Map(),
    userIdsByToken: new Map(),
    codesByEmail: new Map(),
    userIdsByReceipt: new Map(),
    attempts: new Map(),
    liveExams: new Map(),
    questions: createFakeQuestions(),
    addedCatalogEntries: [],
    reports: [],
    analysis: EMPTY_ANALYSIS,
    bookmarkTimesByQuestionId: new Map(),
  };
  /** The requests that reached the server, in order. */
  readonly requests: LoggedRequest[] = [];
  /** The time between handling a request and delivering its response. */
  latencyMs = 0;
  failure: Failure | null = null;
  private clockOffsetMs = 0;

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  advanceClock(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  /** Makes every existing token answer 401. */
  expireSessions(): void {
    this.state.userIdsByToken.clear();
  }

  async fetch(request: Request): Promise<Response> {
    const { failure, latencyMs } = this;
    if (failure === 'unresponsive') await delayUnlessAborted(Infinity, request.signal);
    if (failure === 'unreachable') throw new TypeError('Network request failed');

    const response =
      failure instanceof FakeApiError
        ? this.createErrorResponse(failure)
        : this.handleRequest(request, await request.text());
    await delayUnlessAborted(latencyMs, request.signal);
    if (failure === 'lostResponse') throw new TypeError('Network request failed');
    return response;
  }

  private handleRequest(request: Request, bodyText: string): Response {
    const { pathname, searchParams } = new URL(request.url);
    const match = matchRoute(request.method, pathname);
    if (!match) {
      return this.createErrorResponse(new FakeApiError(404, 'not_found'));
    }
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body: unknown = isJson && bodyText ? JSON.parse(bodyText) : undefined;
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    this.requests.push({ route: match.route, body });
    try {
      const result = routes[match.route]?.({
        state: this.state,
        nowMs: this.getTimeMs(),
        id: match.id,
        query: searchParams,
        body: body as never,
        token,
        getProfile: () => {
          const profile = this.state.profiles.get(this.state.userIdsByToken.get(token) ?? '');
          if (!profile) throw new FakeApiError(401, 'unauthenticated');
          return profile;
        },
      });
      return this.createResponse(200, result ?? null);
    } catch (error) {
      if (error instanceof FakeApiError) return this.createErrorResponse(error);
      throw error;
    }
  }

  private createErrorResponse({
    status,
    code,
    message,
    retryAfterSeconds,
  }: FakeApiError): Response {
    return this.createResponse(status, { code, message, retryAfterSeconds });
  }

  private createResponse(status: number, body: unknown): Response {
    return new Response(JSON.stringify(body), {
      status,
      headers: { 'X-Server-Time': new Date(this.getTimeMs()).toISOString() },
    });
  }
}
