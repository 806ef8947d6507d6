import { expect, it } from 'vitest';
import { generateChapter } from './generate-chapter.js';

/**
 * Declares one test per problem type. `verifiers[problemType.id](parameters, optionText)` decides
 * by a method independent of the generator whether an English option is correct, and must accept
 * the key and no other option of every shipped question.
 */
export function verifyKeys(generator, verifiers) {
  const { questions } = generateChapter(generator);

  it.each(generator.problemTypes.map((type) => type.id))(
    '%s has exactly one correct option, the key',
    (typeId) => {
      const typeQuestions = questions.filter(
        (question) => question.problemTypeId === `${generator.id}-${typeId}`,
      );
      expect(typeQuestions).not.toHaveLength(0);
      for (const { id, parameters, options, correctIndex } of typeQuestions) {
        const acceptedIndexes = [0, 1, 2, 3].filter((index) =>
          verifiers[typeId](parameters, options[index].en),
        );
        expect(acceptedIndexes, id).toEqual([correctIndex]);
      }
    },
  );
}
