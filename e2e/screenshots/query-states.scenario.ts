import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

/** Each screen that loads from the API, by its screenshot name. Home has a scenario of its own. */
const PATHS = {
  mocks: '/mocks',
  'mocks-intro': `/mock/${CGL_MOCK_ID}`,
  results: `/result/${ANY_ID}`,
  'results-solutions': `/result/${ANY_ID}/solutions`,
  live: '/live',
  'live-details': `/live/${ANY_ID}`,
  practice: '/practice',
  analysis: '/analysis',
  bookmarks: '/bookmarks',
  history: '/history',
  reports: '/reports',
  'editor-home': '/editor',
  'editor-questions': '/editor/questions',
  'editor-question': '/editor/questions/polity-001',
  'editor-reports': '/editor/reports',
  'editor-catalog': '/editor/catalog',
  'editor-mocks': '/editor/mocks',
  'editor-mock': `/editor/mocks/${CGL_MOCK_ID}`,
  'editor-live': '/editor/live',
  'editor-patterns': '/editor/patterns',
  'editor-pattern': '/editor/patterns/ssc-cgl',
};

/** The profile and the exam list stay reachable, as they do from a returning user's cache. */
function isScreenRequest(url: URL): boolean {
  return url.origin === process.env.E2E_API_URL && !['/profile', '/exams'].includes(url.pathname);
}

for (const [name, path] of Object.entries(PATHS)) {
  test(`${name} while loading, failing and offline`, async ({ page, signIn, t, capture }) => {
    await signIn({ isEditor: true });
    await page.route(isScreenRequest, () => undefined);
    await page.goto(path);
    await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
    await capture(`${name}-loading`);

    await page.route(isScreenRequest, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );
    await page.reload();
    await expect(page.getByText(t('common.errorTitle'), { exact: true }).last()).toBeVisible();
    await capture(`${name}-error`);

    await page.route(isScreenRequest, (route) => route.abort());
    await getButton(page, t('common.retry')).last().click();
    await expect(page.getByText(t('common.offlineTitle'), { exact: true }).last()).toBeVisible();
    await capture(`${name}-offline`);
  });
}
