import type { Executor } from '../../database/database.js';
import type { topics } from '../../database/schema/content.js';
import type { QuestionDraft } from '../../editor/questions/write-questions.js';
import { getLanguages } from '../../questions/question-content.js';
import { findQuestionDefects } from '../../questions/question-defects.js';
import { IssueLog } from '../import-issues.js';
import { MAX_LISTED_ISSUE_COUNT } from '../import-limits.js';
import type { Column } from '../parser/columns.js';
import { formatContentCells, getDefectColumn } from '../parser/content-cells.js';
import { parseQuestionFile, type ParsedFile } from '../parser/parse-question-file.js';
import type { ImportOptions, ImportReport } from '../question-import.schemas.js';
import { loadCatalog, type BankQuestion } from './import-bank.repository.js';
import { hasEqualContent, matchQuestions, type MatchedQuestion } from './match-questions.js';
import { resolveGroupIds } from './resolve-groups.js';
import { TopicResolver } from './topic-resolver.js';

const PREVIEW_QUESTION_COUNT = 5;

export interface ImportPlan {
  report: ImportReport;
  /** The questions to create or update. */
  drafts: QuestionDraft[];
  generalTopics: (typeof topics.$inferInsert)[];
}

/** Parses the file and compares it with the bank. It writes nothing, so it is also the dry run. */
export async function planImport(
  executor: Executor,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportPlan> {
  const log = new IssueLog();
  const file = await parseQuestionFile(bytes, log);
  const questions = await matchQuestions(executor, file.questions);
  const writable = questions.filter(({ source, isSkipped }) => !source.hasErrors && !isSkipped);
  for (const question of writable) {
    if (question.stored) checkUpdate(question, question.stored);
  }
  const planner = new DraftPlanner(
    options,
    log,
    new TopicResolver(await loadCatalog(executor), options.defaultChapterId, log),
    await resolveGroupIds(executor, writable),
  );
  for (const question of questions) planner.addQuestion(question);
  return planner.createPlan(file);
}

class DraftPlanner {
  private readonly drafts: QuestionDraft[] = [];
  private readonly counts = {
    createdCount: 0,
    updatedCount: 0,
    updatedPublishedCount: 0,
    unchangedCount: 0,
  };
  private needsDefaultLevel = false;

  constructor(
    private readonly options: ImportOptions,
    private readonly log: IssueLog,
    private readonly topicResolver: TopicResolver,
    private readonly groupIds: Map<string, string>,
  ) {}

  addQuestion(question: MatchedQuestion): void {
    const { source, stored, isSkipped } = question;
    const status = source.cells.status?.toLowerCase();
    if (status && status !== (stored?.status ?? 'draft')) {
      this.log.warnings.addOnce(source.createIssue('status_ignored', 'status'));
    }
    const draft = isSkipped ? undefined : this.createDraft(question);
    if (source.hasErrors) return;
    if (isSkipped || (draft && stored && isUnchanged(draft, stored))) this.counts.unchangedCount++;
    else if (draft) {
      this.drafts.push(draft);
      this.counts[stored ? 'updatedCount' : 'createdCount']++;
      if (stored?.status === 'published') this.counts.updatedPublishedCount++;
    }
  }

  createPlan({ questions, ignoredColumns }: ParsedFile): ImportPlan {
    const { log, topicResolver } = this;
    const validQuestions = questions.filter(({ source }) => !source.hasErrors);
    const report: ImportReport = {
      rowCount: questions.length,
      ...this.counts,
      errorCount: log.errors.count,
      warningCount: log.warnings.count,
      errors: log.errors.listInRowOrder(),
      warnings: log.warnings.listInRowOrder(),
      needsDefaultChapter: topicResolver.needsDefaultChapter,
      needsDefaultLevel: this.needsDefaultLevel,
      unknownChapters: [...topicResolver.unknownChapters.values()].slice(0, MAX_LISTED_ISSUE_COUNT),
      unknownTopics: [...topicResolver.unknownTopics.values()].slice(0, MAX_LISTED_ISSUE_COUNT),
      ignoredColumns,
      preview: validQuestions.slice(0, PREVIEW_QUESTION_COUNT).map(({ content }) => content),
    };
    return {
      report,
      drafts: this.drafts,
      generalTopics: [...topicResolver.generalTopics.values()],
    };
  }

  private createDraft({
    source,
    content,
    stored,
    groupLabel,
    level: rowLevel,
  }: MatchedQuestion): QuestionDraft | undefined {
    const topicId = this.topicResolver.resolveTopicId(source, stored?.topicId);
    const level = rowLevel ?? stored?.level ?? this.options.defaultLevel;
    if (!level && !source.cells.level) {
      this.needsDefaultLevel = true;
      if (source.header.hasColumn('level')) source.addError('missing_level', 'level');
      else this.log.errors.addOnce({ code: 'missing_level' });
    }
    if (!topicId || !level) return undefined;

    const { external_id: rowId } = source.cells;
    const keepsGroup = !source.header.hasColumn('group') && stored?.groupId;
    return {
      id: stored?.id,
      externalId: rowId && rowId !== stored?.id ? rowId : (stored?.externalId ?? null),
      groupId: keepsGroup || (this.groupIds.get(groupLabel ?? '') ?? null),
      topicId,
      level,
      content: stored && hasEqualContent(stored.content, content) ? stored.content : content,
    };
  }
}

function isUnchanged(draft: QuestionDraft, stored: BankQuestion): boolean {
  const keys = ['externalId', 'groupId', 'topicId', 'level', 'content'] as const;
  return keys.every((key) => draft[key] === stored[key]);
}

/** An update replaces the whole content, so it must not drop what the file has no column for. */
function checkUpdate({ source, content }: MatchedQuestion, stored: BankQuestion): void {
  const figure = content.stimulus?.figure ?? stored.content.stimulus?.figure;
  if (figure) content.stimulus = { ...content.stimulus, figure };

  const cells = formatContentCells(content);
  const lostColumns = (Object.keys(formatContentCells(stored.content)) as Column[]).filter(
    (column) => !cells[column],
  );
  const absentColumn = lostColumns.find(
    (column) => !source.header.hasColumn(source.header.resolveColumn(column)),
  );
  if (absentColumn) return source.addError('would_lose_text', absentColumn);
  if (stored.status !== 'published') return;

  for (const { path } of findQuestionDefects(content))
    source.addError('published_incomplete', getDefectColumn(path));
  // Only the language column can declare that a published question gives up a language.
  const lostLanguage = getLanguages(stored.content.sourceLang).find(
    (language) => !getLanguages(content.sourceLang).includes(language),
  );
  if (lostLanguage && !source.cells.language)
    source.addError('published_incomplete', `question_${lostLanguage}`);
}
