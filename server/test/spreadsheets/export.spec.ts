import { read } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { groupBy, uniqBy } from 'es-toolkit';
import { loadBank } from '../../content/load-bank.js';
import { seedBank } from '../../content/seed/seed-bank.js';
import { createChapter } from '../support/factories.js';
import { downloadFile, dryRunFile, importFile } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const FORMATS = ['csv', 'xlsx'];
const AWKWARD_TEXTS = [
  '=1+1',
  '-5',
  '+91 98',
  '@SUM(A1)',
  "'+' means '×'",
  "' quoted",
  '1/3',
  '007',
  '01-Mar',
  '#NAME?',
  '_x0041_',
  'a, "b"; c\nd',
  '<sup>2</sup> & <b>',
  '25 cm2',
];

const server = useTestServer();
let editor;

/** Returns every question with the external ids of its group, in order. */
async function listQuestions() {
  const rows = await server.query(
    `select coalesce(external_id, id) as key, topic_id, level, group_id, content,
       array_agg(coalesce(external_id, id)) over (partition by coalesce(group_id, id) order by id) as preceding
     from questions join question_versions using (version) where question_id = id order by 1`,
  );
  return rows;
}

function deleteQuestions() {
  return server.query('truncate questions cascade');
}

/** Returns one question of each problem type and topic, with the rest of its group. */
function sampleQuestions(questions) {
  const groups = Object.values(groupBy(questions, ({ groupId, id }) => groupId ?? id));
  return uniqBy(groups, ([{ problemTypeId, topicId }]) => problemTypeId ?? topicId).flat();
}

async function createQuestion(topicId, fields) {
  const text = { en: 'Text' };
  const options = ['1', '2', '3', '4'].map((en) => ({ en }));
  const question = {
    topicId,
    level: 'easy',
    sourceLang: 'en',
    stem: text,
    options,
    correctIndex: 0,
    solution: text,
  };
  await editor.call('POST', '/editor/questions', { ...question, ...fields });
}

beforeEach(async () => {
  editor = await server.createUser({ isEditor: true });
  await deleteQuestions();
});

describe('with the shipped content', () => {
  let bank;

  beforeAll(async () => {
    const { chapters, subjects } = await loadBank();
    const sampled = chapters.map((chapter) => ({
      ...chapter,
      questions: sampleQuestions(chapter.questions),
    }));
    bank = { subjects, chapters: sampled, exams: [], mocks: [] };
  });
  beforeEach(() => seedBank(server.database, bank, server.clock.now()));

  it.each(FORMATS)('importing a %s export changes nothing', async (format) => {
    const report = await dryRunFile(
      editor,
      await downloadFile(editor, `questions?format=${format}`),
    );

    expect(report).toMatchObject({ errors: [], warnings: [], createdCount: 0, updatedCount: 0 });
    expect(report.unchangedCount).toBe(
      bank.chapters.flatMap((chapter) => chapter.questions).length,
    );
  });

  it.each(FORMATS)('a %s export restores passages, tables, figures and groups', async (format) => {
    const original = await listQuestions();
    const file = await downloadFile(editor, `questions?format=${format}`);
    await deleteQuestions();

    expect(await importFile(editor, file)).toMatchObject({ state: 'completed' });
    expect(await listQuestions()).toEqual(original);
    const stimulusKinds = original.flatMap(({ content }) => Object.keys(content.stimulus ?? {}));
    expect(new Set(stimulusKinds)).toEqual(new Set(['passage', 'table', 'figure']));
  });

  it.each(FORMATS)('the %s template imports as it is', async (format) => {
    const report = await dryRunFile(
      editor,
      await downloadFile(editor, `template?format=${format}`),
    );

    expect(report).toMatchObject({ errors: [], warnings: [], createdCount: 2 });
  });
});

describe('with awkward text', () => {
  let topicId;

  beforeEach(async () => {
    const chapter = await createChapter(server, {});
    await server.query(
      `update chapters set title = jsonb_build_object('en', id, 'hi', id) where id = $1`,
      [chapter.id],
    );
    topicId = chapter.topics[0].id;
    for (const en of AWKWARD_TEXTS) {
      const options = [en, '2', '3', '4'].map((option) => ({ en: option }));
      await createQuestion(topicId, {
        stem: { en },
        options,
        stimulus: {
          table: [
            [{ en }, { en: '' }],
            [{ en: '|x|' }, { en }],
          ],
        },
      });
    }
  });

  it.each(FORMATS)('a %s export restores it, and an unfinished draft', async (format) => {
    await createQuestion(topicId, {
      sourceLang: 'both',
      options: [{ en: '1' }, {}, {}, {}],
      solution: {},
    });
    const original = await listQuestions();
    const file = await downloadFile(editor, `questions?format=${format}`);
    await deleteQuestions();

    expect(await importFile(editor, file)).toMatchObject({ state: 'completed' });
    expect(await listQuestions()).toEqual(original);
  });

  it('no CSV cell starts like a formula', async () => {
    const cells = parse(await downloadFile(editor, 'questions?format=csv'), { bom: true }).flat();

    expect(cells).toContain("' =1+1");
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  it('every workbook cell is text without a formula', async () => {
    const workbook = read(await downloadFile(editor, 'questions?format=xlsx'), {
      dense: true,
      cellNF: true,
    });
    const cells = workbook.Sheets.Questions['!data'].flat();

    expect(cells.map((cell) => cell.v)).toContain('=1+1');
    expect(cells.filter((cell) => cell.t !== 's' || cell.z !== '@' || cell.f)).toEqual([]);
  });

  it('an export takes the filters of the question search', async () => {
    await createQuestion(topicId, { level: 'hard', stem: { en: 'The hard one' } });

    const rows = parse(await downloadFile(editor, 'questions?format=csv&level=hard'), {
      bom: true,
      columns: true,
    });

    expect(rows).toMatchObject([{ question_en: 'The hard one', status: 'draft' }]);
  });
});
