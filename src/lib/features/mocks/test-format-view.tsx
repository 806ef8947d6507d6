import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Section, TestFormat, TestVariant } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { DataTable, type DataColumn } from '@/src/lib/components/data-table';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { LanguageToggle } from '@/src/lib/components/language-toggle';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { ListGroup, SelectionRow } from '@/src/lib/components/list';
import { Statistic } from '@/src/lib/components/statistic';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import type { Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';

export interface TestSetup {
  language: Language;
  /** A choice that is absent takes its default option. */
  sectionChoices: Record<string, string>;
}

export function useTestSetup(): [TestSetup, (setup: TestSetup) => void] {
  return useState<TestSetup>({ language: useLanguage(), sectionChoices: {} });
}

interface TestFormatViewProps {
  format: TestFormat;
  setup: TestSetup;
  onChangeSetup: (setup: TestSetup) => void;
}

/**
 * A test's totals, sections, marks and rules, with the choices that precede its start.
 * `children` are further `Note`s, shown before the common rules.
 */
export function TestFormatView({
  format,
  setup,
  onChangeSetup,
  children,
}: PropsWithChildren<TestFormatViewProps>): ReactElement {
  const { t } = useTranslation();
  const uiLanguage = useLanguage();
  const variant = format.variants.find(({ sectionChoices }) =>
    Object.entries(setup.sectionChoices).every(
      ([choiceId, optionId]) => sectionChoices[choiceId] === optionId,
    ),
  );
  return (
    <>
      {variant && <OutlineCard variant={variant} />}
      <Row wrap justify="space-between" gap="xs">
        <Heading variant="body">{t('mocks.questionLanguage')}</Heading>
        <LanguageToggle
          value={setup.language}
          onChange={(language) => onChangeSetup({ ...setup, language })}
        />
      </Row>
      {format.choices.map((choice) => (
        <Column key={choice.id} gap="xs" role="radiogroup" aria-label={choice.title[uiLanguage]}>
          <Heading variant="body">{choice.title[uiLanguage]}</Heading>
          <ListGroup>
            {choice.options.map((option) => (
              <SelectionRow
                key={option.id}
                role="radio"
                title={option.title[uiLanguage]}
                selected={variant?.sectionChoices[choice.id] === option.id}
                onPress={() =>
                  onChangeSetup({
                    ...setup,
                    sectionChoices: { ...setup.sectionChoices, [choice.id]: option.id },
                  })
                }
              />
            ))}
          </ListGroup>
        </Column>
      ))}
      <Card>
        <Heading variant="body">{t('mocks.rulesTitle')}</Heading>
        {children}
        {variant && variant.timingGroups.length > 1 && (
          <Note icon="lock-clock" text={t('mocks.rules.timingGroups')} />
        )}
        <Note icon="timer-outline" text={t('mocks.rules.timer')} />
        <Note icon="cloud-check-outline" text={t('mocks.rules.saving')} />
        <Note icon="flag-outline" text={t('mocks.rules.marked')} />
        <Note
          icon="calendar-check-outline"
          text={t('mocks.rules.patternYear', { year: format.patternYear })}
        />
        {format.notes.map((note) => (
          <Note key={note.en} icon="information-outline" text={note[uiLanguage]} />
        ))}
      </Card>
    </>
  );
}

function OutlineCard({ variant }: { variant: TestVariant }): ReactElement {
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
      color: 'danger',
    },
  ];
  const durationColumn: DataColumn<Section> = {
    title: t('mocks.minutesShort'),
    getValue: (section) => timingGroups[section.timingGroupIndex]?.durationMin ?? '',
    width: 36,
  };
  const hasTimerPerSection = timingGroups.length === sections.length;
  const sharedTimerGroups = timingGroups.length > 1 && !hasTimerPerSection ? timingGroups : [];

  return (
    <Card>
      <Row align="flex-start">
        <Statistic value={String(variant.questionCount)} label={t('mocks.questions')} />
        <Statistic value={formatNumber(variant.maxScore)} label={t('mocks.marks')} />
        {variant.durationMin !== null && (
          <Statistic value={String(variant.durationMin)} label={t('mocks.minutes')} />
        )}
      </Row>
      <Divider />
      <DataTable
        items={sections}
        columns={hasTimerPerSection ? [...columns, durationColumn] : columns}
      />
      {sharedTimerGroups.map(({ durationMin }, groupIndex) => {
        const titles = sections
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
    </Card>
  );
}

export function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color="textMuted" />
      <Text variant="small" style={styles.noteText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ noteText: { flex: 1 } });
