import { randomInt } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';
import { disconnectApi, stallApi } from '../support/study';

test('settings', async ({ page, signIn, t, capture }) => {
  const openRow = (title: string): Promise<void> => getButton(page, new RegExp(title)).click();
  const goBack = (): Promise<void> => getButton(page, t('common.back')).click();
  await signIn({
    email: `aspirant${randomInt(100_000)}@kasauti.test`,
    displayName: 'अभ्यर्थी',
    targetExamIds: ['ssc-cgl', 'rrb-ntpc', 'up-police-constable'],
  });
  await page.goto('/settings');
  await expect(page.getByText('RRB NTPC')).toBeVisible();
  await capture('settings', { narrow: true });

  await openRow('अभ्यर्थी');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('settings-name');
  await getButton(page, t('common.cancel')).click();

  await openRow(t('settings.colorScheme'));
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  await capture('settings-theme');
  await getButton(page, t('common.close')).click();

  for (const [name, title, expectedText] of [
    ['exams', t('settings.targetExams'), t('settings.save')],
    ['about', t('settings.about.title'), t('settings.about.questionsTitle')],
    ['data', t('settings.data.title'), t('settings.data.serverTitle')],
    ['delete', t('settings.deletion.title'), t('settings.deletion.erasedTitle')],
  ] as const) {
    await openRow(title);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    await capture(`settings-${name}`, { narrow: name === 'delete' });
    await goBack();
  }

  await page
    .getByText(t('settings.version', { version: '' }))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('settings-end');
  await openRow(t('settings.signOut.action'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('settings-sign-out', { narrow: true });
  await getButton(page, t('common.cancel')).click();

  await openRow(t('settings.licenses.title'));
  await expect(page.getByText('OFL-1.1')).toBeVisible();
  await capture('settings-licenses');
  await page.getByRole('searchbox').fill('xyz');
  await capture('settings-licenses-no-match');
  await page.getByRole('searchbox').fill('portal');
  await openRow('@gorhom/portal');
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
  await capture('settings-license');
});

test('settings while loading and offline', async ({ page, signIn, t, capture }) => {
  await signIn({ isEditor: true });
  await stallApi(page);
  await page.goto('/settings');
  await expect(page.getByText(t('settings.preferences'))).toBeVisible();
  await capture('settings-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('settings.addName'))).toBeVisible();
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(t('common.offlineCached')).last()).toBeVisible();
  await capture('settings-offline');

  await page.goto('/settings/delete-account');
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, t('settings.deletion.action')).click();
  await expect(page.getByRole('alert').getByText(t('errors.network_error'))).toBeVisible();
  await capture('settings-delete-failed');
});
