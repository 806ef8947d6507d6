import type { Page } from '@playwright/test';
import type { EditorQuestion } from '@/src/lib/api/generated-endpoints';
import { expectAccessible } from './support/accessibility';
import { callApi, createUser } from './support/backend';
import { expect, test } from './support/fixtures';
import { selectChoice } from './support/import';
import { getButton } from './support/player';

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('an editor writes a question, survives a concurrent edit, publishes it and finds it', async ({
  page,
  signIn,
}) => {
  await signIn({ isEditor: true });
  await page.goto('/editor/questions');
  await getButton(page, 'New question').click();
  await selectChoice(page, 'Subject', 'Maths');
  await selectChoice(page, 'Chapter', 'Percentage');
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Add a table').click();
  await fillField(page, 'Row 1, column 1', 'Quinces');
  await fillField(page, 'Question, English', 'How many quinces are left?');
  for (const [index, letter] of ['A', 'B', 'C', 'D'].entries()) {
    await fillField(page, `Option ${letter}, English`, String(index + 1));
  }
  await page.getByRole('radio', { name: 'Option B: Correct' }).click();
  await getButton(page, 'Save draft').click();

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Needed to publish.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Solution, English' })).toBeFocused();
  await expectAccessible(page);
  await fillField(page, 'Solution, English', 'Two are left.');

  const path = new URL(page.url()).pathname;
  const otherEditor = await createUser({ isEditor: true });
  const stored = await callApi<EditorQuestion>(otherEditor, 'GET', path);
  await callApi(otherEditor, 'PUT', path, { ...stored, level: 'hard' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Save mine').click();
  await getButton(page, 'Publish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('1 question published.')).toBeVisible();
  expect(await callApi(otherEditor, 'GET', path)).toMatchObject({
    status: 'published',
    correctIndex: 1,
    solution: { en: 'Two are left.' },
  });

  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('quinces');
  await expect(page.getByText('1 question', { exact: true })).toBeVisible();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await expectAccessible(page);
  await getButton(page, 'Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(getButton(page, /How many quinces.*Withdrawn/)).toBeVisible();
});
