import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useTheme } from '@/src/lib/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/src/lib/theme/tokens';
import { OPTION_LETTERS } from '../../questions/option-row';
import { BilingualField } from './bilingual-field';
import { type QuestionControl, UNSET_INDEX } from './question-form-values';

export function OptionFields({ control }: { control: QuestionControl }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    control,
    name: 'correctIndex',
    rules: { validate: (index) => index !== UNSET_INDEX || t('editorQuestions.markCorrectOption') },
  });
  return (
    <>
      {OPTION_LETTERS.map((letter, index) => {
        const title = t('editorQuestions.option', { letter });
        const isCorrect = field.value === index;
        const color = isCorrect ? 'success' : 'textMuted';
        return (
          <Card key={letter} style={isCorrect && { borderColor: colors.success }}>
            <Row wrap justify="space-between" style={styles.header}>
              <Heading variant="body">{title}</Heading>
              <Touchable
                role="radio"
                aria-checked={isCorrect}
                aria-label={`${title}: ${t('common.correct')}`}
                haptic="selection"
                style={styles.radio}
                onPress={() => field.onChange(index)}
              >
                <Text variant="small" bold={isCorrect} color={color}>
                  {t('common.correct')}
                </Text>
                <Icon name={isCorrect ? 'check-circle' : 'radiobox-blank'} color={color} />
              </Touchable>
            </Row>
            <BilingualField
              control={control}
              name={`options.${index}`}
              title={title}
              maxLength={1000}
              style={styles.input}
            />
          </Card>
        );
      })}
      {fieldState.error?.message ? (
        <Banner tone="danger" message={fieldState.error.message} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
  radio: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
});
