import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useTheme } from '@/src/lib/theme/theme';
import { radii, spacing, tones } from '@/src/lib/theme/tokens';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

const statuses = {
  idle: { tone: null, mark: null },
  selected: { tone: 'primary', mark: null },
  correct: { tone: 'success', mark: { icon: 'check', labelKey: 'questions.correctAnswer' } },
  chosenCorrect: { tone: 'success', mark: { icon: 'check', labelKey: 'questions.yourAnswer' } },
  chosenWrong: { tone: 'danger', mark: { icon: 'close', labelKey: 'questions.yourAnswer' } },
} as const;

export type OptionStatus = keyof typeof statuses;

interface OptionRowProps {
  index: number;
  text: string;
  status: OptionStatus;
  onSelect?: (index: number) => void;
}

export const OptionRow = memo(function OptionRow({
  index,
  text,
  status,
  onSelect,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, mark } = statuses[status];
  const accentColor = tone && colors[tones[tone].foreground];
  const rowStyle = [
    styles.row,
    {
      backgroundColor: tone ? colors[tones[tone].background] : colors.surface,
      borderColor: accentColor ?? colors.border,
    },
  ];
  const bubbleColors = {
    backgroundColor: accentColor ?? 'transparent',
    borderColor: accentColor ?? colors.textMuted,
  };
  const label = `${OPTION_LETTERS[index]}. ${text}`;
  // The icon is hidden from screen readers, so the name states whether the choice was correct.
  const reviewLabel = [
    label,
    mark && t(mark.labelKey),
    status === 'chosenCorrect' && t('common.correct'),
    status === 'chosenWrong' && t('common.wrong'),
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <View style={[styles.bubble, bubbleColors]}>
        <Text
          variant="small"
          bold
          color={tone ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {OPTION_LETTERS[index]}
        </Text>
      </View>
      <Row fill wrap gap="xs" justify="space-between">
        <Text style={styles.text}>{text}</Text>
        {mark && (
          <Row gap="xs">
            <Icon name={mark.icon} size={16} color={tone} />
            <Text variant="caption" bold color={tone}>
              {t(mark.labelKey)}
            </Text>
          </Row>
        )}
      </Row>
    </>
  );

  return onSelect ? (
    <Touchable
      role="radio"
      aria-checked={status === 'selected'}
      aria-label={label}
      haptic="selection"
      onPress={() => onSelect(index)}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={reviewLabel} style={rowStyle}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  bubble: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
