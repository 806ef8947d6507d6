import { randomUUID } from 'node:crypto';
import type {
  BookmarkPage,
  LiveExam,
  MockDetail,
  Profile,
  ReportPage,
  ResultPage,
} from '@/src/lib/api/generated-endpoints';
import { DAY_MS, getIstDayStartMs, HOUR_MS, MINUTE_MS } from '@/src/lib/i18n/format';
import {
  advanceServerClock,
  callApi,
  completeAttempt,
  createUser,
  type TestUser,
} from './support/backend';
import { expect, test } from './support/fixtures';
import { getServerTimeMs, scheduleLiveExam } from './support/live';
import { getButton, getOptions, startMock, submitTest } from './support/player';
import { AppDriver } from './week-app';
import { expectScreensToMatchServer } from './week-expectations';

test.use({ language: 'hi' });

// The journey moves the shared server's clock by over a month, so its file sorts last.

const MORNING_MS = 9 * HOUR_MS;

/** Moves to `timeOfDayMs` after midnight IST, `dayCount` days from today. */
async function advanceDays(
  app: AppDriver,
  dayCount: number,
  timeOfDayMs = MORNING_MS,
): Promise<void> {
  const todayStartMs = getIstDayStartMs(await getServerTimeMs());
  await app.advanceClocksTo(todayStartMs + dayCount * DAY_MS + timeOfDayMs);
}

/** Returns a second session of the account for the test's own requests. The profile is unchanged. */
function openApiSession(email: string): Promise<TestUser> {
  return createUser({ email, targetExamIds: undefined });
}

async function openMock(app: AppDriver, user: TestUser, mockId: string): Promise<void> {
  const { title } = await callApi<MockDetail>(user, 'GET', `/mocks/${mockId}`);
  await app.openTab('mocks');
  await app.page.getByRole('button', { name: title.hi }).click();
}

async function signUp(app: AppDriver): Promise<TestUser> {
  const { page, t } = app;
  const email = `${randomUUID()}@kasauti.test`;
  await app.launch();
  await app.press(t('auth.signInWithEmail'));
  await page.getByRole('textbox', { name: t('auth.emailLabel') }).fill(email);
  app.network.failNextRequest('POST /auth/code', 'lostRequest');
  await app.press(t('auth.sendCode'));
  await app.press(t('common.retry'));
  await app.submitSignInCode(email);
  await page.getByRole('checkbox', { name: /RRB NTPC/ }).click();
  await app.press(t('common.continue'));
  await expect(getButton(page, t('home.takeFirstMock'))).toBeVisible();
  return openApiSession(email);
}

async function takeDailyTest(app: AppDriver): Promise<void> {
  await app.press(app.t('dailyTest.start'));
  await app.answer('ccw');
  await submitTest(app.page, app.t);
  await app.expectResult({ score: 2, maxScore: 15, wrongCount: 1 });
  await app.goBack();
}

async function unlockMediumLevel(app: AppDriver): Promise<void> {
  const { page, t } = app;
  const easy = t('common.levels.easy');
  await app.openTab('practice');
  await page.getByRole('searchbox').fill('प्रतिशत');
  await app.press(`प्रतिशत, ${easy}, ${t('practice.start')}`);
  await app.answer('cccccccwww');
  await submitTest(page, t);
  await app.press(t('practice.startLevel', { level: easy }));
  await app.answer('cccc');

  await app.launch();
  await page.getByRole('button', { name: t('attempt.resume') }).click();
  await app.press(t('common.next'));
  await app.answer('cccwww', 4);
  await submitTest(page, t);
  const unlockedTitle = t('practice.unlockedTitle', { level: t('common.levels.medium') });
  await expect(app.getText(unlockedTitle)).toBeVisible();
  await app.goBack();
}

async function takeDailyTestAcrossMidnight(app: AppDriver): Promise<void> {
  await app.press(app.t('dailyTest.start'));
  await app.answer('cwc');
  await advanceDays(app, 1, MINUTE_MS);
  await app.expectResult({ score: 2, maxScore: 15, wrongCount: 1 });
  await app.goBack();
}

async function takeMockOffline(app: AppDriver, user: TestUser): Promise<void> {
  const { page, t, network } = app;
  await openMock(app, user, 'rrb-ntpc-mock-1');
  await startMock(page, t);
  await network.setOnline(false);
  await app.answer('cccccwww');
  await app.advanceClocksTo((await getServerTimeMs()) + 2 * HOUR_MS);
  await expect(app.getText(t('attempt.waitingMessage'))).toBeVisible();

  await network.setOnline(true);
  network.isReachable = false;
  await app.launch();
  await page.getByRole('button', { name: t('home.waitingToSubmit') }).click();
  await expect(app.getText(t('attempt.waitingMessage'))).toBeVisible();
  network.isReachable = true;
  await app.expectResult({ score: 4, maxScore: 100, wrongCount: 3 });
}

async function reviewMistakes(app: AppDriver, user: TestUser): Promise<void> {
  const { page, t } = app;
  await app.press(t('results.viewSolutions'));
  await page.getByRole('radio', { name: `${t('common.wrong')} 3` }).click();
  await app.press(t('bookmarks.add'));
  await app.press(t('reports.report'));
  await page.getByRole('radio', { name: t('reports.reasons.translation_error') }).click();
  app.network.failNextRequest('POST /reports', 'lostRequest');
  await app.press(t('reports.send'));
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await app.press(t('reports.send'));
  await expect(app.getText(t('reports.sent'))).toBeVisible();
  await app.goBack();

  await app.press(t('practice.retryMistakes'));
  await app.answer('ccc');
  await submitTest(page, t);
  await app.expectResult({ score: 3, maxScore: 3, wrongCount: 0 });
  await app.launch();
  await app.press(t('bookmarks.title'));
  await expect(getButton(page, t('bookmarks.remove'))).toHaveCount(1);
  await app.goBack();
  expect((await callApi<BookmarkPage>(user, 'GET', '/bookmarks')).items).toHaveLength(1);
  expect((await callApi<ReportPage>(user, 'GET', '/reports')).items).toHaveLength(1);
}

async function takeLiveExam(app: AppDriver, user: TestUser): Promise<void> {
  const { page, t, network } = app;
  const { id } = await scheduleLiveExam(HOUR_MS);
  const exam = await callApi<LiveExam>(user, 'GET', `/live/${id}`);
  await app.advanceClocksTo(Date.parse(exam.startsAt) - 30 * MINUTE_MS);
  await app.openTab('live');
  await app.press(t('live.registerFor', { title: exam.title.hi }));
  await app.confirm(t('live.register'));
  await app.press(t('live.openLobby'));
  await expect(app.getText(t('live.youAreIn'))).toBeVisible();

  network.failNextRequest('POST /attempts', 'lostResponse');
  await app.advanceClocksTo(Date.parse(exam.startsAt) + exam.spreadWindowMs);
  await completeAttempt(await createUser(), { kind: 'live', refId: id }, 'ccccc');
  await app.answer('ccc');
  await submitTest(page, t);
  await expect(page.getByRole('heading', { name: t('results.rankPending') })).toBeVisible();
  await app.goBack();
  await app.openTab('home');
  await app.advanceClocksTo(Date.parse(exam.rankingAt) + MINUTE_MS);
}

async function openLiveRank(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await app.openTab('live');
  await app.press(new RegExp(`${t('live.rank')} ?2`));
  await expect(page.getByLabel(`${t('live.rank')}: 2`)).toBeVisible();
  await app.goBack();
  await app.openTab('home');
}

async function useLastFreeMock(app: AppDriver, user: TestUser): Promise<void> {
  const { page, t } = app;
  for (const refId of ['rrb-ntpc-mock-2', 'rrb-ntpc-mock-3', 'rrb-ntpc-mock-4']) {
    await completeAttempt(user, { kind: 'mock', refId }, 'ccwc');
  }
  await app.launch();
  await openMock(app, user, 'rrb-ntpc-mock-5');
  await app.press(t('mocks.start'));
  app.network.failNextRequest('POST /attempts', 'lostResponse');
  await app.confirm(t('mocks.startNow'));
  await app.press(t('attempt.resume'));
  await app.answer('c');
  await submitTest(page, t);
  await app.expectResult({ score: 1, maxScore: 100, wrongCount: 0 });
  await app.goBack();
}

async function subscribe(app: AppDriver, user: TestUser): Promise<void> {
  const { page, t } = app;
  await openMock(app, user, 'rrb-ntpc-mock-1');
  await app.press(t('mocks.retake'));
  app.network.failNextRequest('POST /entitlements/validate', 'lostResponse');
  await app.press(t('subscription.pay', { price: '₹99' }));
  await app.press(t('common.retry'));
  await app.press(t('subscription.backToTest'));
  await app.press(t('mocks.retake'));
  await app.answer('cc');
  await submitTest(page, t);
  await app.expectResult({ score: 2, maxScore: 100, wrongCount: 0 });
  await app.goBack();
}

async function renewExpiredSession(app: AppDriver, user: TestUser): Promise<TestUser> {
  const { page, t } = app;
  await app.openTab('practice');
  await page.getByRole('searchbox').fill('प्रतिशत');
  await app.press(`प्रतिशत, ${t('common.levels.medium')}, ${t('practice.start')}`);
  await expect(getOptions(page, t)).toHaveCount(4);
  app.network.isReachable = false;
  await app.answer('ccw');
  await app.terminate();
  // Playwright's timers stop after a jump of this size. The app reads the time from a response.
  await advanceServerClock(31 * DAY_MS);
  app.network.isReachable = true;

  await app.launch();
  await app.press(t('auth.sendCode'));
  await app.submitSignInCode(user.email);
  await page.getByRole('button', { name: t('attempt.resume') }).click();
  await submitTest(page, t);
  await app.expectResult({ score: 2, maxScore: 10, wrongCount: 1 });
  await app.goBack();
  return openApiSession(user.email);
}

test('a week on an unreliable network loses no answer and leaves no screen stale', async ({
  page,
  t,
}) => {
  const app = new AppDriver(page, t);
  await app.install();
  await advanceDays(app, 1);
  let user = await test.step('day 1: sign up', () => signUp(app));
  const runStep = (title: string, body: () => Promise<void>): Promise<void> =>
    test.step(title, async () => {
      await body();
      await expectScreensToMatchServer(app, user);
    });

  await runStep('day 1: the daily test', () => takeDailyTest(app));
  await runStep('day 2: practice with a restart in the second set', async () => {
    await advanceDays(app, 1);
    await unlockMediumLevel(app);
  });
  await runStep('day 2: the daily test across midnight', async () => {
    await advanceDays(app, 0, DAY_MS - 5 * MINUTE_MS);
    await takeDailyTestAcrossMidnight(app);
    await expect(app.getText(t('dailyTest.streak', { dayCount: 2 }))).toBeVisible();
  });
  await runStep('day 4: the daily test after a missed day', async () => {
    await advanceDays(app, 1);
    await takeDailyTest(app);
    expect(await callApi(user, 'GET', '/daily-test')).toMatchObject({ streakDayCount: 1 });
  });
  await runStep('day 5: a mock that passes its deadline offline, and its mistakes', async () => {
    await advanceDays(app, 1);
    await takeMockOffline(app, user);
    await reviewMistakes(app, user);
  });
  await runStep('day 6: a live exam that is ranked while Home is open', async () => {
    await advanceDays(app, 1);
    await takeLiveExam(app, user);
  });
  await test.step('day 6: the rank', () => openLiveRank(app));
  await runStep('day 7: the last free mock', async () => {
    await advanceDays(app, 1);
    await useLastFreeMock(app, user);
  });
  await runStep('day 7: a subscription', () => subscribe(app, user));
  await runStep('day 38: the session and the subscription expire with answers unsent', async () => {
    user = await renewExpiredSession(app, user);
  });

  expect(await callApi<Profile>(user, 'GET', '/profile')).toMatchObject({
    freeMocksUsed: 5,
    freeLiveUsed: 1,
    entitlement: { active: false },
  });
  expect((await callApi<ResultPage>(user, 'GET', '/results')).items).toHaveLength(14);
});
