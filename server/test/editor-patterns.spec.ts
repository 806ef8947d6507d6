import { EXAMS } from '../content/exams/index.js';
import { findPatternDefects, patternSchema } from '../src/editor/patterns/pattern-input.js';
import { useEditor } from './support/editor.js';
import { createLiveExam, createMock, seedContent } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);
let mock;

beforeEach(async () => {
  mock = await createMock(server, { sections: [{}, {}], durationsMin: [20, 25] });
});

describe('pattern preview', () => {
  it('gives exact totals and the mocks that would not fit, and saves nothing', async () => {
    const { pattern } = await editor.buildExamForm(mock.examId, ({ sections }) =>
      Object.assign(sections[0], { questionCount: 12, marksCorrect: '1/3' }),
    );

    expect(
      await editor.call('POST', `/editor/exams/${mock.examId}/preview`, { pattern }),
    ).toMatchObject({
      totals: { questionCount: 22, maxScore: 24, durationMin: 45 },
      sections: [{ maxScore: 4 }, { maxScore: 20 }],
      misfitMocks: [{ id: mock.id, missingCount: 2 }],
      defects: [],
    });
    expect((await editor.getMock(mock.id)).fitsPattern).toBe(true);
  });
});

describe('pattern edit', () => {
  it('applies to new attempts and not to past results', async () => {
    const user = await server.createUser();
    const pastResult = await user.takeTest('mock', mock.id, 'cw');

    await editor.editPattern(mock.examId, ({ sections }) => (sections[0].marksWrong = '1/3'));

    expect((await user.takeTest('mock', mock.id, 'cw')).score).toBe(1.67);
    expect((await user.getResult(pastResult)).score).toBe(1.5);
  });

  it('counts the mocks that no longer fit', async () => {
    await editor.editPattern(mock.examId, ({ sections }) => (sections[0].questionCount = 9));

    const { items } = await editor.get('/editor/exams');

    expect(items.find(({ id }) => id === mock.examId)).toMatchObject({
      questionCount: 19,
      misfitMockCount: 1,
    });
  });

  it('refuses a stale revision', async () => {
    const form = await editor.buildExamForm(mock.examId, (pattern) => (pattern.year = 2029));
    await editor.editPattern(mock.examId, (pattern) => (pattern.year = 2028));

    expect(await editor.getError('PUT', `/editor/exams/${mock.examId}`, form)).toBe(
      '409 edit_conflict',
    );
  });

  it('is not overwritten by a later seed', async () => {
    await editor.editPattern(mock.examId, (pattern) => (pattern.year = 2028));

    await seedContent(server, { chapters: [mock.chapter], exams: [{ ...mock.exam, name: 'New' }] });

    expect((await editor.get(`/editor/exams/${mock.examId}`)).pattern.year).toBe(2028);
  });

  it('moves the end of an unopened live exam that has several timing groups', async () => {
    const exam = await createLiveExam(server, {
      startsInMin: 30,
      sections: [{}, {}],
      durationsMin: [20, 25],
    });

    await editor.editPattern(
      exam.mock.examId,
      ({ timingGroups }) => (timingGroups[0].durationMin = 35),
    );

    expect((await editor.get(`/live/${exam.id}`)).endsAt).toBe('2027-03-01T06:00:00.000Z');
  });

  it.each([
    [{ marksWrong: '1/0' }, 'sections.1.marksWrong', 'invalid_format'],
    [{ marksWrong: '-1' }, 'sections.1.marksWrong', 'invalid_format'],
    [{ marksCorrect: '0.0' }, 'sections.1.marksCorrect', 'zero_marks'],
    [{ marksCorrect: '1/97', marksWrong: '1/89' }, 'sections', 'marks_too_fine'],
    [{ id: 'section-0' }, 'sections.1.id', 'duplicate_id'],
    [{ questionCount: 491 }, 'sections', 'too_many_questions'],
    [{ timingGroupIndex: 0 }, 'timingGroups.1', 'empty_timing_group'],
    [{ timingGroupIndex: 2 }, 'sections.1.timingGroupIndex', 'unknown_timing_group'],
    [
      { sources: [{ chapterIds: ['unknown'], questionCount: 1 }] },
      'sections.1.sources.0',
      'empty_source',
    ],
  ])('refuses a section with %j', async (fields, expectedPath, expectedCode) => {
    const form = await editor.buildExamForm(mock.examId, ({ sections }) =>
      Object.assign(sections[1], fields),
    );

    const { body } = await editor.send('PUT', `/editor/exams/${mock.examId}`, form);

    expect(body.details).toContainEqual({ path: `pattern.${expectedPath}`, code: expectedCode });
  });

  it.each(['ftp://board.example', 'board'])('refuses the officialUrl %s', async (officialUrl) => {
    const form = { ...(await editor.get(`/editor/exams/${mock.examId}`)), officialUrl };

    expect(await editor.getError('PUT', `/editor/exams/${mock.examId}`, form)).toBe(
      '400 invalid_request',
    );
  });
});

describe('shipped patterns', () => {
  it.each(EXAMS)('$id passes the form unchanged', ({ pattern }) => {
    const catalog = pattern.sections
      .flatMap((section) => section.sources)
      .map(({ chapterIds, topicIds }) => ({
        chapterId: chapterIds[0],
        topicId: topicIds?.[0] ?? '',
      }));

    expect(patternSchema.parse(pattern)).toEqual(pattern);
    expect(findPatternDefects(pattern, catalog)).toEqual([]);
  });
});
