import { groupBy, sortBy, sum, sumBy } from 'es-toolkit';
import type { Random } from 'random-js';
import { createSeededRandom } from '../common/seeded-random.js';
import {
  matchesSource,
  type ExamPattern,
  type PatternSection,
  type QuestionSource,
} from '../exams/exam-pattern.js';
import { LEVELS, type Level } from '../questions/question-content.js';

const MAX_USES_PER_PROBLEM_TYPE = 2;

export interface MockCandidate {
  id: string;
  chapterId: string;
  topicId: string;
  level: Level;
  groupId?: string | null;
  problemTypeId?: string | null;
  /** The number of mocks that already hold the question. Less used questions are preferred. */
  useCount: number;
}

type CountedQuestion = Pick<MockCandidate, 'topicId' | 'problemTypeId'>;

/** A single question, or the questions of a group, which are selected together. */
type SelectionUnit = MockCandidate[];

/**
 * Selects the questions of one mock from `candidates`, following the pattern's topic mix and level
 * weights, and returns their ids by section id. A section runs short when its sources are exhausted.
 * `heldQuestions` are already in the mock, and count toward its use of each topic and problem type.
 */
export function selectMockQuestions(
  pattern: ExamPattern,
  candidates: MockCandidate[],
  seed: string,
  heldQuestions: CountedQuestion[] = [],
): Record<string, string[]> {
  const selector = new MockSelector(pattern, candidates, createSeededRandom(seed));
  selector.recordUses(heldQuestions);
  return Object.fromEntries(
    pattern.sections.map((section) => [section.id, selector.selectSection(section)]),
  );
}

class MockSelector {
  private readonly remainingUnits: Set<SelectionUnit>;
  private readonly selectedCounts = {
    topicId: new Map<string, number>(),
    problemTypeId: new Map<string, number>(),
  };

  constructor(
    private readonly pattern: ExamPattern,
    candidates: MockCandidate[],
    private readonly random: Random,
  ) {
    const sorted = candidates.toSorted((left, right) => (left.id < right.id ? -1 : 1));
    const units = Object.values(groupBy(sorted, (question) => question.groupId ?? question.id));
    this.remainingUnits = new Set(random.shuffle(units));
  }

  selectSection(section: PatternSection): string[] {
    const units: SelectionUnit[] = [];
    const getMissingCount = (): number => section.questionCount - units.flat().length;
    for (const source of section.sources) {
      this.selectUnits([source], Math.min(source.questionCount, getMissingCount()), units);
    }
    // The other sources make up for one that is exhausted, and for an edited `questionCount`.
    if (getMissingCount() > 0) this.selectUnits(section.sources, getMissingCount(), units);

    const ordered = section.isOrderedBySource ? units : this.random.shuffle(units);
    return ordered.flat().map((question) => question.id);
  }

  recordUses(questions: CountedQuestion[]): void {
    for (const question of questions) {
      for (const field of ['topicId', 'problemTypeId'] as const) {
        const key = question[field];
        if (key) this.selectedCounts[field].set(key, this.countSelected(field, question) + 1);
      }
    }
  }

  /** Appends units that hold up to `questionCount` questions to `sectionUnits`. */
  private selectUnits(
    sources: QuestionSource[],
    questionCount: number,
    sectionUnits: SelectionUnit[],
  ): void {
    const pool = [...this.remainingUnits].filter(([question]) =>
      sources.some((source) => matchesSource(source, question)),
    );
    let missingCount = questionCount;
    while (missingCount > 0) {
      const usable = pool.filter((unit) => unit.length <= missingCount && this.isUsable(unit));
      if (usable.length === 0) return;
      const unit = this.findBestUnit(usable, sectionUnits.flat());
      this.remainingUnits.delete(unit);
      this.recordUses(unit);
      sectionUnits.push(unit);
      missingCount -= unit.length;
    }
  }

  private isUsable(unit: SelectionUnit): boolean {
    const isUnderTypeLimit =
      unit.length > 1 || this.countSelected('problemTypeId', unit[0]) < MAX_USES_PER_PROBLEM_TYPE;
    return this.remainingUnits.has(unit) && isUnderTypeLimit;
  }

  /** Applies `criteria` in order; each keeps the units of the lowest cost. */
  private findBestUnit(units: SelectionUnit[], sectionQuestions: MockCandidate[]): SelectionUnit {
    const levelOrder = this.orderLevelsByDeficit(sectionQuestions);
    const criteria: ((question: MockCandidate) => number)[] = [
      (question): number => Number(this.pattern.levelWeights[question.level] === 0),
      (question): number => this.countSelected('problemTypeId', question),
      (question): number => levelOrder.indexOf(question.level),
      (question): number => this.countSelected('topicId', question),
      (question): number => question.useCount,
    ];
    return criteria.reduce((tiedUnits, getCost) => {
      const minCost = tiedUnits.reduce((cost, [item]) => Math.min(cost, getCost(item)), Infinity);
      return tiedUnits.filter(([question]) => getCost(question) === minCost);
    }, units)[0];
  }

  private orderLevelsByDeficit(sectionQuestions: MockCandidate[]): Level[] {
    const { levelWeights } = this.pattern;
    const totalWeight = sum(Object.values(levelWeights));
    // The random term varies which chapter gets which level from one mock to the next.
    const surpluses = LEVELS.map((level) => {
      const actualCount = sumBy(sectionQuestions, (question) => Number(question.level === level));
      const expectedCount = ((sectionQuestions.length + 1) * levelWeights[level]) / totalWeight;
      const surplus = actualCount - expectedCount + this.random.real(0, 1);
      return { level, surplus };
    });
    return sortBy(surpluses, ['surplus']).map(({ level }) => level);
  }

  private countSelected(field: 'topicId' | 'problemTypeId', question: CountedQuestion): number {
    return this.selectedCounts[field].get(question[field] ?? '') ?? 0;
  }
}
