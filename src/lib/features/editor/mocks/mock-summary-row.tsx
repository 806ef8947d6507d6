import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorMockSummary } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Column, Row } from '@/src/lib/components/layout';
import { ValueWithSuffix } from '@/src/lib/components/statistic';

/** Shows `children` as a heading, with the mock's badges and its question count. */
export function MockSummaryRow({
  mock,
  children,
}: PropsWithChildren<{ mock: EditorMockSummary }>): ReactElement {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        {children}
        <ValueWithSuffix value={String(mock.questionCount)} suffix={`/ ${mock.expectedCount}`} />
      </Row>
      <MockBadges mock={mock} />
    </Column>
  );
}

function MockBadges({ mock }: { mock: EditorMockSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Badge
        tone={mock.status === 'published' ? 'success' : 'neutral'}
        label={t(`editorMocks.status.${mock.status}`)}
      />
      {mock.liveExamId !== null && (
        <Badge tone="primary" icon="access-point" label={t('editorMocks.scheduled')} />
      )}
      {mock.isReserved && (
        <Badge tone="primary" icon="shield-lock-outline" label={t('editorMocks.reserved')} />
      )}
      {!mock.isFree && <Badge tone="warning" label={t('editorMocks.subscribersOnly')} />}
      {mock.isFlagged && (
        <Badge tone="danger" icon="alert-outline" label={t('editorMocks.misfit')} />
      )}
    </Row>
  );
}
