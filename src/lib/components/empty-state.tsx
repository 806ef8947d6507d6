import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './button';
import { Illustration, type IllustrationName } from './illustration';
import { Column } from './layout';
import { Heading, Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

/** An illustration, an explanation and the next step, centred in the remaining space. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Heading align="center">{title}</Heading>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  action: { minWidth: 200, marginTop: spacing.sm },
});
