import type { EditorQuestion, QuestionPage } from '@/src/lib/api/generated-endpoints';
import { callApi } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';

test('the question list', async ({ page, signIn, t, capture }) => {
  await signIn({ isEditor: true, displayName: 'Editor' });
  await page.goto('/editor/questions?chapterId=percentage');
  await expect(getButton(page, t('editorQuestions.select'))).toBeVisible();
  await capture('editor-questions');

  await getButton(page, t('editorQuestions.select')).click();
  await page.getByRole('checkbox').first().click();
  await capture('editor-questions-selection', { narrow: true });

  await getButton(page, t('editorQuestions.change.withdrawn.action')).click();
  await capture('editor-questions-withdraw');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('editorQuestions.endSelection')).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('editorQuestions.emptyTitle'))).toBeVisible();
  await capture('editor-questions-empty');

  await getButton(page, t('editorQuestions.create')).click();
  await expect(getButton(page, t('editorQuestions.saveDraft'))).toBeVisible();
  await capture('editor-questions-new', { narrow: true });
  await page.goto('/editor/questions/new');
  await getButton(page, t('editorQuestions.saveDraft')).click();
  await expect(page.getByText(t('editorQuestions.chooseTopic'))).toBeVisible();
  await capture('editor-questions-invalid');
});

test('the question form', async ({ page, signIn, t, capture }) => {
  const editor = await signIn({ isEditor: true, displayName: 'Editor' });
  const { items } = await callApi<QuestionPage>(
    editor,
    'GET',
    '/editor/questions?chapterId=tables',
  );
  const path = `/editor/questions/${items[0]?.id}`;
  await page.goto(path);
  await expect(getButton(page, t('editorQuestions.preview'))).toBeVisible();
  await capture('editor-questions-form', { narrow: true });

  await getButton(page, t('editorQuestions.table.rows.add')).scrollIntoViewIfNeeded();
  await capture('editor-questions-table');
  await page
    .getByRole('radio', {
      name: `${t('editorQuestions.option', { letter: 'B' })}: ${t('common.correct')}`,
    })
    .click();
  await capture('editor-questions-options', { narrow: true });

  await getButton(page, t('editorQuestions.preview')).click();
  await expect(page.getByText(t('editorQuestions.previewHint'))).toBeInViewport();
  await capture('editor-questions-preview');
  await getButton(page, t('common.close')).click();

  const stored = await callApi<EditorQuestion>(editor, 'GET', path);
  await callApi(editor, 'PUT', path, {
    ...stored,
    level: stored.level === 'hard' ? 'medium' : 'hard',
  });
  await getButton(page, t('editor.save')).click();
  await expect(getButton(page, t('editor.conflict.confirm'))).toBeVisible();
  await capture('editor-questions-conflict');
});
