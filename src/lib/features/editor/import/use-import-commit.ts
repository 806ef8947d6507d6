import { useEffect, useState } from 'react';
import {
  api,
  useCommitImportMutation,
  useGetImportQuery,
  type ImportOptions,
  type QuestionImport,
} from '@/src/lib/api/api';
import type { QueryResult } from '@/src/lib/components/query-state';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { useEditorRequest } from '../use-editor-request';

const POLLING_INTERVAL_MS = 500;

interface ImportCommit {
  importQuery: QueryResult<QuestionImport>;
  isRunning: boolean;
  startCommit: (options: ImportOptions) => Promise<void>;
}

/** Starts the commit of an upload, and polls its progress until it ends. */
export function useImportCommit(importId: string): ImportCommit {
  const dispatch = useAppDispatch();
  const runRequest = useEditorRequest();
  const [commitImport] = useCommitImportMutation();
  const [isStarting, setIsStarting] = useState(false);
  const state = api.endpoints.getImport.useQueryState(importId).currentData?.state;
  const importQuery = useGetImportQuery(importId, {
    pollingInterval: state === 'running' ? POLLING_INTERVAL_MS : 0,
  });

  // `completed` changed the bank; `rejected` means that the bank changed after the dry run.
  useEffect(() => {
    if (state === 'completed' || state === 'rejected')
      dispatch(api.util.invalidateTags(['Content']));
  }, [dispatch, state]);

  const startCommit = async (importOptions: ImportOptions): Promise<void> => {
    setIsStarting(true);
    await runRequest(commitImport({ id: importId, importOptions }));
    // Also after a failure: the commit may have started although its response was lost.
    await importQuery.refetch();
    setIsStarting(false);
  };

  return { importQuery, isRunning: isStarting || state === 'running', startCommit };
}
