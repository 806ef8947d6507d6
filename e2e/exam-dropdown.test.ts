import { expect, test } from './support/fixtures';

test('the dropdown in the top bar switches the target exam', async ({ page, signIn, t }) => {
  await signIn({ targetExamIds: ['ssc-cgl', 'rrb-ntpc'] });
  await page.goto('/mocks');
  const trigger = page.getByRole('button', { name: t('shell.targetExam') });

  await trigger.click();
  await page.getByRole('menuitem', { name: 'RRB NTPC' }).click();

  await expect(trigger).toContainText('RRB NTPC');
});
