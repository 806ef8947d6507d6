import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID } from '../support/player';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

/** Each screen that loads from the API, by its screenshot name. Home has a scenario of its own. */
const PATHS = {
  mocks: '/mocks',
  'mocks-intro': `/mock/${CGL_MOCK_ID}`,
  results: `/result/${ANY_ID}`,
  'results-solutions': `/result/${ANY_ID}/solutions`,
  live: '/live',
  'live-details': `/live/${ANY_ID}`,
  attempt: `/attempt/${ANY_ID}`,
  practice: '/practice',
  'practice-chapters': '/practice/maths',
  analysis: '/analysis',
  bookmarks: '/bookmarks',
  history: '/history',
  reports: '/reports',
  paywall: '/paywall',
  'editor-home': '/editor',
  'editor-questions': '/editor/questions',
  'editor-question': '/editor/questions/polity-001',
  'editor-reports': '/editor/reports',
  'editor-report': '/editor/reports/polity-001',
  'editor-report-fix': '/editor/reports/polity-001/fix',
  'editor-import-review': `/editor/import/${ANY_ID}?fileName=bank.csv`,
  'editor-export': '/editor/export',
  'editor-catalog': '/editor/catalog',
  'editor-catalog-chapter': '/editor/catalog/percentage',
  'editor-mocks': '/editor/mocks',
  'editor-mock': `/editor/mocks/${CGL_MOCK_ID}`,
  'editor-mock-details': `/editor/mocks/${CGL_MOCK_ID}/details`,
  'editor-mock-replace': `/editor/mocks/${CGL_MOCK_ID}/replace?sectionId=quant`,
  'editor-live': '/editor/live',
  'editor-live-new': '/editor/live/new',
  'editor-live-reschedule': `/editor/live/${ANY_ID}`,
  'editor-patterns': '/editor/patterns',
  'editor-pattern': '/editor/patterns/ssc-cgl',
};

/** Each screen that loads only the exam list. */
const EXAM_LIST_PATHS = {
  'official-sources': '/sources',
  'settings-exams': '/settings/exams',
  onboarding: '/onboarding',
};

/** The profile and the exam list stay reachable, as they do from a returning user's cache. */
function isScreenRequest(url: URL): boolean {
  return url.origin === process.env.E2E_API_URL && !['/profile', '/exams'].includes(url.pathname);
}

function isExamListRequest(url: URL): boolean {
  return url.origin === process.env.E2E_API_URL && url.pathname === '/exams';
}

function captureQueryStates(name: string, path: string, isBlocked: (url: URL) => boolean): void {
  test(`${name} while loading, failing and offline`, async ({ page, signIn, t, capture }) => {
    await signIn(path === '/onboarding' ? { targetExamIds: [] } : { isEditor: true });
    await page.route(isBlocked, () => undefined);
    await page.goto(path);
    await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
    await capture(`${name}-loading`);

    await page.route(isBlocked, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );
    await page.reload();
    await expect(page.getByText(t('common.errorTitle'), { exact: true }).last()).toBeVisible();
    await capture(`${name}-error`);

    await page.route(isBlocked, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('common.offlineTitle'), { exact: true }).last()).toBeVisible();
    await capture(`${name}-offline`);
  });
}

for (const [name, path] of Object.entries(PATHS)) captureQueryStates(name, path, isScreenRequest);
for (const [name, path] of Object.entries(EXAM_LIST_PATHS)) {
  captureQueryStates(name, path, isExamListRequest);
}
