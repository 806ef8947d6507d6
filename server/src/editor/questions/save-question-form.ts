import { eq } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import type { LocalizedText } from '../../common/localized-text.js';
import { questions, topics } from '../../database/schema/content.js';
import { requireFound } from '../../http/api-error.js';
import { getLanguages, type QuestionContent } from '../../questions/question-content.js';
import { requireRevision, type EditContext } from '../edit-runner.js';
import type { QuestionInput, UpdateQuestionRequest } from './editor-questions.schemas.js';
import { lockQuestions, writeQuestions, type StoredQuestion } from './write-questions.js';

/** Writes the question `id`, or a new one, and returns its id. */
export async function saveQuestionForm(
  { transaction, editorId, now }: EditContext,
  id: string | undefined,
  input: QuestionInput,
): Promise<string> {
  const { topicId, level } = input;
  const [topic] = await transaction.select().from(topics).where(eq(topics.id, topicId));
  requireFound(topic, 'topic', topicId);
  const draft = { id, topicId, level, content: createContent(input) };
  const [written] = await writeQuestions(transaction, [draft], editorId, now);
  return written.id;
}

export async function updateQuestion(
  context: EditContext,
  questionId: string,
  request: UpdateQuestionRequest,
): Promise<void> {
  const stored = await lockQuestion(context, questionId);
  requireRevision(stored.revision, request.revision);
  await saveQuestionForm(context, questionId, request);
}

export async function lockQuestion(
  { transaction }: EditContext,
  questionId: string,
): Promise<StoredQuestion> {
  const rows = await lockQuestions(transaction, eq(questions.id, questionId));
  return requireFound(rows.at(0), 'question', questionId);
}

/** A form sends every field. Empty ones are omitted, so that saving it unchanged adds no version. */
function createContent(input: QuestionInput): QuestionContent {
  const { sourceLang, correctIndex, stimulus: { passage, table } = {} } = input;
  const emptyCell = Object.fromEntries(getLanguages(sourceLang).map((language) => [language, '']));
  return {
    sourceLang,
    stimulus: {
      passage: passage?.hi || passage?.en ? omitEmptyTexts(passage) : undefined,
      table: table?.length
        ? table.map((row) => row.map((cell) => ({ ...emptyCell, ...omitEmptyTexts(cell) })))
        : undefined,
    },
    stem: omitEmptyTexts(input.stem),
    options: input.options.map(omitEmptyTexts),
    correctIndex,
    solution: omitEmptyTexts(input.solution),
  };
}

function omitEmptyTexts(text: LocalizedText): LocalizedText {
  return pickBy(text, Boolean);
}
