import type { Level } from '../../../../src/questions/question-content.js';
import type { ProblemType } from '../../problem-type.js';

export type Generate = ProblemType['generate'];

/** Builds the problem types of one level from a map of type id to generate function. */
export function createLevelTypes(
  level: Level,
  generators: Record<string, Generate>,
  topicId?: string,
): ProblemType[] {
  return Object.entries(generators).map(([id, generate]) => ({ id, level, topicId, generate }));
}
