import type {
  EditorExam,
  EditorLiveExamPage,
  EditorMockList,
  QuestionPage,
} from '@/src/lib/api/generated-endpoints';
import { callApi, createUser, type TestUser } from './support/backend';
import { expect, test } from './support/fixtures';
import { chooseFile, CSV_HEADER } from './support/import';
import { getButton } from './support/player';
import { reportQuestion } from './support/reports';
import { simulateUnreliableNetwork, type UnreliableNetwork } from './support/unreliable-network';

let editor: TestUser;
let network: UnreliableNetwork;

test.use({ language: 'hi' });

test.beforeEach(async ({ page, signIn }) => {
  editor = await signIn({ isEditor: true });
  network = await simulateUnreliableNetwork(page);
});

test('a question is written offline and saved once', async ({ page, context, t }) => {
  const getField = (title) => page.getByRole('textbox', { name: `${title}, हिंदी`, exact: true });
  await page.goto('/editor/questions?chapterId=percentage');
  await expect(page.getByRole('button', { name: 'प्रतिशत', exact: true })).toBeVisible();
  await getButton(page, t('editorQuestions.create')).click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'हिंदी' }).click();
  await getField('प्रश्न').fill('200 जामुनों का 5% कितना है?');
  for (const [index, letter] of ['A', 'B', 'C', 'D'].entries()) {
    await getField(`विकल्प ${letter}`).fill(String(index + 9));
  }
  await page.getByRole('radio', { name: 'विकल्प B: सही' }).click();
  await getButton(page, t('editorQuestions.saveDraft')).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();

  await context.setOffline(false);
  network.loseNextResponse(/questions$/);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    getButton(page, t('editorQuestions.saveDraft')).click(),
  ]);
  await getButton(page, t('editorQuestions.saveDraft')).click();
  await expect(getButton(page, t('editorQuestions.change.published.action'))).toBeVisible();

  await getField(t('questions.solution')).fill('200 × 5 ÷ 100 = 10 ');
  network.loseNextResponse(/questions\/q-/);
  await getButton(page, t('editor.save')).click();
  await expect(page.getByText(t('editor.saved'))).toBeVisible();
  await getButton(page, t('editorQuestions.change.published.action')).click();
  await page.getByRole('dialog').getByRole('button', { name: 'प्रकाशित करें' }).click();
  await expect(page.getByText('1 प्रश्न प्रकाशित हुआ।')).toBeVisible();

  const { items } = await callApi<QuestionPage>(editor, 'GET', '/editor/questions?search=जामुनों');
  expect(items).toMatchObject([{ status: 'published' }]);
});

test('an import completes, and its review lists its own drafts only', async ({ page, t }) => {
  const importQuestion = async (buttonName, stem) => {
    await chooseFile(page, buttonName, [
      `${CSV_HEADER},chapter,level`,
      `${stem},1,2,3,4,C,300 ÷ 100 = 3,Percentage,easy`,
    ]);
    network.loseNextResponse(/commit$/);
    await getButton(page, '1 प्रश्न इम्पोर्ट करें').click();
    await expect(page.getByText(t('editorImport.completed.title'))).toBeVisible();
  };
  await page.goto('/editor/import');
  await importQuestion(t('editorImport.pickFile'), '300 बेरों का 1% कितना है?');
  await getButton(page, t('editorImport.completed.importMore')).click();
  await importQuestion(t('editorImport.pickFile'), '300 खजूरों का 1% कितना है?');
  await getButton(page, t('editorImport.completed.openDrafts')).click();
  await expect(getButton(page, /खजूरों/)).toBeVisible();
  await expect(getButton(page, /बेरों/)).toBeHidden();

  await page.getByRole('checkbox', { name: t('editorQuestions.fromImport') }).click();
  await expect(getButton(page, /बेरों/)).toBeVisible();
});

test('a mock is created, scheduled and moved once', async ({ page, t }) => {
  const title = 'GD रविवार लाइव';
  await page.goto('/editor/mocks/new?examId=ssc-gd');
  await page.getByLabel(t('editorPatterns.fields.title.en')).fill('GD Sunday Live');
  await page.getByLabel(t('editorPatterns.fields.title.hi')).fill(title);
  network.loseNextResponse(/mocks$/);
  await getButton(page, t('editorMocks.createAndFill')).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await getButton(page, t('editorMocks.createAndFill')).click();

  await getButton(page, t('editorMocks.schedule')).click();
  await expect(page.getByText(t('editorLive.start.date'))).toBeVisible();
  network.loseNextResponse(/live$/);
  await getButton(page, t('editorLive.confirmSchedule')).click();
  await getButton(page, t('editorLive.scheduleAnyway')).click();
  await expect(page.getByText(t('editorLive.alreadyScheduled'))).toBeVisible();
  await getButton(page, t('editorLive.openList')).click();

  const card = page.getByRole('group', { name: title });
  await card.getByRole('button', { name: t('editorLive.reschedule') }).click();
  await getButton(page, /^आरंभ समय/).click();
  await page.getByLabel('HH:MM').fill('17:15');
  await getButton(page, t('common.continue')).click();
  await getButton(page, t('editor.save')).click();
  await expect(card.getByText(/5:15/)).toBeVisible();

  const mocks = await callApi<EditorMockList>(editor, 'GET', '/editor/mocks?examId=ssc-gd');
  expect(mocks.items.filter((mock) => mock.title.hi === title)).toHaveLength(1);
  const liveExams = await callApi<EditorLiveExamPage>(editor, 'GET', '/editor/live');
  const liveExam = liveExams.items.find((item) => item.title.hi === title);
  // Later tests must find no additional exam.
  await callApi(editor, 'POST', `/editor/live/${liveExam.id}/cancel`);
});

test('a rejection whose response is lost leads back to the queue', async ({ page, t }) => {
  const { questionId } = await reportQuestion(await createUser(), 'ssc-gd-mock-2');
  await page.goto(`/editor/reports/${questionId}`);
  await getButton(page, t('editorReports.reject.action')).click();
  await page.getByRole('textbox').fill('उत्तर सही है।');
  network.loseNextResponse(/resolve$/);
  await getButton(page, t('editorReports.reject.confirm')).click();
  await getButton(page, t('editorReports.backToQueue')).click();
  await expect(page).toHaveURL(/\/editor\/reports$/);
});

test.describe('the pattern form', () => {
  const path = '/editor/exams/upsssc-pet';
  const getYearField = (page, t) => page.getByLabel(t('editorPatterns.fields.year'));

  test('recognizes its own save after a lost response', async ({ page, t }) => {
    await page.goto('/editor/patterns/upsssc-pet');
    await getYearField(page, t).fill('2028');
    network.loseNextResponse(/upsssc-pet$/);
    await getButton(page, t('editor.save')).click();
    await expect(page.getByText(t('editor.saved'))).toBeVisible();
    await expect(getButton(page, t('editor.save'))).toBeDisabled();
  });

  test('keeps what is typed during a save', async ({ page, t }) => {
    await page.goto('/editor/patterns/upsssc-pet');
    await getYearField(page, t).fill('2029');
    await page.route(`**${path}`, async (route) => {
      if (route.request().method() === 'PUT') await getYearField(page, t).fill('2030');
      await route.fallback();
    });
    await getButton(page, t('editor.save')).click();
    await expect(page.getByText(t('editorPatterns.saved'))).toBeVisible();
    await expect(getYearField(page, t)).toHaveValue('2030');
    await expect(getButton(page, t('editor.save'))).toBeEnabled();
  });

  test("overwrites another editor's save only on confirmation", async ({ page, t }) => {
    await page.goto('/editor/patterns/upsssc-pet');
    await getYearField(page, t).fill('2031');
    const stored = await callApi<EditorExam>(editor, 'GET', path);
    await callApi(editor, 'PUT', path, { ...stored, pattern: { ...stored.pattern, year: 2032 } });
    await getButton(page, t('editor.save')).click();
    await getButton(page, t('editor.conflict.confirm')).click();
    await expect(page.getByText(t('editorPatterns.saved'))).toBeVisible();
    expect(await callApi(editor, 'GET', path)).toMatchObject({ pattern: { year: 2031 } });
  });
});
