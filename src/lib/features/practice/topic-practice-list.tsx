import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing, type ColorName } from '@/src/lib/theme/tokens';
import { useStartAttempt } from '../attempt/use-start-attempt';

export interface TopicFigure {
  topicId: string;
  chapterId: string;
  title: string;
  detail?: string;
  value: string;
  color: ColorName;
}

/** Rows of a figure, a topic and a button that starts a practice set on that topic. */
export function TopicPracticeList({ topics }: { topics: TopicFigure[] }): ReactElement {
  return (
    <Column style={styles.list}>
      {topics.map((topic, index) => (
        <Fragment key={topic.topicId}>
          {index > 0 && <Divider />}
          <TopicRow topic={topic} />
        </Fragment>
      ))}
    </Column>
  );
}

function TopicRow({ topic }: { topic: TopicFigure }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { startAttempt, isStarting } = useStartAttempt();
  const { topicId, chapterId, title, detail, value, color } = topic;
  return (
    <Row gap="xs" style={hasLargeText && styles.stackedRow}>
      <Row accessible fill={!hasLargeText} style={styles.labels}>
        <Text bold color={color} style={styles.value}>
          {value}
        </Text>
        <Column fill>
          <Text>{title}</Text>
          {detail ? (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Button
        variant="text"
        label={t('practice.practise')}
        aria-label={t('practice.practiseTopic', { topic: title })}
        loading={isStarting}
        onPress={() => void startAttempt({ kind: 'practice', refId: chapterId, topicId })}
        style={hasLargeText ? styles.stackedButton : styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  labels: { paddingVertical: spacing.sm },
  value: { minWidth: 40 },
  button: { marginRight: -spacing.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedButton: { alignSelf: 'flex-end' },
});
