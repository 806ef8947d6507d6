import { expect, test } from '../support/fixtures';
import { chooseFile, CSV_HEADER, selectChoice } from '../support/import';
import { getButton } from '../support/player';

test.beforeEach(({ signIn }) => signIn({ isEditor: true }));

test('import with errors', async ({ page, t, capture }) => {
  await page.goto('/editor/import');
  await expect(getButton(page, t('editorImport.pickFile'))).toBeVisible();
  await capture('editor-import', { narrow: true });

  await chooseFile(page, t('editorImport.pickFile'), [
    `${CSV_HEADER},chapter,level`,
    'What is 7% of 300?,7,21,28,35,2,3 × 7 = 21.,Percentage,easy',
    'Write 33⅓% as a fraction.,01-Mar,2/7,3/13,,A,100 ÷ 300.,Percentage,easy',
    'What is 9% of 300?,9,27,36,45,B,,Percentage,easy',
  ]);
  await expect(getButton(page, t('editorImport.pickCorrected'))).toBeVisible();
  await capture('editor-import-errors', { narrow: true });

  await chooseFile(page, t('editorImport.pickCorrected'), [
    `${CSV_HEADER},chapter,topic,level,source`,
    'What is log 100 to base 10?,1,2,10,100,B,10 × 10 = 100.,Logarithms,Base ten,easy,Notes',
  ]);
  await expect(page.getByText(t('editorImport.unknown.title'))).toBeVisible();
  await capture('editor-import-unknown');
});

test('import of 2,000 questions', async ({ page, t, capture, language }) => {
  const rows = Array.from({ length: 2000 }, (_, index) => {
    const value = index + 11;
    const stem = language === 'en' ? `What is 1% of ${value}00?` : `${value}00 का 1% कितना है?`;
    return `${stem},${value - 1},${value},${value + 1},${value + 2},B,${value}00 ÷ 100 = ${value}`;
  });
  await page.goto('/editor/import');
  await chooseFile(page, t('editorImport.pickFile'), [CSV_HEADER, ...rows], 'percentage.csv');
  await selectChoice(page, t('editorQuestions.fields.subjectId'), /^(Maths|गणित)$/);
  await capture('editor-import-defaults', { narrow: true });
  await selectChoice(page, t('editorQuestions.fields.chapterId'), /^(Percentage|प्रतिशत)$/);
  await selectChoice(page, t('editorQuestions.fields.level'), t('common.levels.easy'));
  const commitButton = getButton(page, t('editorImport.commit', { count: 2000, number: '2,000' }));
  await expect(commitButton).toBeEnabled();
  await capture('editor-import-valid', { narrow: true });

  // A real commit ends too soon to capture, and its drafts would fill the other scenarios' lists.
  let progress: object = { state: 'running', rowCount: 2000, processedRowCount: 1250 };
  await page.route(/\/editor\/imports\/[^/]+(\/commit)?$/, (route) =>
    route.fulfill({ json: progress }),
  );
  await commitButton.click();
  await expect(page.getByText(/1,250/)).toBeVisible();
  await capture('editor-import-progress');
  progress = {
    state: 'completed',
    report: { createdCount: 2000, updatedCount: 0, updatedPublishedCount: 0, unchangedCount: 0 },
  };
  await expect(page.getByText(t('editorImport.completed.title'))).toBeVisible();
  await capture('editor-import-completed', { narrow: true });
});

test('an expired upload', async ({ page, t, capture }) => {
  await page.goto('/editor/import/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(t('editorImport.expiredTitle'))).toBeVisible();
  await capture('editor-import-expired');
});

test('export and catalog', async ({ page, t, capture }) => {
  await page.goto('/editor/export');
  await selectChoice(page, t('editorQuestions.fields.subjectId'), /^(Maths|गणित)$/);
  await expect(page.getByText(/\d,\d{3}/)).toBeVisible();
  await capture('editor-export', { narrow: true });

  await page.goto('/editor/catalog');
  const chapterRow = getButton(page, /^(Percentage|प्रतिशत)/);
  await expect(chapterRow).toBeVisible();
  await capture('editor-catalog', { narrow: true });
  await chapterRow.click();
  await expect(getButton(page, t('editorCatalog.addTopic'))).toBeVisible();
  await capture('editor-catalog-chapter');
  await getButton(page, t('editorCatalog.renameChapter')).click();
  await capture('editor-catalog-rename');
});
