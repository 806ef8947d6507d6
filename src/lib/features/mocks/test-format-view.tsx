import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TestFormat, TestVariant } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Divider, Row } from '@/src/lib/components/layout';
import { Statistic } from '@/src/lib/components/statistic';
import { Heading } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { Note } from './note';
import { SectionsCard } from './sections-card';
import { findVariant, type TestSetup } from './test-setup';
import { TestSetupFields } from './test-setup-fields';

interface TestFormatViewProps {
  format: TestFormat;
  setup: TestSetup;
  /** Without it the choices are hidden, as for an attempt that has already started. */
  onChangeSetup: ((setup: TestSetup) => void) | undefined;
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
  const language = useLanguage();
  const variant = findVariant(format, setup);
  return (
    <>
      <Card>
        {variant && <Totals variant={variant} />}
        {onChangeSetup && (
          <>
            <Divider />
            <TestSetupFields format={format} setup={setup} onChange={onChangeSetup} />
          </>
        )}
      </Card>
      {variant && <SectionsCard variant={variant} />}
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
          <Note key={note.en} icon="information-outline" text={note[language]} />
        ))}
      </Card>
    </>
  );
}

function Totals({ variant }: { variant: TestVariant }): ReactElement {
  const { t } = useTranslation();
  const { questionCount, maxScore, durationMin } = variant;
  return (
    <Row gap="xs" align="flex-start">
      <Statistic color="primary" value={String(questionCount)} label={t('mocks.questions')} />
      <Statistic color="primary" value={formatNumber(maxScore)} label={t('mocks.marks')} />
      {durationMin !== null && (
        <Statistic color="primary" value={String(durationMin)} label={t('mocks.minutes')} />
      )}
    </Row>
  );
}
