import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { EditorMock } from '@/src/lib/api/api';
import { useFillMockMutation, useSetMockStatusMutation } from '@/src/lib/api/editor-endpoints';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { ScreenFooter } from '@/src/lib/components/screen';
import { useEditorRequest } from '../use-editor-request';

/** The next step for a mock: fill it until it fits, then publish or schedule it. */
export function MockFooter({ mock }: { mock: EditorMock }): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const [fillMock, fill] = useFillMockMutation();
  const [setMockStatus, statusChange] = useSetMockStatusMutation();
  const { id } = mock;

  if (mock.isFrozen || (mock.fitsPattern && mock.liveExamId !== null)) {
    return (
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('editorLive.openList')}
          onPress={() => router.push('/editor/live')}
        />
      </ScreenFooter>
    );
  }
  if (!mock.fitsPattern) {
    return (
      <ScreenFooter>
        <Button
          icon="auto-fix"
          label={t('editorMocks.fill')}
          loading={fill.isLoading}
          onPress={() => void runRequest(fillMock({ id, fillMockRequest: {} }))}
        />
      </ScreenFooter>
    );
  }
  const status = mock.status === 'draft' ? 'published' : 'draft';
  const isPublishPrimary = status === 'published' && !mock.isReserved;
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          fill
          variant={isPublishPrimary ? 'primary' : 'secondary'}
          label={t(`editorMocks.setStatus.${status}`)}
          loading={statusChange.isLoading}
          onPress={() =>
            void runRequest(
              setMockStatus({ id, mockStatusRequest: { status } }),
              t(`editorMocks.statusChanged.${status}`),
            )
          }
        />
        <Button
          fill
          variant={mock.isReserved ? 'primary' : 'secondary'}
          label={t('editorMocks.schedule')}
          onPress={() => router.push({ pathname: '/editor/live/new', params: { mockId: id } })}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
