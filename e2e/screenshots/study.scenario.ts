import type { DailyTest } from '@/src/lib/api/generated-endpoints';
import { callApi, completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { answerQuestions, CGL_MOCK_ID, getButton } from '../support/player';
import { DEMO_EMAIL, EASY_PERCENTAGE_SET } from '../support/study';

test('practice', async ({ page, signIn, t, capture }) => {
  await signIn({ email: DEMO_EMAIL });
  await page.goto('/practice');
  await expect(page.getByText(t('practice.targetSubjects'))).toBeVisible();
  await capture('practice-subjects', { narrow: true });

  await page.goto('/practice/maths');
  const lockedChips = getButton(page, new RegExp(`${t('practice.locked')}$`));
  await expect(lockedChips.first()).toBeVisible();
  await capture('practice-chapters', { narrow: true });

  await page.getByRole('searchbox', { name: t('practice.search'), exact: true }).fill('xyz');
  await expect(getButton(page, t('practice.showAll'))).toBeVisible();
  await capture('practice-no-match');
});

test('lock and unlock', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  const firstSet = await completeAttempt(user, EASY_PERCENTAGE_SET, 'wwwwcccccc');
  await page.goto(`/result/${firstSet.id}`);
  const easySetButton = getButton(
    page,
    t('practice.startLevel', { level: t('common.levels.easy') }),
  );
  await expect(easySetButton).toBeVisible();
  await capture('practice-result');

  await page.goto('/practice/maths');
  await page.getByRole('searchbox', { name: t('practice.search'), exact: true }).fill('प्रतिशत');
  await getButton(page, new RegExp(`^(Percentage|प्रतिशत), ${t('common.levels.medium')}`)).click();
  await expect(easySetButton).toBeInViewport({ ratio: 1 });
  await capture('practice-lock');

  const secondSet = await completeAttempt(user, EASY_PERCENTAGE_SET, 'wccccccccc');
  await page.goto(`/result/${secondSet.id}`);
  await expect(getButton(page, t('practice.retryMistakes'))).toBeVisible();
  await capture('practice-unlocked', { narrow: true });
});

test('analysis and insight', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  await completeAttempt(user, EASY_PERCENTAGE_SET, 'wwcccccc');
  await page.goto('/analysis');
  await expect(page.getByText(t('analysis.emptyTitle'))).toBeVisible();
  await capture('analysis-empty');

  await completeAttempt(user, { kind: 'practice', refId: 'series' }, 'wwcccccc');
  await completeAttempt(user, { kind: 'practice', refId: 'polity' }, 'wwwwcccc');
  await page.reload();
  await expect(getButton(page, t('analysis.takeMock'))).toBeVisible();
  await capture('analysis-no-mocks');

  const mock = await completeAttempt(
    user,
    { kind: 'mock', refId: CGL_MOCK_ID },
    'cwc-c'.repeat(20),
  );
  await page.goto(`/result/${mock.id}`);
  await page.getByText(t('analysis.costliestTopics')).evaluate((node) => node.scrollIntoView());
  await capture('analysis-insight');

  await signIn({ email: DEMO_EMAIL });
  await page.goto('/analysis');
  await expect(page.getByText(t('analysis.weakTopics'))).toBeVisible();
  await capture('analysis', { narrow: true });
  await page.getByText(t('analysis.subjectTime')).evaluate((node) => node.scrollIntoView());
  await capture('analysis-subjects');
});

test('daily test', async ({ page, signIn, t, capture }) => {
  await signIn({ email: DEMO_EMAIL });
  await page.goto('/');
  await expect(getButton(page, t('dailyTest.start'))).toBeVisible();
  await capture('daily-test', { narrow: true });

  const user = await signIn();
  await page.goto('/');
  await getButton(page, t('dailyTest.start')).click();
  await answerQuestions(page, t, [0, 1, 2]);
  await page.goto('/');
  await expect(getButton(page, t('dailyTest.resume'))).toBeVisible();
  await capture('daily-test-in-progress');

  const { date } = await callApi<DailyTest>(user, 'GET', '/daily-test');
  await completeAttempt(user, { kind: 'daily', refId: date }, 'ccccw'.repeat(3));
  await page.reload();
  await expect(page.getByText(t('dailyTest.doneTitle'))).toBeVisible();
  await capture('daily-test-done');
});

test('bookmarks and history', async ({ page, signIn, t, capture }) => {
  await signIn();
  for (const name of ['bookmarks', 'history'] as const) {
    await page.goto(`/${name}`);
    await expect(page.getByText(t(`${name}.emptyTitle`))).toBeVisible();
    await capture(`${name}-empty`);
  }

  await signIn({ email: DEMO_EMAIL });
  await page.goto('/history');
  await expect(getButton(page, t('paging.loadMore'))).toBeAttached();
  await capture('history', { narrow: true });

  await page.goto('/bookmarks');
  const removeButton = getButton(page, t('bookmarks.remove')).first();
  await expect(removeButton).toBeVisible();
  await capture('bookmarks', { narrow: true });
  await removeButton.click();
  await expect(getButton(page, t('bookmarks.undo'))).toBeVisible();
  await capture('bookmarks-undo');
  const restored = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, t('bookmarks.undo')).click();
  await restored;

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('status').getByText(t('common.offlineCached'))).toBeVisible();
  await page.getByText(t('bookmarks.showSolution')).first().click();
  await capture('bookmarks-offline-solution');
});
