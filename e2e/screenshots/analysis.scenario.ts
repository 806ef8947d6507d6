import { completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';
import { DEMO_EMAIL, disconnectApi, EASY_PERCENTAGE_SET, scrollToTop } from '../support/study';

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
  await scrollToTop(page.getByText(t('analysis.costliestTopics')));
  await capture('analysis-insight');

  await page.goto('/analysis');
  await expect(page.getByText(t('analysis.trendTitle', { count: 1 }))).toBeVisible();
  await capture('analysis-one-mock');

  await signIn({ email: DEMO_EMAIL });
  await page.goto('/analysis');
  await expect(page.getByText(t('analysis.weakTopics'))).toBeVisible();
  await capture('analysis', { narrow: true });
  await scrollToTop(page.getByText(t('analysis.subjectTime')));
  await capture('analysis-subjects', { narrow: true });

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(t('common.offlineCached'))).toBeVisible();
  await capture('analysis-cached');
});
