import { completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

test('mock list with a spent quota', async ({ page, signIn, t, capture }) => {
  const user = await signIn({ freeMocksUsed: 4 });
  await completeAttempt(user, { kind: 'mock', refId: CGL_MOCK_ID }, 'cwc-c'.repeat(20));
  await page.goto('/mocks');
  await expect(page.getByText(t('mocks.locked')).first()).toBeVisible();
  await capture('mocks-locked', { narrow: true });
});

test('test intro', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto('/mocks');
  await expect(page.getByRole('heading', { name: /SSC CGL/ })).toBeVisible();
  await capture('mocks');

  for (const examId of ['upsssc-pet', 'ctet-paper-1', 'ssc-mts', 'ibps-po', 'ssc-gd', 'ssc-cgl']) {
    await page.goto(`/mock/${examId}-mock-1`);
    await expect(getButton(page, t('mocks.start'))).toBeVisible();
    await capture(`mocks-intro-${examId}`, { narrow: examId === 'ssc-cgl' });
  }
  await getButton(page, t('mocks.start')).click();
  await capture('mocks-intro-confirmation');
});
