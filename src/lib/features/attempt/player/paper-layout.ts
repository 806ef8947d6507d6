import type { Paper, PaperQuestion, Section } from '@/src/lib/api/api';

export interface SectionLayout {
  section: Section;
  /** The index in the paper of the section's first question. */
  firstIndex: number;
  questions: PaperQuestion[];
}

/** The question on screen, and its position in the paper. */
export interface Position {
  questionIndex: number;
  question: PaperQuestion;
  sectionLayout: SectionLayout;
  /** Null at the first question of the open timing group. */
  previousIndex: number | null;
  /** Null at the last question of the open timing group. */
  nextIndex: number | null;
}

export function createSectionLayouts(paper: Paper): SectionLayout[] {
  return paper.sections.map((section, sectionIndex) => ({
    section,
    firstIndex: paper.questions.findIndex((question) => question.sectionIndex === sectionIndex),
    questions: paper.questions.filter((question) => question.sectionIndex === sectionIndex),
  }));
}

export function getGroupLayouts(
  layouts: SectionLayout[],
  timingGroupIndex: number,
): SectionLayout[] {
  return layouts.filter(({ section }) => section.timingGroupIndex === timingGroupIndex);
}

/** Returns the position at `savedIndex`, or the group's first one if that is outside the group. */
export function getPosition(groupLayouts: SectionLayout[], savedIndex: number): Position {
  const entries = groupLayouts.flatMap((sectionLayout) =>
    sectionLayout.questions.map((question, offset) => ({
      questionIndex: sectionLayout.firstIndex + offset,
      question,
      sectionLayout,
    })),
  );
  const entryIndex = Math.max(
    0,
    entries.findIndex((entry) => entry.questionIndex === savedIndex),
  );
  const entry = entries[entryIndex];
  if (!entry) {
    throw new Error('groupLayouts contains no question.');
  }
  return {
    ...entry,
    previousIndex: entries[entryIndex - 1]?.questionIndex ?? null,
    nextIndex: entries[entryIndex + 1]?.questionIndex ?? null,
  };
}
