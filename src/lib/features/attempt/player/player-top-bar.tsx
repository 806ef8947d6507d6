import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/lib/components/button';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useRemainingMs, useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDuration, formatTimer, HOUR_MS, MINUTE_MS } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { spacing } from '@/src/lib/theme/tokens';
import { selectIsSyncBlocked } from '../attempt-banners';
import { selectUnsyncedAnswerCount } from '../attempts-slice';
import type { AttemptHeader } from '../local-attempt';

const syncAppearances = {
  saved: { name: 'cloud-check-outline', color: 'success' },
  saving: { name: 'cloud-upload-outline', color: 'textMuted' },
  offline: { name: 'cloud-off-outline', color: 'warning' },
} as const;

interface PlayerTopBarProps {
  header: AttemptHeader;
  /** Undefined for an untimed attempt. */
  groupEndMs: number | undefined;
  onLeave: () => void;
  onOpenPalette: () => void;
}

export const PlayerTopBar = memo(function PlayerTopBar({
  header,
  groupEndMs,
  onLeave,
  onOpenPalette,
}: PlayerTopBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // A daily test lasts until midnight, which is worth a timer only in the last hour.
  const timerEndMs = useServerTimeSelector((timeMs) =>
    header.kind === 'daily' && timeMs + HOUR_MS < (groupEndMs ?? 0) ? undefined : groupEndMs,
  );
  return (
    <TopBar
      title={timerEndMs === undefined ? header.title[language] : undefined}
      leading={
        <>
          <IconButton icon="close" label={t('attempt.leaveTest')} onPress={onLeave} />
          {timerEndMs !== undefined && <Timer endTimeMs={timerEndMs} />}
        </>
      }
    >
      <SyncIndicator />
      <IconButton icon="view-grid-outline" label={t('attempt.palette')} onPress={onOpenPalette} />
    </TopBar>
  );
});

function Timer({ endTimeMs }: { endTimeMs: number }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(endTimeMs);
  const isEnding = remainingMs <= MINUTE_MS;
  return (
    <Row
      gap="xs"
      accessible
      role="timer"
      aria-label={t('attempt.timeLeft', { time: formatDuration(t, remainingMs) })}
    >
      <Icon
        name={isEnding ? 'timer-alert-outline' : 'timer-outline'}
        color={isEnding ? 'danger' : 'textMuted'}
      />
      <Text variant="large" bold color={isEnding ? 'danger' : 'text'} maxFontSizeMultiplier={1.5}>
        {formatTimer(remainingMs)}
      </Text>
    </Row>
  );
}

function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector((state) => {
    if (selectIsSyncBlocked(state)) return 'offline';
    return selectUnsyncedAnswerCount(state) > 0 ? 'saving' : 'saved';
  });
  return (
    <View accessible role="img" aria-label={t(`attempt.sync.${status}`)} style={styles.indicator}>
      <Icon {...syncAppearances[status]} />
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { padding: spacing.xs } });
