import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseFile, CSV_HEADER, selectChoice } from './support/import';
import { getButton } from './support/player';

const PICK_FILE = 'Choose a file to import';

test.beforeEach(({ signIn }) => signIn({ isEditor: true }));

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download', { timeout: 120_000 });
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('errors are listed by row and column until a corrected file replaces them', async ({
  page,
}) => {
  const header = `${CSV_HEADER},chapter,level`;
  await page.goto('/editor/import');
  await expect(getButton(page, PICK_FILE)).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, PICK_FILE, [
    header,
    'What is 7% of 300?,7,21,28,,2,3 × 7 = 21.,Percentage,easy',
  ]);
  await expect(page.getByText('Row 2 · Column “option d”')).toBeVisible();
  await expect(page.getByText('Row 2 · Column “answer”')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, 'Choose the corrected file', [
    header,
    'What is 7% of 300?,7,21,28,35,b,3 × 7 = 21.,Percentage,easy',
  ]);
  await expect(getButton(page, 'Import 1 question')).toBeEnabled();
});

test('unknown chapters and topics are created from the dry run', async ({ page }) => {
  await page.goto('/editor/import');
  await chooseFile(page, PICK_FILE, [
    `${CSV_HEADER},chapter,topic,level`,
    'What is log 100 to base 10?,1,2,10,100,B,10 × 10 = 100.,Logarithms,Base ten,easy',
  ]);
  await expect(page.getByText('Topic in Logarithms · 1 question')).toBeVisible();
  await selectChoice(page, 'Subject of the new chapters', 'Maths');
  await getButton(page, 'Create them').click();
  await expect(getButton(page, 'Import 1 question')).toBeEnabled();
});

test('the downloaded template passes the dry run', async ({ page }) => {
  await page.goto('/editor/import');
  const { name, bytes } = await downloadFile(page, 'Excel');
  await chooseFile(page, PICK_FILE, bytes, name);
  await expect(page.getByRole('heading', { name: 'kasauti-template.xlsx' })).toBeVisible();
  await expect(getButton(page, 'Import 2 questions')).toBeEnabled();
});

test('importing an exported chapter changes nothing', async ({ page }) => {
  await page.goto('/editor/export');
  await selectChoice(page, 'Subject', 'Maths');
  await selectChoice(page, 'Chapter', 'Percentage');
  await expectAccessible(page);
  const { name, bytes } = await downloadFile(page, 'CSV');
  await page.goto('/editor/import');
  await chooseFile(page, PICK_FILE, bytes, name);
  await expect(
    page.getByText('The question bank already has everything in this file.'),
  ).toBeVisible();
});

test('an editor adds and renames a chapter and a topic', async ({ page }) => {
  const saveTitles = async (buttonName, en, hi) => {
    await getButton(page, buttonName).click();
    await page.getByLabel('Title in English').fill(en);
    await page.getByLabel('Title in Hindi').fill(hi);
    await getButton(page, 'Save').click();
  };
  await page.goto('/editor/catalog');
  await saveTitles('Add a chapter', 'Percentage', 'प्रतिशत');
  await expect(page.getByText('That name is already in use.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();

  await saveTitles('Add a chapter', 'Matrix', 'आव्यूह');
  await expect(page.getByText('No topics yet')).toBeVisible();
  await saveTitles('Add a topic', 'Order', 'कोटि');
  await saveTitles(/^Order/, 'Order of a matrix', 'आव्यूह की कोटि');
  await expect(getButton(page, /^Order of a matrix/)).toBeVisible();
  await saveTitles('Rename the chapter', 'Matrices', 'आव्यूह');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Matrices/)).toBeVisible();
});
