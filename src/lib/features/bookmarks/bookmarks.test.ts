import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';

/** Opens the list with these questions bookmarked, newest first. Even numbers are English. */
async function openBookmarks(questionNumbers) {
  const app = await launchApp('/');
  questionNumbers.forEach((number, index) => {
    const createdAt = new Date(Date.now() - (index + 1) * 1000).toISOString();
    app.api.state.bookmarkTimesByQuestionId.set(`q${number}`, createdAt);
  });
  await press('Bookmarks');
  return app;
}

async function openSolutions() {
  const app = await launchMock();
  await submitTest();
  await press('Solutions');
  return app;
}

async function removeBookmarkAt(index) {
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove bookmark' })[index]);
  await advanceTime();
}

function getServerBookmarkIds(app) {
  return [...app.api.state.bookmarkTimesByQuestionId.keys()];
}

function getStems() {
  return screen.queryAllByText(/^Stem \d+$/).map((element) => element.props.children);
}

test('the toggle in Solutions adds and removes the bookmark', async () => {
  const app = await openSolutions();
  await press('Bookmark this question');
  expect(getServerBookmarkIds(app)).toEqual(['q1']);

  await press('Remove bookmark');
  expect(getServerBookmarkIds(app)).toEqual([]);
});

test('a rejected bookmark is reverted and reported', async () => {
  const app = await openSolutions();
  app.api.failure = new FakeApiError(403, 'solution_not_open');
  await press('Bookmark this question');

  expect(screen.getByText('That question could not be bookmarked.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bookmark this question' })).toBeOnTheScreen();
});

test('a bookmark added offline is listed after a restart and sent on reconnection', async () => {
  const app = await openSolutions();
  act(() => router.push('/bookmarks'));
  await screen.findByText('No bookmarks yet');
  await press('Back');
  act(() => app.device.setOnline(false));
  await press('Bookmark this question');

  await app.restart('/bookmarks');
  expect(getStems()).toEqual(['Stem 1']);
  expect(getServerBookmarkIds(app)).toEqual([]);

  act(() => app.device.setOnline(true));
  await advanceTime();
  expect(getServerBookmarkIds(app)).toEqual(['q1']);
  expect(getStems()).toEqual(['Stem 1']);
});

test('a bookmark expands to its solution', async () => {
  await openBookmarks([3]);
  await press(/Show solution/);
  expect(screen.getByText('Solution 3')).toBeOnTheScreen();
});

test('a subject chip filters the list', async () => {
  await openBookmarks([1, 2, 3]);
  await press('Maths 2', 'radio');
  expect(getStems()).toEqual(['Stem 1', 'Stem 3']);
});

test('removing the last bookmark of a subject clears the filter', async () => {
  await openBookmarks([1, 2, 3]);
  await press('English 1', 'radio');
  await removeBookmarkAt(0);
  expect(getStems()).toEqual(['Stem 1', 'Stem 3']);
});

test('Undo during a slow removal restores the bookmark at its position', async () => {
  const app = await openBookmarks([1, 2, 3]);
  app.api.latencyMs = 1000;
  await removeBookmarkAt(1);
  expect(getStems()).toEqual(['Stem 1', 'Stem 3']);

  await press('Undo');
  await advanceTime(5000);
  expect(getStems()).toEqual(['Stem 1', 'Stem 2', 'Stem 3']);
});

test('a removal shows at once and is retried until the API is reachable', async () => {
  const app = await openBookmarks([1, 2, 3]);
  app.api.failure = 'unreachable';
  await removeBookmarkAt(0);
  expect(getStems()).toEqual(['Stem 2', 'Stem 3']);
  expect(screen.getByRole('radio', { name: 'Maths 1' })).toBeOnTheScreen();

  app.api.failure = null;
  await advanceTime(2000);
  expect(getServerBookmarkIds(app)).toEqual(['q2', 'q3']);
});

test("a queued removal is sent at its owner's next sign-in, and not by another account", async () => {
  const app = await openBookmarks([1]);
  app.api.failure = 'unreachable';
  await removeBookmarkAt(0);
  await app.signIn({ email: 'other@kasauti.test' });
  app.api.failure = null;
  await advanceTime(5000);
  expect(getServerBookmarkIds(app)).toEqual(['q1']);

  await app.signIn();
  await advanceTime();
  expect(getServerBookmarkIds(app)).toEqual([]);
});

test('loaded bookmarks can be filtered offline after a restart', async () => {
  const app = await openBookmarks([1, 2, 3]);
  act(() => app.device.setOnline(false));
  await app.restart('/bookmarks');
  await press('English 1', 'radio');
  expect(getStems()).toEqual(['Stem 2']);
});

test('a loaded second page is readable offline after a restart', async () => {
  const app = await openBookmarks(Array.from({ length: 21 }, (_value, index) => index + 1));
  await press('Load more');
  act(() => app.device.setOnline(false));
  await app.restart('/bookmarks');

  await press('Load more');
  expect(screen.queryByText('Load more')).toBeNull();
});

test('cached bookmarks are replaced by fresh ones after a restart', async () => {
  const app = await openBookmarks([1, 2]);
  app.api.state.bookmarkTimesByQuestionId.delete('q1');
  await app.restart('/bookmarks');
  await advanceTime();
  expect(getStems()).toEqual(['Stem 2']);
});
