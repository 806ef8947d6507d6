import { completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { answerQuestions, getButton } from '../support/player';
import { DEMO_EMAIL, disconnectApi, EASY_PERCENTAGE_SET } from '../support/study';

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
  await capture('practice-lock', { narrow: true });

  const secondSet = await completeAttempt(user, EASY_PERCENTAGE_SET, 'wccccccccc');
  await page.goto(`/result/${secondSet.id}`);
  await expect(getButton(page, t('practice.retryMistakes'))).toBeVisible();
  await capture('practice-unlocked', { narrow: true });
});

test('search, an unfinished set and no connection', async ({ page, signIn, t, capture }) => {
  await signIn({ targetExamIds: ['ctet-paper-1'] });
  await page.goto('/practice');
  await expect(page.getByText(t('practice.targetSubjects'))).toBeVisible();
  await capture('practice-new-user', { narrow: true });

  await page.getByRole('searchbox').fill('pedagogy');
  const easyChip = getButton(page, new RegExp(`${t('practice.start')}$`)).first();
  await expect(easyChip).toBeVisible();
  await capture('practice-search', { narrow: true });

  await page.goto('/practice/maths');
  await easyChip.click();
  await answerQuestions(page, t, [0, 1]);
  await disconnectApi(page);
  await page.goto('/practice/maths');
  await expect(page.getByText(t('common.offlineCached')).last()).toBeVisible();
  await easyChip.click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture('practice-chapters-cached');
});

test('a link to an unknown subject', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto('/practice/unknown');
  await expect(page.getByText(t('practice.subjectMissing'))).toBeVisible();
  await capture('practice-subject-missing');
});
