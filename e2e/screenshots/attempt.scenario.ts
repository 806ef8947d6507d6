import type { Attempt, Paper, Stimulus } from '@/src/lib/api/generated-endpoints';
import { callApi } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { answerQuestions, CGL_MOCK_ID, getButton, getOptions, startMock } from '../support/player';

test('player', async ({ page, context, signIn, t, capture }) => {
  await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  await answerQuestions(page, t, [0, 1, null, 2, null]);
  const markButton = page.getByRole('checkbox', { name: t('attempt.markForReview') });
  await markButton.click();
  await answerQuestions(page, t, [null, 3, 0]);
  await markButton.click();
  await answerQuestions(page, t, [null, 1]);
  await expect(page.getByLabel(t('attempt.sync.saved'))).toBeVisible();
  await capture('attempt-player', { narrow: true });

  await getButton(page, t('attempt.palette')).click();
  await expect(getButton(page, t('attempt.submitTest'))).toBeInViewport();
  await capture('attempt-palette', { narrow: true });

  await getButton(page, t('attempt.submitTest')).click();
  await expect(getButton(page, t('attempt.keepGoing'))).toBeInViewport();
  await capture('attempt-summary', { narrow: true });
  await getButton(page, t('attempt.keepGoing')).click();

  await getButton(page, t('attempt.palette')).click();
  await getButton(page, t('attempt.finishSection')).click();
  await expect(page.getByText(t('attempt.finishSectionMessage'))).toBeInViewport();
  await capture('attempt-finish-section');
  await getButton(page, t('attempt.keepGoing')).click();

  await getButton(page, t('attempt.leaveTest')).click();
  await capture('attempt-leave');
  await getButton(page, t('attempt.stay')).click();

  await context.setOffline(true);
  await getOptions(page, t).nth(2).click();
  await expect(page.getByText(t('attempt.offline'))).toBeVisible();
  await capture('attempt-player-offline', { narrow: true });

  await getButton(page, t('attempt.palette')).click();
  await getButton(page, t('attempt.submitTest')).click();
  await getButton(page, t('attempt.submit')).click();
  await expect(page.getByText(t('attempt.waitingTitle'))).toBeVisible();
  await capture('attempt-waiting');
});

test('a timed section from start to submission', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  await page.getByRole('tab').nth(1).click();
  await expect(page.getByText(t('attempt.sectionNotOpen'))).toBeVisible();
  await capture('attempt-section-locked');

  await answerQuestions(page, t, Array<null>(25).fill(null));
  await expect(page.getByText(t('attempt.sectionNotOpen'))).toBeHidden();
  await capture('attempt-section-end', { narrow: true });

  await page.route('**/submit', () => undefined);
  await getButton(page, t('attempt.palette')).click();
  await getButton(page, t('attempt.submitTest')).click();
  await getButton(page, t('attempt.submit')).click();
  await expect(page.getByText(t('attempt.submittingMessage'))).toBeVisible();
  await capture('attempt-submitting');
});

test('expired session', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  await callApi(user, 'DELETE', '/auth/session');
  await getOptions(page, t).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('attempt-relogin');
});

test('passage, table and figure', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  const attempt = await callApi<Attempt>(user, 'POST', '/attempts', {
    kind: 'mock',
    refId: 'upsssc-pet-mock-1',
  });
  const { questions } = await callApi<Paper>(user, 'GET', `/attempts/${attempt.id}/paper`);
  await page.goto(`/attempt/${attempt.id}`);

  for (const part of ['passage', 'table', 'figure'] satisfies (keyof Stimulus)[]) {
    const question = questions.find(({ stimulus }) => stimulus?.[part]);
    if (!question) throw new Error(`The mock has no question with a ${part}.`);
    const offset = questions
      .filter(({ sectionIndex }) => sectionIndex === question.sectionIndex)
      .indexOf(question);
    await page.getByRole('tab').nth(question.sectionIndex).click();
    await answerQuestions(page, t, Array<null>(offset + 1).fill(null));
    await capture(`attempt-${part}`, { narrow: true });
  }
});
