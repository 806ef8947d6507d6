import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { TestFormat } from '@/src/lib/api/api';
import { LanguageToggle } from '@/src/lib/components/language-toggle';
import { Column, Row } from '@/src/lib/components/layout';
import { SegmentedControl } from '@/src/lib/components/segmented-control';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { findVariant, type TestSetup } from './test-setup';

interface TestSetupFieldsProps {
  format: TestFormat;
  setup: TestSetup;
  onChange: (setup: TestSetup) => void;
}

/** The question language, and one control for each choice of section that `format` offers. */
export function TestSetupFields({ format, setup, onChange }: TestSetupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const uiLanguage = useLanguage();
  const variant = findVariant(format, setup);
  return (
    <Column style={styles.fields}>
      <Field label={t('mocks.questionLanguage')}>
        <LanguageToggle
          value={setup.language}
          onChange={(language) => onChange({ ...setup, language })}
        />
      </Field>
      {format.choices.map(({ id, title, options }) => (
        <Field key={id} label={title[uiLanguage]}>
          <SegmentedControl
            label={title[uiLanguage]}
            segments={options.map((option) => ({
              value: option.id,
              label: option.title[uiLanguage],
            }))}
            value={variant?.sectionChoices[id] ?? ''}
            onChange={(optionId) =>
              onChange({ ...setup, sectionChoices: { ...setup.sectionChoices, [id]: optionId } })
            }
          />
        </Field>
      ))}
    </Column>
  );
}

function Field({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text variant="small" bold>
        {label}
      </Text>
      {children}
    </Row>
  );
}

// The touch targets of the controls extend beyond their visible tracks.
const styles = StyleSheet.create({
  fields: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
