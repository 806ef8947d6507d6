import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/lib/theme/tokens';

/** Aligns the text of list rows with the title of their `Sheet`. */
export function SheetList({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } });
