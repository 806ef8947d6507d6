import type {
  Analysis,
  CatalogEntry,
  AnswerInput,
  Attempt,
  EditorQuestion,
  ErrorCode,
  ImportReport,
  Profile,
  QuestionImport,
  Report,
} from '@/src/lib/api/generated-endpoints';

export interface FakeAttempt extends Omit<Attempt, 'answers' | 'serverTime'> {
  userId: string;
  clientId: string | undefined;
  answers: Map<string, AnswerInput & { savedAt: string }>;
}

export interface FakeLiveExam {
  id: string;
  startTimeMs: number;
  spreadWindowMs: number;
  isCancelled: boolean;
  /** How long after its scheduled time the ranking is published. */
  rankingDelayMs: number;
  registeredUserIds: Set<string>;
}

/** The fake server's rows. A feature's route file adds the fields that it needs. */
export interface FakeState {
  /** By user id. */
  profiles: Map<string, Profile>;
  userIdsByToken: Map<string, string>;
  codesByEmail: Map<string, string>;
  userIdsByReceipt: Map<string, string>;
  importReport?: ImportReport;
  importProgress?: Partial<QuestionImport>;
  attempts: Map<string, FakeAttempt>;
  liveExams: Map<string, FakeLiveExam>;
  questions: Map<string, EditorQuestion>;
  /** Chapters and topics that an editor created. `parentId` is the subject or the chapter. */
  addedCatalogEntries: (CatalogEntry & { parentId: string })[];
  reports: Report[];
  analysis: Analysis;
  bookmarkTimesByQuestionId: Map<string, string>;
}

export interface RouteContext<Body> {
  state: FakeState;
  nowMs: number;
  /** The value of the path's `:id` segment. */
  id: string;
  query: URLSearchParams;
  body: Body;
  token: string;
  /** Returns the session's profile, or throws `unauthenticated`. */
  getProfile: () => Profile;
}

/** Handlers by "METHOD /path". A handler returns the response body or throws `FakeApiError`. */
export type Routes = Record<string, (context: RouteContext<never>) => unknown>;

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`${status} ${code}`);
  }
}
