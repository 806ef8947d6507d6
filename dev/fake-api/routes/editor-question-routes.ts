import type {
  BulkStatusRequest,
  Catalog,
  CatalogEntry,
  CatalogTopic,
  CreateChapterRequest,
  CreateQuestionRequest,
  CreateTopicRequest,
  EditorQuestion,
  QuestionCount,
  QuestionDefect,
  QuestionPage,
  QuestionStatus,
  QuestionStatusRequest,
  StatusChange,
  TitleInput,
  UpdateQuestionRequest,
} from '@/src/lib/api/generated-endpoints';
import { createPage } from '../create-page';
import { FakeApiError, type FakeState, type RouteContext, type Routes } from '../fake-api-types';
import { TIMED_PAPER } from '../fixtures';

const PAGE_SIZE = '5';
const PUBLISHED_COUNT = 2;

const QUESTION_FIELDS = {
  subjectId: 'maths',
  chapterId: 'percentage',
  chapterTitle: { en: 'Percentage', hi: 'प्रतिशत' },
  topicId: 'percentage-change',
  topicTitle: { en: 'Percentage change', hi: 'प्रतिशत परिवर्तन' },
  level: 'easy',
  status: 'draft',
  correctIndex: 0,
  solution: { en: 'Solution', hi: 'हल' },
  isReserved: false,
  isComplete: true,
  externalId: null,
  revision: 1,
  version: 1,
  groupSize: 1,
  defects: [],
  mocks: [],
  updatedAt: '2027-01-05T10:00:00.000Z',
  updatedByName: null,
} satisfies Partial<EditorQuestion>;

/** The questions of `TIMED_PAPER` by id. q1 and q2 are published, and the others are drafts. */
export function createFakeQuestions(): Map<string, EditorQuestion> {
  return new Map(
    TIMED_PAPER.questions.map((question, index) => [
      question.id,
      { ...QUESTION_FIELDS, ...question, status: index < PUBLISHED_COUNT ? 'published' : 'draft' },
    ]),
  );
}

export function getFakeQuestion(state: FakeState, id: string): EditorQuestion {
  const question = state.questions.get(id);
  if (!question) throw new FakeApiError(404, 'not_found');
  return question;
}

/** Applies `changes` and raises the revision. Only an empty English solution counts as a defect. */
export function changeFakeQuestion(
  state: FakeState,
  id: string,
  changes: Partial<EditorQuestion>,
): EditorQuestion {
  const stored = getFakeQuestion(state, id);
  if ((changes.revision ?? stored.revision) !== stored.revision) {
    throw new FakeApiError(409, 'edit_conflict');
  }
  const question = { ...stored, ...changes, revision: stored.revision + 1 };
  const defects: QuestionDefect[] =
    question.solution.en === '' ? [{ path: 'solution.en', code: 'missing_text' }] : [];
  state.questions.set(id, { ...question, defects, isComplete: defects.length === 0 });
  return getFakeQuestion(state, id);
}

function searchQuestions(state: FakeState, query: URLSearchParams): EditorQuestion[] {
  return [...state.questions.values()].filter(
    (question) =>
      Object.values(question.stem).some((text) => text.includes(query.get('search') ?? '')) &&
      (['status', 'level', 'chapterId'] as const).every(
        (name) => !query.has(name) || query.get(name) === question[name],
      ),
  );
}

function changeStatuses(state: FakeState, ids: string[], status: QuestionStatus): StatusChange {
  const allowedIds = ids.filter(
    (id) => status !== 'published' || getFakeQuestion(state, id).isComplete,
  );
  for (const id of allowedIds) changeFakeQuestion(state, id, { status });
  return {
    changedCount: allowedIds.length,
    incompleteCount: ids.length - allowedIds.length,
    replacedCount: 0,
    shortMocks: [],
  };
}

function createCatalog(state: FakeState): Catalog {
  const { subjectId, chapterId, chapterTitle, topicId, topicTitle } = QUESTION_FIELDS;
  const questionCount = state.questions.size;
  const listAddedEntries = (parentId: string): CatalogTopic[] =>
    state.addedCatalogEntries
      .filter((entry) => entry.parentId === parentId)
      .map(({ id, title }) => ({ id, title, questionCount: 0 }));
  const topics = [
    { id: topicId, title: topicTitle, questionCount },
    ...listAddedEntries(chapterId),
  ];
  const chapters = [
    { id: chapterId, title: chapterTitle, questionCount, topics },
    ...listAddedEntries(subjectId).map((entry) => ({
      ...entry,
      topics: listAddedEntries(entry.id),
    })),
  ];
  return {
    subjects: [{ id: subjectId, title: { en: 'Maths', hi: 'गणित' }, questionCount, chapters }],
  };
}

function addCatalogEntry(state: FakeState, parentId: string, title: TitleInput): CatalogEntry {
  const entries = state.addedCatalogEntries;
  const titles = [QUESTION_FIELDS.chapterTitle, ...entries.map((entry) => entry.title)];
  if (titles.some(({ en }) => en === title.en)) throw new FakeApiError(409, 'duplicate_title');
  const id = `entry-${entries.length + 1}`;
  entries.push({ id, title, parentId });
  return { id, title };
}

export const editorQuestionRoutes: Routes = {
  'GET /editor/catalog': ({ state }): Catalog => createCatalog(state),
  'POST /editor/chapters': ({ state, body }: RouteContext<CreateChapterRequest>): CatalogEntry =>
    addCatalogEntry(state, body.subjectId, body.title),
  'POST /editor/topics': ({ state, body }: RouteContext<CreateTopicRequest>): CatalogEntry =>
    addCatalogEntry(state, body.chapterId, body.title),
  'GET /editor/questions': ({ state, query }): QuestionPage =>
    createPage(
      searchQuestions(state, query),
      new URLSearchParams([...query, ['limit', PAGE_SIZE]]),
    ),
  'GET /editor/questions/count': ({ state, query }): QuestionCount => ({
    matchCount: searchQuestions(state, query).length,
    isBulkAllowed: true,
  }),
  'GET /editor/questions/:id': ({ state, id }): EditorQuestion => getFakeQuestion(state, id),
  'POST /editor/questions': ({
    state,
    body,
  }: RouteContext<CreateQuestionRequest>): EditorQuestion => {
    const id = `q-${body.clientId}`;
    state.questions.set(id, { ...QUESTION_FIELDS, ...body, id });
    return changeFakeQuestion(state, id, {});
  },
  'PUT /editor/questions/:id': ({
    state,
    id,
    body,
  }: RouteContext<UpdateQuestionRequest>): EditorQuestion => changeFakeQuestion(state, id, body),
  'PUT /editor/questions/:id/status': ({
    state,
    id,
    body,
  }: RouteContext<QuestionStatusRequest>): StatusChange => changeStatuses(state, [id], body.status),
  'POST /editor/questions/status': ({
    state,
    body,
  }: RouteContext<BulkStatusRequest>): StatusChange => {
    const query = new URLSearchParams(
      Object.entries(body.filter ?? {}).map(([name, value]) => [name, String(value)]),
    );
    const ids = body.questionIds ?? searchQuestions(state, query).map(({ id }) => id);
    return changeStatuses(state, ids, body.status);
  },
};
