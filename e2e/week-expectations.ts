import { expect } from '@playwright/test';
import type {
  Analysis,
  DailyTest,
  MockList,
  PracticeCatalog,
  Profile,
  ResultPage,
  ResultSummary,
} from '@/src/lib/api/generated-endpoints';
import { formatNumber, formatPercent } from '@/src/lib/i18n/format';
import { callApi, type TestUser } from './support/backend';
import { getButton } from './support/player';
import type { AppDriver } from './week-app';

const SCORE_PATTERN = /^−?[\d.]+ \/ \d+$/;

function formatScore({ score, maxScore }: Pick<ResultSummary, 'score' | 'maxScore'>): string {
  return `${formatNumber(score)} / ${formatNumber(maxScore)}`;
}

async function expectCurrentHome(app: AppDriver, user: TestUser): Promise<void> {
  const { t } = app;
  const profile = await callApi<Profile>(user, 'GET', '/profile');
  const dailyTest = await callApi<DailyTest>(user, 'GET', '/daily-test');
  const { items } = await callApi<ResultPage>(user, 'GET', '/results?limit=3');
  const formatQuota = (usedCount: number, limit: number): string =>
    `${limit - usedCount} ${t('home.quotaSuffix', { limit })}`;
  const { correctCount, questionCount, state } = dailyTest;
  const expectedTexts = [
    state === 'done' ? t('dailyTest.score', { correctCount, questionCount }) : t('dailyTest.start'),
    ...(profile.entitlement.active
      ? [t('home.unlimited')]
      : [
          formatQuota(profile.freeMocksUsed, profile.freeMockLimit),
          formatQuota(profile.freeLiveUsed, profile.freeLiveLimit),
        ]),
  ];

  await app.openTab('home');
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
  await expect(app.getText(SCORE_PATTERN)).toHaveText(items.map(formatScore));
  await expect(app.getText(t('attempt.resume'))).toBeHidden();
}

async function expectCurrentMocks(app: AppDriver, user: TestUser): Promise<void> {
  const { items } = await callApi<MockList>(user, 'GET', '/mocks');
  await app.openTab('mocks');
  await expect(app.getText(/^RRB NTPC CBT 1/)).toBeVisible();
  await expect(app.getText(SCORE_PATTERN)).toHaveText(
    items.flatMap(({ lastResult }) => (lastResult ? [formatScore(lastResult)] : [])),
  );
  await expect(app.getText(app.t('mocks.inProgress'))).toBeHidden();
}

async function expectCurrentPractice(app: AppDriver, user: TestUser): Promise<void> {
  const { subjects } = await callApi<PracticeCatalog>(user, 'GET', '/practice');
  await app.openTab('practice');
  for (const { title, chapters } of subjects) {
    const startedCount = chapters.filter(({ levels }) => levels[0]?.answered).length;
    const status =
      startedCount > 0
        ? app.t('practice.chaptersStarted', { startedCount, chapterCount: chapters.length })
        : app.t('practice.chapterCount', { count: chapters.length });
    await expect(getButton(app.page, `${title.hi}, ${status}`)).toBeVisible();
  }
}

async function expectCurrentAnalysis(app: AppDriver, user: TestUser): Promise<void> {
  const analysis = await callApi<Analysis>(user, 'GET', '/analysis');
  const { answeredCount, requiredAnswerCount } = analysis;
  await app.openTab('analysis');
  if (answeredCount < requiredAnswerCount) {
    const progress = app.t('analysis.emptyProgress', { answeredCount, requiredAnswerCount });
    return expect(app.getText(progress)).toBeVisible();
  }
  await expect(app.getText(app.t('analysis.basis', { total: answeredCount }))).toBeVisible();
  for (const { title, accuracy } of analysis.subjects) {
    await expect(app.page.getByLabel(`${title.hi}: ${formatPercent(accuracy)}`)).toBeVisible();
  }
}

async function expectCurrentHistory(app: AppDriver, user: TestUser): Promise<void> {
  const { items } = await callApi<ResultPage>(user, 'GET', '/results');
  await app.press(app.t('history.seeAll'));
  await expect(app.getText(SCORE_PATTERN)).toHaveText(items.map(formatScore));
  await app.goBack();
}

/** Compares the tabs and History with the API's responses, without any refresh. Ends on Home. */
export async function expectScreensToMatchServer(app: AppDriver, user: TestUser): Promise<void> {
  await expectCurrentMocks(app, user);
  await expectCurrentPractice(app, user);
  await expectCurrentAnalysis(app, user);
  await expectCurrentHome(app, user);
  await expectCurrentHistory(app, user);
}
