import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../hooks/use-refresh';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

interface ScreenProps {
  header?: ReactNode;
  /** True on a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
}

/** The root of every route. It owns the background, the safe-area insets and keyboard avoidance. */
export function Screen({
  header,
  hasTabBar = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, padding, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** The scrolling body of a `Screen`. A FlatList takes `screenListProps` instead. */
export function ScreenContent({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenContentProps): ReactElement {
  const { refreshControl } = useRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.contentGap, contentContainerStyle]}
      refreshControl={onRefresh && refreshControl}
      {...props}
    />
  );
}

/** The fixed bar for the primary action, as the last child of a `Screen`. */
export function ScreenFooter({
  plain = false,
  children,
}: PropsWithChildren<{ plain?: boolean }>): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // The negative margin extends the surface under the system navigation bar.
  const insetStyle = { marginBottom: -bottom, paddingBottom: bottom + spacing.md };
  return (
    <View style={[styles.footer, insetStyle, !plain && { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

function ListSeparator(): ReactElement {
  return <View style={styles.listSeparator} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  contentGap: { gap: spacing.md },
  listSeparator: { height: spacing.md },
  listHeader: { marginBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});

/**
 * The spacing of `ScreenContent`, for a FlatList. It uses no `gap`: when the scroll offset falls
 * between two cells, FlatList finds no visible cell and mounts every row from index 0.
 */
export const screenListProps = {
  contentContainerStyle: styles.content,
  ItemSeparatorComponent: ListSeparator,
  ListHeaderComponentStyle: styles.listHeader,
  ListFooterComponentStyle: styles.listFooter,
};
