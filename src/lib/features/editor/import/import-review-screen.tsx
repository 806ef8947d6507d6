import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import { DryRunView } from './dry-run-view';
import { ImportCompletedView } from './import-completed-view';
import { ImportProgressDialog } from './import-progress-dialog';
import { PickFileButton } from './pick-file-button';
import type { UploadedFile } from './use-file-upload';
import { useImportCommit } from './use-import-commit';

/** One uploaded file, from its dry run to the end of its commit. */
export function ImportReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { importId, fileName } = useLocalSearchParams<UploadedFile>();
  const { importQuery, isRunning, startCommit } = useImportCommit(importId);
  const header = <TopBar title={t('editorImport.title')} />;

  if (getErrorCode(importQuery.error) === 'not_found') {
    return (
      <Screen header={header}>
        <ScreenContent>
          <EmptyState
            illustration="timer"
            title={t('editorImport.expiredTitle')}
            message={t('editorImport.expiredMessage')}
          />
        </ScreenContent>
        <ScreenFooter>
          <PickFileButton
            label={t('editorImport.pickFile')}
            onUpload={(params) => router.setParams(params)}
          />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueryState query={importQuery}>
        {(questionImport) =>
          questionImport.state === 'completed' && questionImport.report ? (
            <ImportCompletedView importId={importId} report={questionImport.report} />
          ) : (
            <>
              <DryRunView
                key={importId}
                importId={importId}
                fileName={fileName}
                hasCommitFailed={
                  questionImport.state === 'failed' || questionImport.state === 'rejected'
                }
                onCommit={(options) => void startCommit(options)}
              />
              {isRunning && (
                <ImportProgressDialog
                  questionImport={questionImport}
                  isDisconnected={importQuery.error !== undefined}
                />
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
