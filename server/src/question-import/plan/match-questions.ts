import { groupBy, isEqual } from 'es-toolkit';
import { computeSha256 } from '../../common/hash.js';
import type { Executor } from '../../database/database.js';
import type { QuestionContent } from '../../questions/question-content.js';
import { formatContentCells, formatPromptCells } from '../parser/content-cells.js';
import type { ParsedQuestion } from '../parser/parse-question.js';
import {
  listQuestionsByExternalId,
  listVersionsByStem,
  type BankQuestion,
  type BankVersion,
} from './import-bank.repository.js';

export interface MatchedQuestion extends ParsedQuestion {
  /** The question that the row refers to; undefined for a new one. */
  stored?: BankQuestion;
  /** True if the row must not be written: it repeats a row, or its stored question takes precedence. */
  isSkipped?: boolean;
}

/** Matches each row to a stored question: by external id, or else by stimulus, stem and options. */
export async function matchQuestions(
  executor: Executor,
  questions: ParsedQuestion[],
): Promise<MatchedQuestion[]> {
  const matched = await matchByExternalId(executor, questions);
  const unmatched = matched.filter(({ stored, source }) => !stored && !source.hasErrors);
  const versions = await listVersionsByStem(
    executor,
    unmatched.map(({ content }) => content),
  );
  const versionsByPrompt: Partial<Record<string, BankVersion[]>> = groupBy(
    versions,
    ({ content }) => hashPrompt(content),
  );
  const matchedIds = new Set(matched.map(({ stored }) => stored?.id));
  const firstQuestions = new Map<string, ParsedQuestion>();

  for (const question of unmatched) {
    const promptHash = hashPrompt(question.content);
    const hasExternalId = question.source.cells.external_id !== undefined;
    const first = firstQuestions.get(promptHash);
    if (first && !hasExternalId) {
      skipRepeatedRow(question, first);
      continue;
    }
    firstQuestions.set(promptHash, question);
    // A question that has another external id is another question.
    const candidates = (versionsByPrompt[promptHash] ?? []).filter(
      ({ id, externalId }) => !hasExternalId || (externalId === null && !matchedIds.has(id)),
    );
    if (candidates.length === 0) continue;
    const stored = matchByText(question, candidates);
    question.isSkipped ||= matchedIds.has(stored.id);
    matchedIds.add(stored.id);
  }
  return matched;
}

export function hasEqualContent(first: QuestionContent, second: QuestionContent): boolean {
  return isEqual(formatContentCells(first), formatContentCells(second));
}

async function matchByExternalId(
  executor: Executor,
  questions: ParsedQuestion[],
): Promise<MatchedQuestion[]> {
  const externalIds = questions.flatMap(({ source }) =>
    source.hasErrors ? [] : (source.cells.external_id ?? []),
  );
  const storedQuestions = await listQuestionsByExternalId(executor, externalIds);
  const storedByKey = new Map<string | null, BankQuestion>([
    ...storedQuestions.map((stored) => [stored.id, stored] as const),
    ...storedQuestions.map((stored) => [stored.externalId, stored] as const),
  ]);
  const usedKeys = new Set<string>();
  return questions.map((question) => {
    const externalId = question.source.cells.external_id;
    if (externalId === undefined) return question;
    const stored = storedByKey.get(externalId);
    const key = stored?.id ?? externalId;
    if (usedKeys.has(key)) question.source.addError('duplicate_external_id', 'external_id');
    usedKeys.add(key);
    return { ...question, stored };
  });
}

function skipRepeatedRow(question: MatchedQuestion, first: ParsedQuestion): void {
  question.isSkipped = true;
  if (question.content.correctIndex === first.content.correctIndex)
    question.source.addWarning('duplicate_row');
  else question.source.addError('conflicting_row', 'answer');
}

/**
 * A match by text changes only a draft, and never back to one of its past versions: importing an
 * old file again must not undo a correction.
 */
function matchByText(question: MatchedQuestion, versions: BankVersion[]): BankVersion {
  const stored = versions.find((version) => version.isCurrent) ?? versions[0];
  const equalVersions = versions.filter(({ content }) =>
    hasEqualContent(content, question.content),
  );
  const isCurrent = equalVersions.some((version) => version.isCurrent);
  const isOutdated = !stored.isCurrent || (!isCurrent && equalVersions.length > 0);
  question.stored = stored;
  question.isSkipped = isOutdated || stored.status !== 'draft';
  if (question.isSkipped && !isCurrent) question.source.addWarning('stored_version_kept');
  return stored;
}

function hashPrompt(content: QuestionContent): string {
  return computeSha256(JSON.stringify(formatPromptCells(content)));
}
