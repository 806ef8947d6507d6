import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  useSetQuestionStatusesMutation,
  type QuestionStatus,
  type CountQuestionsApiArg,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { ScreenFooter } from '@/src/lib/components/screen';
import { StatusDialog } from './status-dialog';

/** The ids of the ticked questions, or every question that matches the filter. */
export type QuestionSelection = string[] | 'all';

interface BulkStatusFooterProps {
  selection: QuestionSelection;
  selectedCount: number;
  filter: CountQuestionsApiArg;
  onChanged: () => void;
}

export function BulkStatusFooter({
  selection,
  selectedCount,
  filter,
  onChanged,
}: BulkStatusFooterProps): ReactElement {
  const { t } = useTranslation();
  const [setStatuses] = useSetQuestionStatusesMutation();
  const [pendingStatus, setPendingStatus] = useState<QuestionStatus>();
  const target =
    selection === 'all'
      ? { filter: { ...filter, matchCount: selectedCount } }
      : { questionIds: selection };
  return (
    <ScreenFooter>
      <Row wrap gap="xs">
        {(['withdrawn', 'draft', 'published'] as const).map((status) => (
          <Button
            key={status}
            variant={status === 'published' ? 'primary' : 'text'}
            label={t(`editorQuestions.change.${status}.action`)}
            disabled={selectedCount === 0}
            style={status === 'published' && styles.grow}
            onPress={() => setPendingStatus(status)}
          />
        ))}
      </Row>
      {pendingStatus && (
        <StatusDialog
          status={pendingStatus}
          questionCount={selectedCount}
          sendRequest={() => setStatuses({ status: pendingStatus, ...target })}
          onChanged={onChanged}
          onClose={() => setPendingStatus(undefined)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
