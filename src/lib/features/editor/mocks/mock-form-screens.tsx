import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useCreateMockMutation,
  useFillMockMutation,
  useGetEditorMockQuery,
  useUpdateMockMutation,
} from '@/src/lib/api/api';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useEditorRequest } from '../use-editor-request';
import { MockForm } from './mock-form';

export function NewMockScreen(): ReactElement {
  const { t } = useTranslation();
  const { examId = '' } = useLocalSearchParams<{ examId?: string }>();
  const runRequest = useEditorRequest();
  const [createMock] = useCreateMockMutation();
  const [fillMock] = useFillMockMutation();
  return (
    <Screen header={<TopBar title={t('editorMocks.create')} />}>
      <MockForm
        isNew
        defaultValues={{ examId, title: { en: '', hi: '' }, isFree: true, isReserved: false }}
        onSave={async (values) => {
          const created = await runRequest(createMock(values));
          if (!created) return undefined;
          // If filling fails, the mock's screen offers it again.
          await runRequest(fillMock({ id: created.data.id, fillMockRequest: {} }));
          return `/editor/mocks/${created.data.id}`;
        }}
      />
    </Screen>
  );
}

export function MockDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { mockId } = useLocalSearchParams<{ mockId: string }>();
  const runRequest = useEditorRequest();
  const mockQuery = useGetEditorMockQuery(mockId);
  const [updateMock] = useUpdateMockMutation();
  return (
    <Screen header={<TopBar title={t('editorMocks.editDetails')} />}>
      <QueryState query={mockQuery}>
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
