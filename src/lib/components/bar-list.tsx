import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

/** Aligned rows of a label, a bar and a figure. */
export function BarList({ bars }: { bars: readonly Bar[] }): ReactElement {
  return (
    <Column gap="xs">
      {bars.map(({ label, progress, value, color }) => (
        <Row key={label} accessible role="group" aria-label={`${label}: ${value}`}>
          <Text variant="small" style={styles.label}>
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
  label: { width: '28%' },
  value: { minWidth: 44 },
});
