import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'primary', background: null, border: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger', border: 'danger' },
  /** For use on a surface in the primary colour. */
  inverse: { foreground: 'primary', background: 'surface', border: 'surface' },
  text: { foreground: 'primary', background: null, border: null },
} as const;

export type ButtonVariant = keyof typeof variants;

interface ButtonColors {
  foreground: ColorName;
  background: ColorName | null;
  border: ColorName | null;
}

/** A disabled label can be an instruction, so it turns grey and keeps its contrast. */
function getDisabledColors({ background, border }: ButtonColors): ButtonColors {
  return {
    foreground: 'textMuted',
    background: background && 'border',
    border: border && 'border',
  };
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  /** Shares the width of a `Row` equally with the other filled children. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  loading = false,
  fill = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isText = variant === 'text';
  const { foreground, background, border } = disabled
    ? getDisabledColors(variants[variant])
    : variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        {
          backgroundColor: background ? colors[background] : 'transparent',
          borderColor: border ? colors[border] : 'transparent',
        },
        isText && styles.textButton,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={20} color={foreground} />}
      <Text
        bold
        variant={isText ? 'small' : 'body'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  textButton: { paddingHorizontal: spacing.sm, gap: spacing.xs },
  label: { flexShrink: 1 },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
