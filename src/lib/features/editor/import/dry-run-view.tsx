import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDryRunImportQuery, type ImportOptions, type ImportReport } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { IconTile } from '@/src/lib/components/icon';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { DryRunFooter } from './dry-run-footer';
import { DryRunList } from './dry-run-list';
import { ImportCounts } from './import-counts';
import { ImportDefaultsCard } from './import-defaults-card';
import { UnknownEntriesCard } from './unknown-entries-card';

interface DryRunViewProps {
  importId: string;
  fileName: string;
  hasCommitFailed: boolean;
  onCommit: (options: ImportOptions) => void;
}

export function DryRunView({
  importId,
  fileName,
  hasCommitFailed,
  onCommit,
}: DryRunViewProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const reportQuery = useDryRunImportQuery(
    { id: importId, importOptions: options },
    { refetchOnFocus: false },
  );
  const isChecking = reportQuery.isFetching;
  // The report for the previous options stays visible, but cannot be committed.
  const isOutdated = isChecking || reportQuery.currentData === undefined;
  return (
    <>
      {reportQuery.isLoading && (
        <Banner inset icon="file-search-outline" message={t('editorImport.checking')} />
      )}
      <QueryState
        query={{ ...reportQuery, currentData: reportQuery.data }}
        skeletonHeights={[140, 36, 96, 96]}
      >
        {(report) => (
          <>
            <DryRunList report={report}>
              <FileCard fileName={fileName} report={report} isChecking={isChecking} />
              {hasCommitFailed && <Banner tone="danger" message={t('editorImport.commitFailed')} />}
              <ImportDefaultsCard report={report} options={options} onChange={setOptions} />
              <UnknownEntriesCard
                importId={importId}
                report={report}
                options={options}
                disabled={isOutdated}
              />
              {report.ignoredColumns.length > 0 && (
                <Banner
                  message={t('editorImport.ignoredColumns', {
                    columns: report.ignoredColumns.join(', '),
                  })}
                />
              )}
            </DryRunList>
            <DryRunFooter
              report={report}
              disabled={isOutdated}
              onCommit={() => onCommit(options)}
            />
          </>
        )}
      </QueryState>
    </>
  );
}

interface FileCardProps {
  fileName: string;
  report: ImportReport;
  isChecking: boolean;
}

function FileCard({ fileName, report, isChecking }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isValid = report.errorCount === 0;
  const rowCountText = t('editorImport.rowCount', {
    count: report.rowCount,
    number: formatNumber(report.rowCount),
  });
  const statusText = t(isValid ? 'editorImport.valid' : 'editorImport.invalid');
  return (
    <Card>
      <Row gap="md">
        <IconTile
          name={isValid ? 'file-check-outline' : 'file-alert-outline'}
          tone={isValid ? 'success' : 'warning'}
        />
        <Column fill>
          <Heading variant="body" numberOfLines={2}>
            {fileName}
          </Heading>
          <Text variant="small" color="textMuted" aria-live="polite">
            {report.rowCount > 0 ? `${rowCountText} · ${statusText}` : statusText}
          </Text>
        </Column>
        {isChecking && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )}
      </Row>
      {isValid && (
        <>
          <Divider />
          <ImportCounts report={report} />
        </>
      )}
    </Card>
  );
}
