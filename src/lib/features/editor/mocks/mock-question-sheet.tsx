import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { EditorMock } from '@/src/lib/api/api';
import { useReplaceMockQuestionMutation } from '@/src/lib/api/editor-endpoints';
import { ListRow } from '@/src/lib/components/list';
import { Sheet } from '@/src/lib/components/sheet';
import { useTheme } from '@/src/lib/theme/theme';
import { SheetList } from '../sheet-list';
import { useEditorRequest } from '../use-editor-request';

interface MockQuestionSheetProps {
  mock: EditorMock;
  sectionId: string;
  questionId: string;
  questionNumber: number;
  onClose: () => void;
}

export function MockQuestionSheet({
  mock,
  sectionId,
  questionId,
  questionNumber,
  onClose,
}: MockQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runRequest = useEditorRequest();
  const [replaceQuestion, replacement] = useReplaceMockQuestionMutation();
  const openScreen = (href: Href): void => {
    onClose();
    router.push(href);
  };
  const replaceAutomatically = async (): Promise<void> => {
    await runRequest(
      replaceQuestion({ id: mock.id, replaceMockQuestionRequest: { questionId } }),
      t('editorMocks.replaced'),
    );
    onClose();
  };
  return (
    <Sheet
      visible
      title={t('editorMocks.questionNumber', { number: questionNumber })}
      onClose={onClose}
    >
      <SheetList>
        <ListRow
          icon="pencil-outline"
          title={t('editorMocks.openQuestion')}
          onPress={() => openScreen(`/editor/questions/${questionId}`)}
        />
        {!mock.isFrozen && (
          <>
            <ListRow
              icon="shuffle-variant"
              title={t('editorMocks.replaceAutomatically')}
              accessory={null}
              trailing={
                replacement.isLoading && (
                  <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
                )
              }
              onPress={replacement.isLoading ? undefined : () => void replaceAutomatically()}
            />
            <ListRow
              icon="swap-horizontal"
              title={t('editorMocks.chooseReplacement')}
              onPress={() =>
                openScreen({
                  pathname: `/editor/mocks/${mock.id}/replace`,
                  params: { sectionId, questionId },
                })
              }
            />
          </>
        )}
      </SheetList>
    </Sheet>
  );
}
