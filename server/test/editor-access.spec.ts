import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { useEditor } from './support/editor.js';
import { createMock, createTitle } from './support/factories.js';
import { spawnEntry } from './support/production-process.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);

const { paths } = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));
const editorRoutes = Object.keys(paths)
  .filter((path) => path.startsWith('/editor'))
  .flatMap((path) => Object.keys(paths[path]).map((method) => [method.toUpperCase(), path]));

describe('editor routes', () => {
  it('are found in the OpenAPI file', () => {
    expect(editorRoutes).toContainEqual(['PUT', '/editor/questions/{id}']);
  });

  it.each(editorRoutes)('%s %s refuses a guest and an aspirant', async (method, path) => {
    const url = path.replace(/\{\w+\}/g, randomUUID());
    const aspirant = await server.createUser();

    expect(await server.guest.getError(method, url)).toBe('401 unauthenticated');
    expect(await aspirant.getError(method, url)).toBe('403 editor_required');
  });
});

describe('editor:grant', () => {
  function runCommand(...commandArguments) {
    const environment = { DATABASE_URL: server.databaseUrl };
    return spawnEntry('src/commands/grant-editor.ts', environment, commandArguments).exitCode;
  }

  it('opens the editor routes to an existing session', async () => {
    const user = await server.createUser();

    await runCommand(user.email.toUpperCase());

    expect((await user.send('GET', '/editor/overview')).status).toBe(200);
  });

  it('closes them with --revoke', async () => {
    await runCommand(editor.email, '--revoke');

    expect(await editor.getError('GET', '/editor/overview')).toBe('403 editor_required');
  });

  it('exits with code 2 for an invalid email', async () => {
    expect(await runCommand('not-an-email')).toBe(2);
  });
});

describe("deleting an editor's account", () => {
  it('keeps their changes without their name', async () => {
    const mock = await createMock(server, { status: 'draft' });
    const questionId = mock.chapter.questions[0].id;
    await editor.editQuestion(questionId, { stem: createTitle('Edited') });
    await editor.editPattern(mock.examId, (pattern) => (pattern.year = 2028));
    await editor.call('POST', `/editor/mocks/${mock.id}/fill`, {});
    await editor.call('PUT', `/editor/chapters/${mock.chapter.id}`, { title: createTitle('C') });
    await editor.call('POST', '/editor/topics', {
      chapterId: mock.chapter.id,
      title: createTitle('T'),
    });
    await editor.call('POST', '/editor/live', {
      mockTestId: mock.id,
      startsAt: '2027-03-02T10:00:00+05:30',
    });

    await editor.call('DELETE', '/account');

    const colleague = await server.createUser({ isEditor: true });
    expect(await colleague.get(`/editor/questions/${questionId}`)).toMatchObject({
      stem: { en: 'Edited' },
      updatedByName: null,
    });
  });
});
