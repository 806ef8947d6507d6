import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { Column, Row } from './layout';
import { ProgressBar } from './progress';
import { Text } from './text';

export interface Bar {
  label: string;
  /** From 0 to 1. */
  progress: number;
  value: string;
  color?: ColorName;
}

/** Aligned rows of a label, a bar and a figure. A large label gets a line of its own. */
export function BarList({ bars }: { bars: readonly Bar[] }): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Column gap="xs">
      {bars.map(({ label, progress, value, color }) => (
        <Row
          key={label}
          wrap={hasLargeText}
          style={styles.row}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="small" style={hasLargeText ? styles.wideLabel : styles.label}>
            {label}
          </Text>
          <Column fill>
            <ProgressBar label={label} progress={progress} color={color} />
          </Column>
          <Text variant="small" bold align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { width: '28%' },
  wideLabel: { width: '100%' },
  value: { minWidth: 44 },
});
