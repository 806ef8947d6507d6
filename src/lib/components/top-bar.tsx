import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { spacing } from '../theme/tokens';
import { IconButton } from './button';
import { Heading } from './text';

/** Returns to the previous screen, or to the first screen when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface TopBarProps {
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  onBack?: () => void;
}

/** `children` are the actions at the right end. */
export function TopBar({
  title,
  leading,
  onBack = navigateBack,
  children,
}: PropsWithChildren<TopBarProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {leading ?? <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Heading numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Heading>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.xs },
});
