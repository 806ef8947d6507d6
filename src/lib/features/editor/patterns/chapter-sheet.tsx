import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery } from '@/src/lib/api/api';
import { Chip } from '@/src/lib/components/chip';
import { Row } from '@/src/lib/components/layout';
import { SelectionRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Sheet } from '@/src/lib/components/sheet';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { SheetList } from '../sheet-list';

interface ChapterSheetProps {
  selectedIds: string[];
  onToggle: (chapterId: string) => void;
  onClose: () => void;
}

/** Chooses the chapters that a section's questions come from, one subject at a time. */
export function ChapterSheet({ selectedIds, onToggle, onClose }: ChapterSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogQuery = useGetCatalogQuery();
  const [subjectId, setSubjectId] = useState<string>();
  return (
    <Sheet visible title={t('editorPatterns.chapters')} onClose={onClose}>
      <QueryState query={catalogQuery}>
        {({ subjects }) => {
          const subject =
            subjects.find(({ id }) => id === subjectId) ??
            subjects.find(({ chapters }) => chapters.some(({ id }) => selectedIds.includes(id))) ??
            subjects[0];
          return (
            <View>
              <Row
                wrap
                role="radiogroup"
                aria-label={t('editorQuestions.fields.subjectId')}
                style={styles.subjects}
              >
                {subjects.map(({ id, title }) => (
                  <Chip
                    key={id}
                    label={title[language]}
                    selected={id === subject?.id}
                    onPress={() => setSubjectId(id)}
                  />
                ))}
              </Row>
              <SheetList>
                {subject?.chapters.map((chapter) => (
                  <SelectionRow
                    key={chapter.id}
                    role="checkbox"
                    title={chapter.title[language]}
                    subtitle={t('common.questionCount', { count: chapter.questionCount })}
                    selected={selectedIds.includes(chapter.id)}
                    onPress={() => {
                      setSubjectId(subject.id);
                      onToggle(chapter.id);
                    }}
                  />
                ))}
              </SheetList>
            </View>
          );
        }}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ subjects: { rowGap: 0 } });
