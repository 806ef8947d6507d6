import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteMockMutation, type EditorMock } from '@/src/lib/api/api';
import { useFillMockMutation } from '@/src/lib/api/editor-endpoints';
import { IconButton } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { ListRow } from '@/src/lib/components/list';
import { Sheet } from '@/src/lib/components/sheet';
import { navigateBack } from '@/src/lib/components/top-bar';
import { SheetList } from '../sheet-list';
import { useEditorRequest } from '../use-editor-request';
import { ignoreNotFound } from './ignore-not-found';

export function MockMenu({ mock }: { mock: EditorMock }): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rebuild' | 'delete'>();
  const [fillMock, fill] = useFillMockMutation();
  const [deleteMock, deletion] = useDeleteMockMutation();
  const closeOverlay = (): void => setOpenOverlay(undefined);

  const rebuildMock = async (): Promise<void> => {
    await runRequest(fillMock({ id: mock.id, fillMockRequest: { replaceAll: true } }));
    closeOverlay();
  };
  const deleteAndLeave = async (): Promise<void> => {
    const deleted = await runRequest(ignoreNotFound(deleteMock(mock.id)), t('editorMocks.deleted'));
    closeOverlay();
    if (deleted) navigateBack();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('editorMocks.moreActions')}
        onPress={() => setOpenOverlay('menu')}
      />
      <Sheet
        visible={openOverlay === 'menu'}
        title={t('editorMocks.moreActions')}
        onClose={closeOverlay}
      >
        <SheetList>
          <ListRow
            icon="pencil-outline"
            title={t('editorMocks.editDetails')}
            onPress={() => {
              closeOverlay();
              router.push(`/editor/mocks/${mock.id}/details`);
            }}
          />
          {!mock.isFrozen && (
            <ListRow
              icon="auto-fix"
              title={t('editorMocks.rebuild.title')}
              accessory={null}
              onPress={() => setOpenOverlay('rebuild')}
            />
          )}
          {mock.canDelete && (
            <ListRow
              icon="delete-outline"
              titleColor="danger"
              title={t('editorMocks.delete.title')}
              accessory={null}
              onPress={() => setOpenOverlay('delete')}
            />
          )}
        </SheetList>
      </Sheet>
      <ConfirmationDialog
        visible={openOverlay === 'rebuild'}
        title={t('editorMocks.rebuild.title')}
        message={t('editorMocks.rebuild.message')}
        confirmLabel={t('editorMocks.rebuild.confirm')}
        loading={fill.isLoading}
        onConfirm={() => void rebuildMock()}
        onClose={closeOverlay}
      />
      <ConfirmationDialog
        destructive
        visible={openOverlay === 'delete'}
        title={t('editorMocks.delete.title')}
        message={t('editorMocks.delete.message')}
        confirmLabel={t('editorMocks.delete.confirm')}
        loading={deletion.isLoading}
        onConfirm={() => void deleteAndLeave()}
        onClose={closeOverlay}
      />
    </>
  );
}
