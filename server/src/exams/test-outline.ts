import { uniq } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';
import type { ExamPattern, PatternSection } from './exam-pattern.js';

/** The chosen option id for each choice id of a pattern. */
export type SectionChoices = Record<string, string>;

export type OutlineSection = Omit<PatternSection, 'sources' | 'isOrderedBySource'>;

/** The structure of one test as a user takes it. An untimed test has no timing group. */
export interface TestOutline {
  timingGroups: { durationMin: number }[];
  sections: OutlineSection[];
}

export interface TestVariant {
  sectionChoices: SectionChoices;
  outline: TestOutline;
}

/** Returns every combination of section choices; the first is the default. */
export function listSectionChoices(pattern: ExamPattern): SectionChoices[] {
  return pattern.choices.reduce<SectionChoices[]>(
    (combinations, choice) =>
      combinations.flatMap((combination) =>
        choice.options.map((option) => ({ ...combination, [choice.id]: option.id })),
      ),
    [{}],
  );
}

/** Returns the first of `variants` that agrees with `requested`, which may omit any choice. */
export function selectVariant<Variant extends { sectionChoices: SectionChoices }>(
  variants: Variant[],
  requested: SectionChoices = {},
): Variant {
  const variant = variants.find(({ sectionChoices }) =>
    Object.entries(requested).every(
      ([choiceId, optionId]) => sectionChoices[choiceId] === optionId,
    ),
  );
  if (!variant) {
    throw new ApiError('invalid_request', `Unknown sectionChoices ${JSON.stringify(requested)}`);
  }
  return variant;
}

/** Completes `requested` with the default option of each choice that it omits. */
export function resolveSectionChoices(
  pattern: ExamPattern,
  requested?: SectionChoices,
): SectionChoices {
  const variants = listSectionChoices(pattern).map((sectionChoices) => ({ sectionChoices }));
  return selectVariant(variants, requested).sectionChoices;
}

/**
 * Returns the outline of a mock that holds `availableCounts[sectionId]` questions in each section.
 * A section that has too few runs short, and an empty section or timing group is left out.
 */
export function createOutline(
  pattern: ExamPattern,
  sectionChoices: SectionChoices,
  availableCounts: Record<string, number | undefined>,
): TestOutline {
  const sections = selectSections(pattern, sectionChoices)
    .map((section) => ({
      ...section,
      questionCount: Math.min(section.questionCount, availableCounts[section.id] ?? 0),
    }))
    .filter((section) => section.questionCount > 0);
  const usedGroupIndexes = uniq(sections.map((section) => section.timingGroupIndex));
  return {
    timingGroups: usedGroupIndexes.map((index) => pattern.timingGroups[index]),
    sections: sections.map((section) => ({
      id: section.id,
      title: section.title,
      shortTitle: section.shortTitle,
      questionCount: section.questionCount,
      marksCorrect: section.marksCorrect,
      marksWrong: section.marksWrong,
      timingGroupIndex: usedGroupIndexes.indexOf(section.timingGroupIndex),
    })),
  };
}

/** Returns the outline of a mock for each combination of choices; the first is the default. */
export function listVariants(
  pattern: ExamPattern,
  sectionCounts: Record<string, number>,
): TestVariant[] {
  return listSectionChoices(pattern).map((sectionChoices) => ({
    sectionChoices,
    outline: createOutline(pattern, sectionChoices, sectionCounts),
  }));
}

export function selectSections(
  pattern: ExamPattern,
  sectionChoices: SectionChoices,
): PatternSection[] {
  return pattern.choices.reduce((sections, choice) => {
    const optionalIds = choice.options.flatMap((option) =>
      option.sections.map(({ sectionId }) => sectionId),
    );
    const chosenSections = choice.options
      .filter((option) => option.id === sectionChoices[choice.id])
      .flatMap((option) => option.sections)
      .flatMap(({ sectionId, title }) =>
        sections.filter(({ id }) => id === sectionId).map((section) => ({ ...section, title })),
      );
    const firstIndex = sections.findIndex(({ id }) => optionalIds.includes(id));
    return sections
      .filter(({ id }) => !optionalIds.includes(id))
      .toSpliced(firstIndex, 0, ...chosenSections);
  }, pattern.sections);
}
