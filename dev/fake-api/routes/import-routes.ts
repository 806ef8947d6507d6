import type { ImportReport, QuestionImport } from '@/src/lib/api/generated-endpoints';
import { FakeApiError, type FakeState, type Routes } from '../fake-api-types';

export const IMPORT_ID = 'import-1';

export const VALID_REPORT: ImportReport = {
  rowCount: 2000,
  createdCount: 2000,
  updatedCount: 0,
  updatedPublishedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  warningCount: 0,
  errors: [],
  warnings: [],
  needsDefaultChapter: false,
  needsDefaultLevel: false,
  unknownChapters: [],
  unknownTopics: [],
  ignoredColumns: [],
  preview: [],
};

const UPLOADED_IMPORT: QuestionImport = {
  id: IMPORT_ID,
  state: 'uploaded',
  processedRowCount: 0,
  rowCount: null,
  expiresAt: '2030-01-01T00:00:00.000Z',
};

function getImport(state: FakeState, id: string): QuestionImport {
  if (id !== IMPORT_ID) throw new FakeApiError(404, 'not_found');
  return { ...UPLOADED_IMPORT, ...state.importProgress };
}

/** Parsing is the server's job, so a test sets `importReport` and `importProgress` itself. */
export const importRoutes: Routes = {
  'POST /editor/imports': (): QuestionImport => UPLOADED_IMPORT,
  'GET /editor/imports/:id': ({ state, id }) => getImport(state, id),
  'POST /editor/imports/:id/dry-run': ({ state }): ImportReport =>
    state.importReport ?? VALID_REPORT,
  'POST /editor/imports/:id/commit': ({ state, id }) => {
    state.importProgress = { state: 'running' };
    return getImport(state, id);
  },
  'GET /editor/exports/:kind': (): string => 'question,answer',
};
