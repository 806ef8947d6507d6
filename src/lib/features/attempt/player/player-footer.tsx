import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { ScreenFooter } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { Touchable, type TouchableProps } from '@/src/lib/components/touchable';
import { useAppSelector } from '@/src/lib/store/hooks';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/src/lib/theme/tokens';
import { selectAnswer, type AnswerChange } from '../attempts-slice';

interface AnswerButtonProps {
  attemptId: string;
  questionId: string;
  onChangeAnswer: (change: AnswerChange) => void;
}

interface PlayerFooterProps extends AnswerButtonProps {
  primaryAction: { label: string; trailingIcon?: IconName; onPress: () => void };
  onPrevious: (() => void) | undefined;
}

export function PlayerFooter({
  primaryAction,
  onPrevious,
  ...answerButtonProps
}: PlayerFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <Row gap="xs">
        <ToolButton
          icon="chevron-left"
          label={t('common.previous')}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <ClearButton {...answerButtonProps} />
        <MarkButton {...answerButtonProps} />
        <Button fill {...primaryAction} style={styles.primaryButton} />
      </Row>
    </ScreenFooter>
  );
}

function ClearButton({ attemptId, questionId, onChangeAnswer }: AnswerButtonProps): ReactElement {
  const { t } = useTranslation();
  const isAnswered = useAppSelector(
    (state) => typeof selectAnswer(state, attemptId, questionId)?.chosenIndex === 'number',
  );
  return (
    <ToolButton
      icon="eraser"
      label={t('attempt.clear')}
      disabled={!isAnswered}
      haptic="selection"
      onPress={() => onChangeAnswer({ chosenIndex: null })}
    />
  );
}

function MarkButton({ attemptId, questionId, onChangeAnswer }: AnswerButtonProps): ReactElement {
  const { t } = useTranslation();
  const isMarked = useAppSelector(
    (state) => selectAnswer(state, attemptId, questionId)?.markedForReview ?? false,
  );
  return (
    <ToolButton
      role="checkbox"
      aria-checked={isMarked}
      aria-label={t('attempt.markForReview')}
      icon={isMarked ? 'flag' : 'flag-outline'}
      label={t('attempt.mark')}
      haptic="selection"
      onPress={() => onChangeAnswer({ markedForReview: !isMarked })}
    />
  );
}

function ToolButton({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconName; label: string }): ReactElement {
  const color = props['aria-checked'] ? 'primary' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      style={[styles.tool, props.disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.4 },
  primaryButton: { marginLeft: spacing.xs },
});
