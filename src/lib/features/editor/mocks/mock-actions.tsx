import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useDeleteMockMutation,
  useFillMockMutation,
  useSetMockStatusMutation,
  type EditorMock,
} from '@/src/lib/api/api';
import { Button, IconButton } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { Row } from '@/src/lib/components/layout';
import { ListRow } from '@/src/lib/components/list';
import { ScreenFooter } from '@/src/lib/components/screen';
import { Sheet } from '@/src/lib/components/sheet';
import { navigateBack } from '@/src/lib/components/top-bar';
import { useEditorRequest } from '../use-editor-request';

/** The next step for a mock: fill it until it fits, then publish or schedule it. */
export function MockFooter({ mock }: { mock: EditorMock }): ReactElement | null {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const [fillMock, fill] = useFillMockMutation();
  const [setMockStatus, statusChange] = useSetMockStatusMutation();
  const { id } = mock;
  if (mock.isFrozen || (mock.fitsPattern && mock.liveExamId !== null)) return null;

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
      <Row align="stretch">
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
      </Row>
    </ScreenFooter>
  );
}

export function MockMenu({ mock }: { mock: EditorMock }): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rebuild' | 'delete'>();
  const [fillMock, fill] = useFillMockMutation();
  const [deleteMock, deletion] = useDeleteMockMutation();
  const close = (): void => setOpenOverlay(undefined);

  const rebuild = async (): Promise<void> => {
    await runRequest(fillMock({ id: mock.id, fillMockRequest: { replaceAll: true } }));
    close();
  };
  const remove = async (): Promise<void> => {
    const deleted = await runRequest(deleteMock(mock.id), t('editorMocks.deleted'));
    close();
    if (deleted) navigateBack();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('editorMocks.moreActions')}
        onPress={() => setOpenOverlay('menu')}
      />
      <Sheet visible={openOverlay === 'menu'} title={t('editorMocks.moreActions')} onClose={close}>
        <ListRow
          icon="pencil-outline"
          title={t('editorMocks.editDetails')}
          onPress={() => {
            close();
            router.push(`/editor/mocks/${mock.id}/details`);
          }}
        />
        {!mock.isFrozen && (
          <ListRow
            icon="auto-fix"
            title={t('editorMocks.rebuild.title')}
            onPress={() => setOpenOverlay('rebuild')}
          />
        )}
        {mock.canDelete && (
          <ListRow
            icon="delete-outline"
            titleColor="danger"
            title={t('editorMocks.delete.title')}
            onPress={() => setOpenOverlay('delete')}
          />
        )}
      </Sheet>
      <ConfirmationDialog
        visible={openOverlay === 'rebuild'}
        title={t('editorMocks.rebuild.title')}
        message={t('editorMocks.rebuild.message')}
        confirmLabel={t('editorMocks.rebuild.confirm')}
        loading={fill.isLoading}
        onConfirm={() => void rebuild()}
        onClose={close}
      />
      <ConfirmationDialog
        destructive
        visible={openOverlay === 'delete'}
        title={t('editorMocks.delete.title')}
        message={t('editorMocks.delete.message')}
        confirmLabel={t('editorMocks.delete.confirm')}
        loading={deletion.isLoading}
        onConfirm={() => void remove()}
        onClose={close}
      />
    </>
  );
}
