import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs, useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { DAY_MS, formatTimer } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import type { ColorName } from '@/src/lib/theme/tokens';

/** From this remaining time upwards, a countdown shows whole days. */
const MIN_DAY_FORMAT_MS = 2 * DAY_MS;

interface CountdownProps {
  label: string;
  endsAt: string;
  color?: ColorName;
  /** Centres the countdown and shows it at display size. */
  large?: boolean;
}

/** The time until `endsAt` on the server's clock, under `label`. */
export function Countdown({
  label,
  endsAt,
  color = 'primary',
  large = false,
}: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const time = useServerTimeSelector((timeMs) => {
    const remainingMs = Date.parse(endsAt) - timeMs;
    return remainingMs >= MIN_DAY_FORMAT_MS
      ? t('live.days', { count: Math.floor(remainingMs / DAY_MS) })
      : formatTimer(remainingMs);
  });
  return (
    <Column
      accessible
      role="timer"
      aria-label={`${label} ${time}`}
      align={large ? 'center' : 'flex-end'}
      style={!large && styles.compact}
    >
      <Text variant={large ? 'small' : 'caption'} color="textMuted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Text variant={large ? 'display' : 'large'} bold color={color} maxFontSizeMultiplier={1.5}>
        {time}
      </Text>
    </Column>
  );
}

/** The time until a score or rank is published, and a progress indicator once it is due. */
export function PublicationCountdown({ publishedAt }: { publishedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = useRemainingMs(Date.parse(publishedAt));
  return remainingMs === 0 ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  ) : (
    <Text role="timer" bold color="primary" maxFontSizeMultiplier={1.5}>
      {formatTimer(remainingMs)}
    </Text>
  );
}

// Hind has proportional digits; a minimum width keeps the adjacent text from reflowing each second.
const styles = StyleSheet.create({ compact: { minWidth: 76 } });
