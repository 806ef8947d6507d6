import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/src/lib/components/layout';

/** Gives fields equal widths, and wraps them below `minFieldWidth` times the font scale. */
export function FieldRow({
  minFieldWidth,
  children,
}: PropsWithChildren<{ minFieldWidth: number }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => (
        <View style={[styles.item, { flexBasis: minFieldWidth * fontScale }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexShrink: 1 } });
