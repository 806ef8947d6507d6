import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { isEntryPossible, useLivePhase } from './live-phase';

export function RegisteredCount({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const phase = useLivePhase(exam);
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name="account-multiple-outline" size={20} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.shrink}>
        {exam.registeredCount === 0 && isEntryPossible(phase)
          ? t('live.noRegistrations')
          : t('live.registeredCount', { total: formatNumber(exam.registeredCount) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
