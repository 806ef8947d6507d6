import { expect, test } from './support/fixtures';

test('the dropdown in the top bar switches the target exam', async ({ page, signIn, t }) => {
  await signIn({ targetExamIds: ['ssc-cgl', 'rrb-ntpc'] });
  await page.goto('/mocks');
  const trigger = page.getByRole('button', { name: t('shell.targetExam') });

  await trigger.click();
  await page.getByRole('menuitem', { name: 'RRB NTPC' }).click();

  await expect(trigger).toContainText('RRB NTPC');
});

test('the dropdown leads to the choice of target exams', async ({ page, signIn, t }) => {
  await signIn();
  await page.goto('/mocks');

  await page.getByRole('button', { name: t('shell.targetExam') }).click();
  await page.getByRole('menuitem', { name: 'Change exams' }).click();

  await expect(page.getByRole('checkbox', { name: /RRB NTPC/ })).toBeVisible();
  await expect(page.getByRole('menu')).toBeHidden();
});
