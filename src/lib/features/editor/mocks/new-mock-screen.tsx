import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useCreateMockMutation } from '@/src/lib/api/api';
import { useFillMockMutation } from '@/src/lib/api/editor-endpoints';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useEditorRequest } from '../use-editor-request';
import { MockForm } from './mock-form';

export function NewMockScreen(): ReactElement {
  const { t } = useTranslation();
  const { examId = '' } = useLocalSearchParams<{ examId?: string }>();
  const runRequest = useEditorRequest();
  const [createMock] = useCreateMockMutation();
  const [clientId] = useState(() => uuid.v4());
  const [fillMock] = useFillMockMutation();
  return (
    <Screen header={<TopBar title={t('editorMocks.create')} />}>
      <MockForm
        isNew
        defaultValues={{ examId, title: { en: '', hi: '' }, isFree: true, isReserved: false }}
        onSave={async (values) => {
          const created = await runRequest(createMock({ ...values, clientId }));
          if (!created) return undefined;
          // If filling fails, the mock's screen offers it again.
          await runRequest(fillMock({ id: created.data.id, fillMockRequest: {} }));
          return `/editor/mocks/${created.data.id}`;
        }}
      />
    </Screen>
  );
}
