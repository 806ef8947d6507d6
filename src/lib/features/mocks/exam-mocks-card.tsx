import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { MockSummary } from '@/src/lib/api/api';
import { Column, Row } from '@/src/lib/components/layout';
import { ListGroup } from '@/src/lib/components/list';
import { ProgressBar } from '@/src/lib/components/progress';
import { Heading, Text } from '@/src/lib/components/text';
import { spacing } from '@/src/lib/theme/tokens';
import { MockRow } from './mock-row';

interface ExamMocksCardProps {
  /** Undefined while the exam list is unavailable. */
  examName: string | undefined;
  mocks: MockSummary[];
  /** Only the selected exam suggests a next mock. */
  isSelected: boolean;
}

/** Returns the first untaken, unlocked mock, unless an attempt is still in progress. */
function findNextMock(mocks: MockSummary[]): MockSummary | undefined {
  return mocks.some((mock) => mock.openAttemptId)
    ? undefined
    : mocks.find((mock) => !mock.lastResult && !mock.isLocked);
}

/** The mocks of one exam, under the share of them that the user has taken. */
export function ExamMocksCard({ examName, mocks, isSelected }: ExamMocksCardProps): ReactElement {
  const { t } = useTranslation();
  const takenCount = mocks.filter((mock) => mock.lastResult).length;
  const progressLabel = t('mocks.takenCount', { takenCount, mockCount: mocks.length });
  const nextMock = isSelected ? findNextMock(mocks) : undefined;
  return (
    <ListGroup>
      <Column gap="sm" style={styles.header}>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Heading style={styles.title}>{examName ?? t('mocks.tab')}</Heading>
          <Text variant="small" color="textMuted">
            {progressLabel}
          </Text>
        </Row>
        <ProgressBar label={progressLabel} progress={takenCount / mocks.length} />
      </Column>
      {mocks.map((mock) => (
        <MockRow key={mock.id} mock={mock} isNext={mock === nextMock} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
});
