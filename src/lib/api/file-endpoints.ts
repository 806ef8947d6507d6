import type { FetchArgs } from '@reduxjs/toolkit/query';
import {
  api,
  SPREADSHEET_OPTIONS,
  type CountQuestionsApiArg,
  type QuestionImport,
  type SpreadsheetFormat,
} from './api';
import type { StoreDependencies } from './store-dependencies';

export interface SpreadsheetDownload {
  kind: 'questions' | 'template';
  format: SpreadsheetFormat;
  filter?: CountQuestionsApiArg;
}

const MIME_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const readBytesOrError: FetchArgs['responseHandler'] = (response) =>
  response.ok ? response.arrayBuffer() : response.json();

/** The routes whose bodies are files, which the generated endpoints would treat as JSON. */
const fileApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadSpreadsheet: build.mutation<QuestionImport, Blob>({
      extraOptions: SPREADSHEET_OPTIONS,
      query: (content) => {
        const body = new FormData();
        body.append('file', content);
        return { url: '/editor/imports', method: 'POST', body };
      },
    }),
    /** Passes the bytes to the `FileService`, so that they never enter the store. */
    downloadSpreadsheet: build.mutation<null, SpreadsheetDownload>({
      extraOptions: SPREADSHEET_OPTIONS,
      queryFn: async ({ kind, format, filter }, { extra }, _options, sendRequest) => {
        const { data, error } = await sendRequest({
          url: `/editor/exports/${kind}`,
          params: { ...filter, format },
          responseHandler: readBytesOrError,
        });
        if (error) return { error };
        try {
          await (extra as StoreDependencies).services.files.shareFile({
            name: `kasauti-${kind}.${format}`,
            mimeType: MIME_TYPES[format],
            bytes: new Uint8Array(data as ArrayBuffer),
          });
          return { data: null };
        } catch {
          return { error: { code: 'file_not_saved' } };
        }
      },
    }),
  }),
});

export const { useUploadSpreadsheetMutation, useDownloadSpreadsheetMutation } = fileApi;
