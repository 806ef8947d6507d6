import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { spacing } from '@/src/lib/theme/tokens';
import { NumberMarker, type MarkerAppearance } from './number-grid';

interface LegendEntry {
  label: string;
  count: number;
  appearance: MarkerAppearance;
}

/** Names each marker of a `NumberGrid`, with the number of questions in that state. */
export function MarkerLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, count, appearance }) => (
        <Row key={label} accessible style={styles.shrink}>
          <NumberMarker small number={count} appearance={appearance} />
          <Text variant="small" style={styles.shrink}>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.lg },
  shrink: { flexShrink: 1 },
});
