import type { ReactElement } from 'react';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReplaceMockQuestionMutation, type EditorMock } from '@/src/lib/api/api';
import { ListRow } from '@/src/lib/components/list';
import { Sheet } from '@/src/lib/components/sheet';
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
  const runRequest = useEditorRequest();
  const [replaceQuestion] = useReplaceMockQuestionMutation();
  const navigate = (href: Href): void => {
    onClose();
    router.push(href);
  };
  const replaceAutomatically = (): void => {
    onClose();
    void runRequest(
      replaceQuestion({ id: mock.id, replaceMockQuestionRequest: { questionId } }),
      t('editorMocks.replaced'),
    );
  };
  return (
    <Sheet
      visible
      title={t('editorMocks.questionNumber', { number: questionNumber })}
      onClose={onClose}
    >
      <ListRow
        icon="pencil-outline"
        title={t('editorMocks.openQuestion')}
        onPress={() => navigate(`/editor/questions/${questionId}`)}
      />
      {!mock.isFrozen && (
        <>
          <ListRow
            icon="shuffle-variant"
            title={t('editorMocks.replaceAutomatically')}
            accessory={null}
            onPress={replaceAutomatically}
          />
          <ListRow
            icon="swap-horizontal"
            title={t('editorMocks.chooseReplacement')}
            onPress={() =>
              navigate({
                pathname: `/editor/mocks/${mock.id}/replace`,
                params: { sectionId, questionId },
              })
            }
          />
        </>
      )}
    </Sheet>
  );
}
