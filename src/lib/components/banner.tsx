import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useTheme } from '../theme/theme';
import { radii, spacing, tones, type Tone } from '../theme/tokens';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds the screen gutter, for a banner outside `ScreenContent`. */
  inset?: boolean;
}

export function Banner({
  message,
  tone = 'primary',
  icon = defaultIcons[tone],
  action,
  inset = false,
}: BannerProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row
      wrap={hasLargeText}
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      // View flattening would move the message out of the live region.
      collapsable={false}
      style={[styles.banner, inset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="small" style={[styles.message, hasLargeText && styles.wideMessage]}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={action.onPress}
          style={[styles.action, !hasLargeText && styles.inlineAction]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  inset: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.sm },
  // Fills the first line, so that the action wraps below it.
  wideMessage: { minWidth: '85%' },
  action: { marginRight: -spacing.sm },
  inlineAction: { maxWidth: '45%' },
});
