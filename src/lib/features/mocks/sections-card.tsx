import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Section, TestVariant } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { DataTable, type DataColumn } from '@/src/lib/components/data-table';
import { Divider } from '@/src/lib/components/layout';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { Note } from './note';

/** The question count, marks and duration of each section. */
export function SectionsCard({ variant }: { variant: TestVariant }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sections, timingGroups } = variant;
  const columns: DataColumn<Section>[] = [
    { title: t('common.section'), getValue: (section) => section.title[language] },
    { title: t('mocks.questionsShort'), getValue: (section) => section.questionCount, width: 28 },
    {
      title: t('common.correct'),
      getValue: (section) => `+${section.marksCorrectText}`,
      color: 'success',
    },
    {
      title: t('common.wrong'),
      getValue: (section) => (section.marksWrong > 0 ? `−${section.marksWrongText}` : '0'),
      color: sections.some((section) => section.marksWrong > 0) ? 'danger' : 'textMuted',
    },
  ];
  const durationColumn: DataColumn<Section> = {
    title: t('mocks.minutesShort'),
    getValue: (section) => timingGroups[section.timingGroupIndex]?.durationMin ?? '',
    width: 36,
  };
  const hasTimerPerSection = timingGroups.length === sections.length;

  return (
    <Card>
      <DataTable
        items={sections}
        columns={hasTimerPerSection ? [...columns, durationColumn] : columns}
      />
      {timingGroups.length > 1 && !hasTimerPerSection && <TimingGroupNotes variant={variant} />}
    </Card>
  );
}

function TimingGroupNotes({ variant }: { variant: TestVariant }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <Divider />
      {variant.timingGroups.map(({ durationMin }, groupIndex) => {
        const titles = variant.sections
          .filter((section) => section.timingGroupIndex === groupIndex)
          .map((section) => section.shortTitle[language]);
        return (
          <Note
            key={groupIndex}
            icon="timer-outline"
            text={`${titles.join(' + ')}: ${t('format.minutes', { count: durationMin })}`}
          />
        );
      })}
    </>
  );
}
