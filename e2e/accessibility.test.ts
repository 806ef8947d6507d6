import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, startMock, submitTest } from './support/player';

test('the screens of a mock have no serious accessibility finding', async ({ page, signIn, t }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in with email')).toBeVisible();
  await expectAccessible(page);

  await signIn();
  await page.goto('/');
  await expect(getButton(page, 'Take your first mock')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Mocks' }).click();
  await getButton(page, /SSC CGL Mock 1\b/).click();
  await expect(page.getByText('Before you start')).toBeVisible();
  await expectAccessible(page);

  await startMock(page, t);
  await expectAccessible(page);

  await getButton(page, 'All questions').click();
  await expect(getButton(page, 'Submit test')).toBeInViewport();
  await expectAccessible(page);
  await getButton(page, 'Close').click();

  await submitTest(page, t);
  await expect(getButton(page, 'Solutions')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Solutions').click();
  await expect(page.getByRole('heading', { name: 'Q 1' })).toBeVisible();
  await expectAccessible(page);
});

for (const path of [
  '/settings',
  '/settings/delete-account',
  '/paywall',
  '/reports',
  '/editor',
  '/editor/questions',
  '/editor/questions/polity-001',
  '/editor/import',
  '/editor/catalog',
  '/editor/mocks',
  '/editor/mocks/new',
  '/editor/mocks/ssc-cgl-mock-1',
  '/editor/live',
  '/editor/live/new?mockId=rrb-ntpc-mock-6',
  '/editor/patterns/ssc-cgl',
]) {
  test(`${path} has no serious accessibility finding`, async ({ page, signIn }) => {
    await signIn({ isEditor: true });
    await page.goto(path);
    await expect(getButton(page, 'Back').last()).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await expectAccessible(page);
  });
}
