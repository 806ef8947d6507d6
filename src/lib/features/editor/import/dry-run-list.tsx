import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ImportIssue, ImportReport } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Chip } from '@/src/lib/components/chip';
import { Icon } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { SectionHeader } from '@/src/lib/components/list';
import { screenListProps } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { resolveQuestionLanguage } from '../../questions/question-language';
import { QuestionLanguageControl } from '../../questions/question-language-control';
import { QuestionView } from '../../questions/question-view';
import { getFileErrors } from './get-file-errors';

type PreviewQuestion = ImportReport['preview'][number];

interface ReportTab {
  key: 'errors' | 'warnings' | 'preview';
  items: (ImportIssue | PreviewQuestion)[];
  totalCount: number;
}

function getReportTabs(report: ImportReport): ReportTab[] {
  const { issues, totalCount } = getFileErrors(report);
  const tabs: ReportTab[] = [
    { key: 'errors', items: issues, totalCount },
    { key: 'warnings', items: report.warnings, totalCount: report.warningCount },
    { key: 'preview', items: report.preview, totalCount: report.preview.length },
  ];
  return tabs.filter(({ items }) => items.length > 0);
}

/** The errors, warnings or first questions of a report, below `children`. */
export function DryRunList({
  report,
  children,
}: PropsWithChildren<{ report: ImportReport }>): ReactElement {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<ReportTab['key']>();
  const tabs = getReportTabs(report);
  const tab = tabs.find(({ key }) => key === selectedKey) ?? tabs[0];
  const getTabLabel = ({ key, totalCount }: ReportTab): string =>
    t(`editorImport.tabs.${key}`, { number: formatNumber(totalCount) });
  const unlistedCount = tab ? tab.totalCount - tab.items.length : 0;
  return (
    <FlatList
      tabIndex={0}
      data={tab?.items}
      {...screenListProps}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          {tab && tabs.length === 1 && <SectionHeader title={getTabLabel(tab)} />}
          {tab && tabs.length > 1 && (
            <Row wrap role="radiogroup" aria-label={t('editorImport.tabs.label')}>
              {tabs.map((item) => (
                <Chip
                  key={item.key}
                  label={getTabLabel(item)}
                  selected={item === tab}
                  onPress={() => setSelectedKey(item.key)}
                />
              ))}
            </Row>
          )}
        </Column>
      }
      renderItem={({ item, index }) =>
        'code' in item ? (
          <IssueCard issue={item} isError={tab?.key === 'errors'} />
        ) : (
          <PreviewItem question={item} number={index + 1} />
        )
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="small" color="textMuted" align="center">
            {t('editorImport.unlisted', { number: formatNumber(unlistedCount) })}
          </Text>
        ) : null
      }
    />
  );
}

function IssueCard({ issue, isError }: { issue: ImportIssue; isError: boolean }): ReactElement {
  const { t } = useTranslation();
  const { code, sheet, row, column, value } = issue;
  const locationText = [
    sheet,
    row && t('editorImport.row', { row }),
    column && t('editorImport.column', { column }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card accessible>
      <Row align="flex-start">
        <Icon
          name={isError ? 'alert-circle-outline' : 'alert-outline'}
          size={22}
          color={isError ? 'danger' : 'warning'}
        />
        <Column fill>
          <Text bold>{locationText || t('editorImport.wholeFile')}</Text>
          <Text variant="small">{t(`editorImport.issues.${code}`)}</Text>
          {value ? (
            <Text variant="small" color="textMuted">
              {t('editorImport.cellValue', { value })}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

function PreviewItem({
  question,
  number,
}: {
  question: PreviewQuestion;
  number: number;
}): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text bold>{t('editorMocks.questionNumber', { number })}</Text>
        <QuestionLanguageControl
          sourceLang={question.sourceLang}
          language={resolveQuestionLanguage(question.sourceLang, language)}
          onChange={setLanguage}
        />
      </Row>
      <QuestionView question={question} language={language} correctIndex={question.correctIndex} />
    </Column>
  );
}
