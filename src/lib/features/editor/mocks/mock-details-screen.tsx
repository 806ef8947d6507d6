import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetEditorMockQuery } from '@/src/lib/api/api';
import { useUpdateMockMutation } from '@/src/lib/api/editor-endpoints';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useEditorRequest } from '../use-editor-request';
import { MockForm } from './mock-form';

export function MockDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { mockId } = useLocalSearchParams<{ mockId: string }>();
  const runRequest = useEditorRequest();
  const mockQuery = useGetEditorMockQuery(mockId);
  const [updateMock] = useUpdateMockMutation();
  return (
    <Screen header={<TopBar title={t('editorMocks.editDetails')} />}>
      <QueryState query={mockQuery} skeletonHeights={[72, 72, 64]}>
        {({ examId, title, isFree, isReserved }) => (
          <MockForm
            isNew={false}
            defaultValues={{ examId, title, isFree, isReserved }}
            onSave={async (updateMockRequest) => {
              const saved = await runRequest(updateMock({ id: mockId, updateMockRequest }));
              return saved && `/editor/mocks/${mockId}`;
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
