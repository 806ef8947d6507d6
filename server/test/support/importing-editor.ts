import { beforeEach } from 'vitest';
import { ApiClient } from './api-client.js';
import { createChapter } from './factories.js';
import { buildCsv, importFile } from './spreadsheets.js';

class ImportingEditor extends ApiClient {
  /** The import options: a chapter that only this test uses, and a level. */
  defaults;
  #server;

  constructor(server) {
    super(server);
    this.#server = server;
  }

  importRows(rows) {
    return importFile(this, buildCsv(rows), this.defaults);
  }

  /** Returns the questions that this editor wrote, in id order. */
  listImported() {
    return this.#server.query(
      `select questions.id, status, level, version, group_id, topics.title ->> 'en' as topic, content
       from questions join topics on topics.id = topic_id join question_versions using (version)
       where question_id = questions.id and questions.updated_by = $1 order by questions.id`,
      [this.userId],
    );
  }
}

/** Returns a client that has a new editor account and a new default chapter in each test. */
export function useImportingEditor(server) {
  const editor = new ImportingEditor(server);
  beforeEach(async () => {
    const { userId, email, token } = await server.createUser({ isEditor: true });
    const chapter = await createChapter(server, { easy: 1 });
    const defaults = { defaultChapterId: chapter.id, defaultLevel: 'hard' };
    Object.assign(editor, { userId, email, token, defaults });
  });
  return editor;
}
