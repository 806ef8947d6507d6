import type { EditorLiveExam, EditorMock } from '@/src/lib/api/generated-endpoints';
import { DAY_MS, getIstDayStartMs, HOUR_MS } from '@/src/lib/i18n/format';
import { callApi, callControl, type TestUser } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';

let editor: TestUser;

test.beforeEach(async ({ signIn }) => {
  editor = await signIn({ isEditor: true, displayName: 'Editor' });
});

test('editor home and patterns', async ({ page, t, capture }) => {
  await page.goto('/editor');
  await expect(page.getByText(t('editor.bank'))).toBeVisible();
  await capture('editor-home', { narrow: true });

  await page.goto('/editor/patterns');
  await expect(page.getByText('IBPS PO Prelims')).toBeVisible();
  await capture('editor-patterns');
  await page.getByText('IBPS PO Prelims').click();
  await expect(getButton(page, t('editor.save'))).toBeVisible();
  await capture('editor-pattern', { narrow: true });

  await page
    .getByLabel(t('editorPatterns.fields.questionCount'), { exact: true })
    .first()
    .fill('40');
  const misfitStatus = page.getByText(t('editorPatterns.misfitCount', { count: 6 }));
  await expect(misfitStatus).toBeVisible();
  await capture('editor-pattern-misfit');
  await misfitStatus.click();
  await capture('editor-pattern-warnings');
  await getButton(page, t('common.close')).click();
  await page.getByLabel(t('editorPatterns.fields.marksWrong')).first().fill('x');
  await getButton(page, t('editorPatterns.sectionDetails')).first().click();
  await expect(page.getByText(t('editorPatterns.errors.marksWrong'))).toBeVisible();
  await capture('editor-pattern-invalid', { narrow: true });
  await page.getByRole('button', { name: t('editorPatterns.chapters') }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('editor-pattern-chapters');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('editorPatterns.addNote')).scrollIntoViewIfNeeded();
  await capture('editor-pattern-source');
  await getButton(page, t('common.back')).last().click();
  await capture('editor-discard');
});

test('editor mocks', async ({ page, t, capture }) => {
  await page.goto('/editor/mocks');
  await expect(page.getByText(t('editorMocks.status.published')).first()).toBeVisible();
  await capture('editor-mocks', { narrow: true });
  await getButton(page, t('editorMocks.create')).click();
  await getButton(page, t('editorMocks.createAndFill')).click();
  await capture('editor-mock-new');

  await page.goto('/editor/mocks/ssc-cgl-mock-2');
  await expect(getButton(page, t('editorMocks.schedule'))).toBeVisible();
  await capture('editor-mock', { narrow: true });
  await getButton(page, t('editorMocks.moreActions')).click();
  await expect(getButton(page, t('editorMocks.rebuild.title'))).toBeInViewport({ ratio: 1 });
  await capture('editor-mock-menu');
  await getButton(page, t('editorMocks.editDetails')).click();
  await expect(getButton(page, t('editor.save'))).toBeVisible();
  await capture('editor-mock-details');
  await page.goBack();

  await page.getByRole('button', { name: /^1 / }).click();
  await expect(getButton(page, t('editorMocks.chooseReplacement'))).toBeInViewport();
  await capture('editor-mock-question');
  await getButton(page, t('editorMocks.chooseReplacement')).click();
  const candidateCard = page.getByTestId('paged-list').getByRole('button').first();
  await expect(candidateCard).toBeVisible();
  await capture('editor-mock-replace');
  await candidateCard.click();
  await expect(page.getByText(t('editorQuestions.previewHint'))).toBeInViewport();
  await capture('editor-mock-candidate');
  await getButton(page, t('common.close')).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('editorMocks.noCandidates'))).toBeVisible();
  await capture('editor-mock-replace-empty');
});

test('an unfilled mock', async ({ page, t, capture }) => {
  const mock = await callApi<EditorMock>(editor, 'POST', '/editor/mocks', {
    examId: 'ssc-mts',
    title: {
      en: 'SSC MTS Sunday revision mock for the January batch',
      hi: 'जनवरी बैच के लिए SSC MTS का रविवार रिवीज़न मॉक',
    },
    isFree: false,
    isReserved: true,
  });
  await page.goto(`/editor/mocks/${mock.id}`);
  await expect(getButton(page, t('editorMocks.fill'))).toBeVisible();
  await capture('editor-mock-unfilled', { narrow: true });
  await callApi(editor, 'DELETE', `/editor/mocks/${mock.id}`);
});

test('empty lists', async ({ page, t, capture }) => {
  await page.route(
    new RegExp(`^${process.env.E2E_API_URL}/editor/(mocks|live|reports)\\??$`),
    (route) => route.fulfill({ json: { items: [], nextCursor: null, questionCount: 0 } }),
  );
  for (const [path, title] of [
    ['mocks', t('editorMocks.emptyTitle')],
    ['live', t('editorLive.emptyTitle')],
    ['live/new', t('editorLive.noMocks')],
    ['reports', t('editorReports.emptyTitle')],
  ] as const) {
    await page.goto(`/editor/${path}`);
    await expect(page.getByText(title)).toBeVisible();
    await capture(`editor-${path.replace('/', '-')}-empty`);
  }
});

test('editor live exams', async ({ page, t, capture }) => {
  const { now } = await callControl<{ now: string }>('POST', '/clock', {});
  const startsAt = new Date(getIstDayStartMs(now) + 2 * DAY_MS + 19 * HOUR_MS).toISOString();
  const liveExam = await callControl<{ id: string }>('POST', '/live-exams', { startsAt });
  await page.goto('/editor/live');
  await expect(getButton(page, t('editorLive.reschedule')).first()).toBeVisible();
  await capture('editor-live', { narrow: true });
  await getButton(page, t('editorLive.cancel')).first().click();
  await capture('editor-live-cancel');
  await getButton(page, t('editorLive.keep')).click();
  await getButton(page, t('editorLive.reschedule')).first().click();
  await expect(page.getByText(t('editorLive.start.date'))).toBeVisible();
  await capture('editor-live-reschedule');

  await page.goto('/editor/live/new?mockId=rrb-ntpc-mock-6');
  await expect(page.getByText(t('editorLive.end.time'))).toBeVisible();
  await capture('editor-live-new', { narrow: true });
  await getButton(page, t('editorLive.confirmSchedule')).click();
  await capture('editor-live-exposed');

  const { mockTestId } = await callApi<EditorLiveExam>(
    editor,
    'GET',
    `/editor/live/${liveExam.id}`,
  );
  await page.goto(`/editor/live/new?mockId=${mockTestId}`);
  await expect(page.getByText(t('editorLive.alreadyScheduled'))).toBeVisible();
  await capture('editor-live-scheduled');
  await callApi(editor, 'POST', `/editor/live/${liveExam.id}/cancel`);
});
