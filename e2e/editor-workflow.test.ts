import type { EditorLiveExamPage, EditorMock } from '@/src/lib/api/generated-endpoints';
import { callApi, getOpenAttempt } from './support/backend';
import { expect, test } from './support/fixtures';
import { chooseFile, selectChoice } from './support/import';
import { advanceServerClockTo, MINUTE_MS } from './support/live';
import { answerQuestions, getButton } from './support/player';

const MOCK_TITLE = 'MTS Sunday Live';

const SPREADSHEET_LINES = [
  'question_en;question_hi;option a;option b;option c;option d;answer;solution',
  ...Array.from({ length: 60 }, (_, index) => {
    const value = index + 11;
    return [
      `What is 1% of ${value}00 tamarinds?`,
      `${value}00 इमलियों का 1% कितना है?`,
      ...[value - 1, value, value + 1, value + 2],
      'b',
      `${value}00 ÷ 100 = ${value}`,
    ].join(';');
  }),
];

test('an editor goes from a spreadsheet to a live exam that an aspirant enters', async ({
  page,
  signIn,
  t,
}) => {
  const editor = await signIn({ isEditor: true });

  await test.step('import the questions', async () => {
    await page.goto('/editor');
    await getButton(page, /^Import and export/).click();
    await chooseFile(page, 'Choose a file to import', SPREADSHEET_LINES);
    await selectChoice(page, 'Subject', 'Maths');
    await selectChoice(page, 'Chapter', 'Percentage');
    await selectChoice(page, 'Level', 'Easy');
    await getButton(page, 'Import 60 questions').click();
    await getButton(page, 'Review the drafts').click();
  });

  await test.step('publish them in bulk', async () => {
    await expect(page.getByText('60 questions', { exact: true })).toBeVisible();
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await getButton(page, 'Publish').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByText('60 questions published.')).toBeVisible();
  });

  await test.step('build a mock that has an imported question', async () => {
    await page.goto('/editor/mocks');
    await getButton(page, 'New mock').click();
    await selectChoice(page, 'Exam', /^SSC MTS/);
    await page.getByLabel('Title in English').fill(MOCK_TITLE);
    await page.getByLabel('Title in Hindi').fill('MTS रविवार लाइव');
    await page.getByRole('checkbox', { name: /^For a live exam/ }).click();
    await getButton(page, 'Create and fill').click();
    await expect(page.getByText('90 / 90').filter({ visible: true })).toBeVisible();

    await page.getByRole('button', { name: /^1 / }).click();
    await getButton(page, 'Choose a replacement').click();
    await page.getByRole('searchbox').fill('tamarinds');
    await getButton(page, /^What is 1% of \d+ tamarinds/)
      .first()
      .click();
    await getButton(page, 'Use this question').click();
    await expect(page).toHaveURL(/\/editor\/mocks\/[^/]+$/);
    await expect(getButton(page, /^1 What is 1% of \d+ tamarinds/)).toBeVisible();
  });

  await test.step('schedule it', async () => {
    const mock = await callApi<EditorMock>(editor, 'GET', new URL(page.url()).pathname);
    await getButton(page, 'Schedule live').click();
    await getButton(page, 'Schedule').click();
    // Whether enough unseen questions remain depends on what the demo users have drawn.
    if (mock.exposedQuestionCount > 0) await getButton(page, 'Use them').click();
    await expect(
      page.getByRole('group', { name: MOCK_TITLE }).getByText(/7:00 pm – 8:30 pm IST/),
    ).toBeVisible();
  });

  const { items } = await callApi<EditorLiveExamPage>(editor, 'GET', '/editor/live');
  const liveExam = items.find(({ title }) => title.en === MOCK_TITLE);

  await test.step('register and enter as an aspirant', async () => {
    const aspirant = await signIn({ targetExamIds: ['ssc-mts'] });
    await page.goto('/live');
    await getButton(page, `Register for ${MOCK_TITLE}`).click();
    await getButton(page, 'Register').click();
    await getButton(page, 'Open lobby').click();
    await expect(page.getByText(/^Be on this screen/)).toBeVisible();

    await advanceServerClockTo(liveExam.startsAt, -20_000);
    await page.reload();
    await expect(page.getByText(/^What is 1% of \d+ tamarinds\?$/)).toBeVisible({
      timeout: MINUTE_MS,
    });
    await answerQuestions(page, t, [1]);
    await expect(page.getByLabel('All answers saved')).toBeVisible();
    expect(await getOpenAttempt(aspirant)).toMatchObject({ kind: 'live', refId: liveExam.id });
  });

  // Ends the exam, so that later tests find no open one.
  await advanceServerClockTo(liveExam.endsAt, 30 * MINUTE_MS);
});
