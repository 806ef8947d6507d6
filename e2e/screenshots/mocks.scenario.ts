import { callApi, completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

const FIRST_MOCK = { kind: 'mock', refId: CGL_MOCK_ID } as const;

test('mock list', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  await completeAttempt(user, FIRST_MOCK, 'cwc-c'.repeat(20));
  await page.goto('/mocks');
  await expect(page.getByText(t('mocks.upNext'))).toBeVisible();
  await capture('mocks', { narrow: true });

  await page.route(`${process.env.E2E_API_URL}/mocks`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.offlineCached'))).toBeVisible();
  await capture('mocks-offline-cached');

  await page.route(`${process.env.E2E_API_URL}/mocks`, (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.reload();
  await expect(page.getByText(t('mocks.emptyTitle'))).toBeVisible();
  await capture('mocks-empty');
});

test('taken, started and locked mocks', async ({ page, signIn, t, capture }) => {
  const user = await signIn({ freeMocksUsed: 3 });
  await completeAttempt(user, FIRST_MOCK, 'cwc-c'.repeat(20));
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await expect(getButton(page, t('mocks.retake'))).toBeVisible();
  await capture('mocks-intro-retake');

  await callApi(user, 'POST', '/attempts', { kind: 'mock', refId: 'ssc-cgl-mock-2' });
  await page.goto('/mock/ssc-cgl-mock-2');
  await expect(getButton(page, t('attempt.resume'))).toBeVisible();
  await capture('mocks-intro-resume');

  await page.goto('/mocks');
  await expect(page.getByText(t('mocks.quotaExhausted'))).toBeVisible();
  await capture('mocks-locked', { narrow: true });
});

test('test intro', async ({ page, signIn, t, capture }) => {
  await signIn();
  for (const examId of ['upsssc-pet', 'ctet-paper-1', 'ssc-mts', 'ibps-po', 'ssc-gd', 'ssc-cgl']) {
    await page.goto(`/mock/${examId}-mock-1`);
    await expect(getButton(page, t('mocks.start'))).toBeVisible();
    await capture(`mocks-intro-${examId}`, { narrow: examId === 'ssc-cgl' });
  }
  await getButton(page, t('mocks.start')).click();
  await expect(page.getByText(t('mocks.useFreeMockMessage', { count: 5 }))).toBeVisible();
  await capture('mocks-intro-confirmation');
});
