import { range } from 'es-toolkit';
import { selectMockQuestions } from './select-mock-questions.js';

const TITLE = { en: 'Maths', hi: 'गणित' };

function createPattern(questionCount) {
  const section = {
    id: 'maths',
    title: TITLE,
    shortTitle: TITLE,
    questionCount,
    marksCorrect: '1',
    marksWrong: '0',
    timingGroupIndex: 0,
    sources: [{ chapterIds: ['chapter'], questionCount }],
  };
  return {
    year: 2027,
    notes: [],
    choices: [],
    timingGroups: [{ durationMin: 60 }],
    sections: [section],
    levelWeights: { easy: 100, medium: 1, hard: 0, advanced: 0 },
  };
}

/** Selects from three questions of one problem type per level, and returns the levels selected. */
function selectLevels(levels, questionCount) {
  const candidates = levels.flatMap((level) =>
    range(3).map((index) => ({
      id: `${level}-${index}`,
      chapterId: 'chapter',
      topicId: 'topic',
      level,
      problemTypeId: level,
      useCount: 0,
    })),
  );
  const { maths } = selectMockQuestions(createPattern(questionCount), candidates, 'seed');
  return maths.map((id) => id.split('-')[0]).toSorted();
}

describe('selectMockQuestions', () => {
  it('takes an unused problem type before it repeats one', () => {
    expect(selectLevels(['easy', 'medium'], 2)).toEqual(['easy', 'medium']);
  });

  it('repeats a problem type before it takes a level of weight 0', () => {
    expect(selectLevels(['easy', 'hard'], 2)).toEqual(['easy', 'easy']);
  });
});
