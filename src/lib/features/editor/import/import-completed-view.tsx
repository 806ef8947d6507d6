import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { spacing } from '@/src/lib/theme/tokens';
import { ImportCounts } from './import-counts';

export function ImportCompletedView({
  importId,
  report,
}: {
  importId: string;
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation();
  const hasDrafts = report.createdCount + report.updatedCount > report.updatedPublishedCount;
  return (
    <>
      <ScreenContent>
        <EmptyState
          illustration="success"
          title={t('editorImport.completed.title')}
          message={t(
            hasDrafts ? 'editorImport.completed.drafts' : 'editorImport.completed.noDrafts',
          )}
        >
          <Card style={styles.counts}>
            <ImportCounts report={report} />
          </Card>
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        {hasDrafts && (
          <Button
            label={t('editorImport.completed.openDrafts')}
            onPress={() =>
              router.replace({
                pathname: '/editor/questions',
                params: { importId, status: 'draft' },
              })
            }
          />
        )}
        <Button
          variant="secondary"
          label={t('editorImport.completed.importMore')}
          onPress={() => router.dismissTo('/editor/import')}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ counts: { alignSelf: 'stretch', marginTop: spacing.sm } });
