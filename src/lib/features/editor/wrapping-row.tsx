import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/src/lib/components/layout';

/** Gives its children equal widths of at least `minItemWidth` times the font scale. */
export function WrappingRow({
  minItemWidth,
  children,
}: PropsWithChildren<{ minItemWidth: number }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => (
        <View style={[styles.item, { flexBasis: minItemWidth * fontScale }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexShrink: 1 } });
