import type { Page } from '@playwright/test';
import type { Attempt, ReportPage } from '@/src/lib/api/generated-endpoints';
import { expectAccessible } from './support/accessibility';
import { callApi, createUser, getAnswerKeys } from './support/backend';
import { expect, test } from './support/fixtures';
import { getButton } from './support/player';
import { reportQuestion, takeMock } from './support/reports';

// Each test changes or reports a question, so each has a mock that no other test takes.

async function sendReport(page: Page): Promise<void> {
  await getButton(page, 'Report this question').click();
  await page.getByRole('radio', { name: 'Wrong answer' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Two options are right.');
  await getButton(page, 'Send report').click();
}

test('acceptance 8: a second report of a question is refused with "already reported"', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  const { attemptId } = await takeMock(user, 'ssc-chsl-mock-4');
  await page.goto(`/result/${attemptId}/solutions`);
  await sendReport(page);
  await expect(page.getByText('Thank you. An editor will review it.')).toBeVisible();

  await sendReport(page);
  await expect(page.getByText('You have already reported this question.')).toBeVisible();
  await expectAccessible(page);
  expect((await callApi<ReportPage>(user, 'GET', '/reports')).items).toHaveLength(1);
});

test('acceptance 9: a withdrawn question leaves new attempts, and its report shows "accepted"', async ({
  page,
  signIn,
}) => {
  const mockId = 'ssc-chsl-mock-5';
  const reporter = await createUser();
  const { attemptId, questionId, stem } = await reportQuestion(reporter, mockId);

  await signIn({ isEditor: true });
  await page.goto('/editor/reports');
  await page.getByRole('button').filter({ hasText: stem }).click();
  await expect(page.getByText('How takers answered')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Withdraw').click();
  await page.getByRole('textbox').fill('Two options were right.');
  await getButton(page, 'Accept and withdraw').click();
  await expect(page.getByText(/Question withdrawn, and 1 report accepted\./)).toBeVisible();
  await expect(page).toHaveURL(/\/editor\/reports$/);

  const newAttempt = await callApi<Attempt>(await createUser(), 'POST', '/attempts', {
    kind: 'mock',
    refId: mockId,
  });
  const questionIds = (await getAnswerKeys(newAttempt.id)).map((key) => key.questionId);
  expect(questionIds).toHaveLength(100);
  expect(questionIds).not.toContain(questionId);

  await signIn({ email: reporter.email });
  await page.goto('/settings');
  await getButton(page, /My reports/).click();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await expect(page.getByText('Two options were right.')).toBeVisible();
  await page.goto(`/result/${attemptId}/solutions`);
  await expect(page.getByText(/withdrawn after review/i)).toBeVisible();
});

test('a fixed question shows "corrected after review" in the reporter\'s Solutions', async ({
  page,
  signIn,
}) => {
  const reporter = await createUser();
  const { attemptId, questionId, correctIndex } = await reportQuestion(reporter, 'ssc-chsl-mock-3');

  await signIn({ isEditor: true });
  await page.goto(`/editor/reports/${questionId}`);
  await getButton(page, 'Fix').click();
  await page
    .getByRole('radio', { name: `Option ${correctIndex === 0 ? 'B' : 'A'}: Correct` })
    .click();
  await page.getByRole('textbox', { name: 'Solution, English' }).fill('The revised solution.');
  await expectAccessible(page);
  await getButton(page, 'Save and accept').click();
  await expect(page).toHaveURL(/\/editor\/reports$/);

  await signIn({ email: reporter.email });
  await page.goto(`/result/${attemptId}/solutions`);
  await expect(page.getByText(/corrected after review/i)).toBeVisible();
  await expect(page.getByText('The revised solution.')).toBeVisible();
});
