import type { BilingualText } from '../src/common/localized-text.js';
import type { Level, QuestionContent } from '../src/questions/question-content.js';

export interface ContentTopic {
  id: string;
  title: BilingualText;
}

export interface ContentQuestion extends QuestionContent {
  id: string;
  topicId: string;
  level: Level;
  /** Shared by the consecutive questions of one passage, table or figure. */
  groupId?: string;
  /** The generator problem type; absent for an individually written question. */
  problemTypeId?: string;
  /** True for a question that a draft live-exam mock may take. It is not in the minimum counts. */
  isReserved: boolean;
}

export interface ChapterMetadata {
  id: string;
  subjectId: string;
  title: BilingualText;
  topics: ContentTopic[];
}

export interface ContentChapter extends ChapterMetadata {
  questions: ContentQuestion[];
}
