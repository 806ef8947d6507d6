import uuid from 'react-native-uuid';
import type {
  BilingualText,
  EditorExam,
  ExamPattern,
  PatternSection,
  QuestionSource,
  UpdateExamRequest,
} from '@/src/lib/api/api';

/** A section as typed. A timing group is a section with its own timer and those that follow it. */
export interface SectionValues extends Omit<PatternSection, 'questionCount' | 'timingGroupIndex'> {
  questionCount: string;
  hasOwnTimer: boolean;
  durationMin: string;
}

export interface PatternValues {
  year: string;
  conductingBody: BilingualText;
  officialUrl: string;
  notes: BilingualText[];
  sections: SectionValues[];
}

export function createPatternValues({
  pattern,
  conductingBody,
  officialUrl,
}: EditorExam): PatternValues {
  return {
    year: String(pattern.year),
    conductingBody,
    officialUrl,
    notes: pattern.notes,
    sections: pattern.sections.map(({ timingGroupIndex, ...section }, index) => ({
      ...section,
      questionCount: String(section.questionCount),
      hasOwnTimer: timingGroupIndex !== pattern.sections[index - 1]?.timingGroupIndex,
      durationMin: String(pattern.timingGroups[timingGroupIndex]?.durationMin),
    })),
  };
}

export function createEmptySection(): SectionValues {
  return {
    id: uuid.v4(),
    title: { hi: '', en: '' },
    shortTitle: { hi: '', en: '' },
    questionCount: '',
    marksCorrect: '1',
    marksWrong: '0',
    hasOwnTimer: false,
    durationMin: '',
    sources: [],
  };
}

/** The first section always starts a timer. */
export function getTimingGroupIndex(sections: SectionValues[], sectionIndex: number): number {
  return sections.slice(1, sectionIndex + 1).filter((section) => section.hasOwnTimer).length;
}

/** Takes the fields that the form does not edit from `storedPattern`. */
export function createPattern(storedPattern: ExamPattern, values: PatternValues): ExamPattern {
  return {
    ...storedPattern,
    year: Number(values.year),
    notes: values.notes,
    timingGroups: values.sections
      .filter((section, index) => index === 0 || section.hasOwnTimer)
      .map((section) => ({ durationMin: Number(section.durationMin) })),
    sections: values.sections.map((section, index) => ({
      id: section.id,
      title: section.title,
      shortTitle: section.shortTitle,
      questionCount: Number(section.questionCount),
      marksCorrect: section.marksCorrect,
      marksWrong: section.marksWrong,
      timingGroupIndex: getTimingGroupIndex(values.sections, index),
      sources: section.sources,
      isOrderedBySource: section.isOrderedBySource,
    })),
  };
}

export function createExamInput(
  storedPattern: ExamPattern,
  values: PatternValues,
): Omit<UpdateExamRequest, 'revision'> {
  const { conductingBody, officialUrl } = values;
  return { conductingBody, officialUrl, pattern: createPattern(storedPattern, values) };
}

export function listChapterIds(sources: QuestionSource[]): string[] {
  return [...new Set(sources.flatMap((source) => source.chapterIds))];
}

/** Removes the chapter from the topic mix, or adds it with a share of one question. */
export function toggleChapter(sources: QuestionSource[], chapterId: string): QuestionSource[] {
  if (!listChapterIds(sources).includes(chapterId)) {
    return [...sources, { chapterIds: [chapterId], questionCount: 1 }];
  }
  return sources
    .map((source) => ({
      ...source,
      chapterIds: source.chapterIds.filter((id) => id !== chapterId),
    }))
    .filter((source) => source.chapterIds.length > 0);
}
