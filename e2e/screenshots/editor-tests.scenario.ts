import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';

test.beforeEach(({ signIn }) => signIn({ isEditor: true }));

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
  await expect(page.getByText(/IBPS PO (Mock|मॉक) 1/)).toBeVisible();
  await capture('editor-pattern-misfit');
  await page.getByLabel(t('editorPatterns.fields.marksWrong')).first().fill('x');
  await getButton(page, t('editorPatterns.sectionDetails')).first().click();
  await expect(page.getByText(t('editorPatterns.errors.marksWrong'))).toBeVisible();
  await capture('editor-pattern-invalid');
  await page.getByRole('button', { name: t('editorPatterns.chapters') }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('editor-pattern-chapters');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).last().click();
  await capture('editor-discard');
});

test('editor mocks', async ({ page, t, capture }) => {
  await page.goto('/editor/mocks');
  await expect(page.getByText(t('editorMocks.reserved')).first()).toBeVisible();
  await capture('editor-mocks');
  await getButton(page, t('editorMocks.create')).click();
  await getButton(page, t('editorMocks.createAndFill')).click();
  await capture('editor-mock-new');

  await page.goto('/editor/mocks/ssc-cgl-mock-2');
  await expect(getButton(page, t('editorMocks.schedule'))).toBeVisible();
  await capture('editor-mock', { narrow: true });
  await page.getByRole('button', { name: /^1 / }).click();
  await expect(getButton(page, t('editorMocks.chooseReplacement'))).toBeInViewport();
  await capture('editor-mock-question');
  await getButton(page, t('editorMocks.chooseReplacement')).click();
  await page.waitForLoadState('networkidle');
  await capture('editor-mock-replace');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('editorMocks.noCandidates'))).toBeVisible();
  await capture('editor-mock-replace-empty');
});

test('editor live exams', async ({ page, t, capture }) => {
  await page.goto('/editor/live');
  await expect(getButton(page, t('editorLive.reschedule')).first()).toBeVisible();
  await capture('editor-live', { narrow: true });
  await getButton(page, t('editorLive.cancel')).first().click();
  await capture('editor-live-cancel');

  await page.goto('/editor/live/new?mockId=rrb-ntpc-mock-6');
  await expect(page.getByText(t('editorLive.end.time'))).toBeVisible();
  await capture('editor-live-new', { narrow: true });
});
