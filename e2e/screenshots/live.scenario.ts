import type { LiveExamDetail } from '@/src/lib/api/generated-endpoints';
import { callApi, completeAttempt, createUser } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { advanceServerClockTo, MINUTE_MS, scheduleLiveExam } from '../support/live';
import { answerQuestions, getButton, getOptions } from '../support/player';

const PARTICIPANT_SCORES = [14, 23, 27, 31, 34, 38, 41, 43, 45, 48, 51, 56, 62, 67, 74, 86];

test('live exam from registration to entry', async ({ page, signIn, t, capture }) => {
  const exam = await scheduleLiveExam(134 * MINUTE_MS, 'ssc-cgl-live-1');
  await signIn();
  await page.goto(`/live/${exam.id}`);
  const registerButton = getButton(page, /SSC CGL/);
  await expect(registerButton).toBeVisible();
  await capture('live-lobby-unregistered');

  await registerButton.click();
  await expect(page.getByText(t('live.freeExamNotice', { count: 3 }))).toBeVisible();
  await capture('live-register');

  await getButton(page, t('live.register')).click();
  await expect(page.getByText(t('live.youAreIn'))).toBeVisible();
  await expect(page.getByText(t('live.registeredWithReminder'))).toBeHidden();
  await capture('live-lobby', { narrow: true });

  await page.goto('/');
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('live-home');

  await page.goto('/live');
  await expect(getButton(page, t('live.openLobby'))).toBeVisible();
  await capture('live', { narrow: true });

  await page.route(`${process.env.E2E_API_URL}/live`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.offlineCached'))).toBeVisible();
  await capture('live-offline-cached');
  await page.unrouteAll();

  await advanceServerClockTo(exam.startsAt, 20 * MINUTE_MS);
  await page.goto(`/live/${exam.id}`);
  await expect(getButton(page, t('live.enter'))).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('live.offline'))).toBeVisible();
  await capture('live-lobby-offline');

  await page.context().setOffline(false);
  await getButton(page, t('live.enter')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('live-late-entry', { narrow: true });

  await getButton(page, t('live.lateEntry.confirm')).click();
  await expect(getOptions(page, t)).toHaveCount(4);
  await page.context().setOffline(true);
  await answerQuestions(page, t, [1]);
  await expect(page.getByText(t('live.offlineInExam'))).toBeVisible();
  await capture('live-player-offline');

  await page.context().setOffline(false);
  await page.goto(`/live/${exam.id}`);
  await expect(getButton(page, t('live.resume'))).toBeVisible();
  await capture('live-lobby-resume');
});

test('lobby with a spent quota, and without notifications', async ({
  page,
  signIn,
  t,
  capture,
}) => {
  const exam = await scheduleLiveExam(45 * MINUTE_MS, 'up-police-constable-live-1');
  await signIn({ freeLiveUsed: 3 });
  await page.goto(`/live/${exam.id}`);
  await expect(page.getByText(t('live.quotaExhausted'))).toBeVisible();
  await capture('live-lobby-locked');

  await callApi(await signIn(), 'POST', `/live/${exam.id}/register`);
  await page.goto(`/live/${exam.id}`);
  await expect(page.getByText(t('live.reminder.off'))).toBeVisible();
  await capture('live-lobby-reminder-off');
});

test('live exam that can no longer be entered', async ({ page, signIn, t, capture }) => {
  const exam = await scheduleLiveExam(-85 * MINUTE_MS);
  await signIn();
  await page.goto(`/live/${exam.id}`);
  await expect(page.getByText(t('live.unavailable.entryClosed.title'))).toBeVisible();
  await capture('live-entry-closed');

  await page.route(`${process.env.E2E_API_URL}/live/${exam.id}`, async (route) => {
    const response = await route.fetch();
    const detail = (await response.json()) as LiveExamDetail;
    await route.fulfill({ response, json: { ...detail, status: 'cancelled' } });
  });
  await page.reload();
  await expect(page.getByText(t('live.unavailable.cancelled.title'))).toBeVisible();
  await capture('live-cancelled');

  await page.route(`${process.env.E2E_API_URL}/live`, (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.goto('/live');
  await expect(page.getByText(t('live.emptyTitle'))).toBeVisible();
  await capture('live-empty');
});

test('live result from pending to ranked', async ({ page, signIn, t, capture }) => {
  const exam = await scheduleLiveExam(-70 * MINUTE_MS);
  const request = { kind: 'live', refId: exam.id } as const;
  for (const score of PARTICIPANT_SCORES) {
    await completeAttempt(await createUser(), request, 'c'.repeat(score));
  }
  const attempt = await completeAttempt(await signIn(), request, 'cwc-c'.repeat(20));
  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByText(t('live.pending.score'))).toBeVisible();
  await capture('live-result-pending', { narrow: true });

  await getButton(page, t('common.goHome')).click();
  await expect(getButton(page, /RRB NTPC/).first()).toBeVisible();
  await capture('live-home-rank-pending');

  await page.goto(`/live/${exam.id}`);
  await expect(getButton(page, t('live.viewResult'))).toBeVisible();
  await capture('live-lobby-finished');

  await advanceServerClockTo(exam.endsAt, 5 * MINUTE_MS);
  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByText(t('results.attempted'))).toBeVisible();
  await capture('live-result-provisional');

  await advanceServerClockTo(exam.endsAt, 30 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText(t('live.distribution.title'))).toBeVisible();
  await capture('live-result-ranked', { narrow: true });

  await page.goto('/live');
  await page.getByText(t('live.rank'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('live-past');
});
