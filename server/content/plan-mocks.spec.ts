import { countBy, groupBy, keyBy, uniq } from 'es-toolkit';
import { loadBank } from './load-bank.js';

const { chapters, exams, mocks } = await loadBank();
const allQuestions = chapters.flatMap((chapter) => chapter.questions);
const questionsById = keyBy(allQuestions, (question) => question.id);

function getQuestions(mock) {
  return Object.values(mock.questionIds)
    .flat()
    .map((id) => questionsById[id]);
}

describe.each(exams.map((exam) => exam.id))('the mocks of %s', (examId) => {
  const examMocks = mocks.filter((mock) => mock.examId === examId);

  it('include 6 published ones', () => {
    expect(examMocks.filter((mock) => mock.status === 'published')).toHaveLength(6);
  });

  it('repeat no question', () => {
    const questions = examMocks.flatMap(getQuestions);

    expect(uniq(questions)).toHaveLength(questions.length);
  });

  it('use no problem type more than twice outside a group', () => {
    const typeCounts = examMocks.flatMap((mock) => {
      const singles = getQuestions(mock).filter((item) => item.problemTypeId && !item.groupId);
      return Object.values(countBy(singles, (question) => question.problemTypeId));
    });

    expect(Math.max(...typeCounts)).toBeLessThanOrEqual(2);
  });

  it('keep each group whole and consecutive', () => {
    const groups = groupBy(allQuestions, (question) => question.groupId ?? question.id);
    for (const questions of examMocks.map(getQuestions)) {
      const groupIds = uniq(questions.map((question) => question.groupId ?? question.id));

      expect(questions.map(({ id }) => id)).toEqual(
        groupIds.flatMap((groupId) => groups[groupId].map(({ id }) => id)),
      );
    }
  });
});

it('gives each live mock questions that no other mock has', () => {
  const liveMocks = mocks.filter((mock) => mock.status === 'draft');
  const useCounts = countBy(mocks.flatMap(getQuestions), (question) => question.id);

  expect(liveMocks.map((mock) => mock.examId)).toEqual([
    'ssc-cgl',
    'rrb-ntpc',
    'up-police-constable',
  ]);
  expect(uniq(liveMocks.flatMap(getQuestions).map(({ id }) => useCounts[id]))).toEqual([1]);
});

it('makes SSC CGL harder than SSC MTS', () => {
  const getHardShare = (examId) => {
    const questions = mocks.filter((mock) => mock.examId === examId).flatMap(getQuestions);
    return (
      questions.filter(({ level }) => ['hard', 'advanced'].includes(level)).length /
      questions.length
    );
  };

  expect(getHardShare('ssc-cgl')).toBeGreaterThan(0.45);
  expect(getHardShare('ssc-mts')).toBeLessThan(0.15);
});
