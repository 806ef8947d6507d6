import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { IconButton } from './button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { Heading } from './text';

const DRAG_ACTIVATION_RANGE: [number, number] = [-8, 8];

interface SheetProps {
  visible: boolean;
  title: string;
  /** Shown between the title and the close button. */
  titleAccessory?: ReactNode;
  /** False blocks closing by drag and by backdrop press, so that `onClose` can ask first. */
  dismissible?: boolean;
  onClose: () => void;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  visible,
  title,
  titleAccessory,
  dismissible = true,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        // Without a vertical threshold, the drag takes horizontal scrolling from a table on Android.
        activeOffsetY={DRAG_ACTIVATION_RANGE}
        enablePanDownToClose={dismissible}
        topInset={insets.top + spacing.xl}
        onClose={onClose}
        backdropComponent={dismissible ? DismissingBackdrop : StaticBackdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Row gap="xs" style={styles.header}>
              <Heading maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </Heading>
              {titleAccessory}
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const backdropProps = { appearsOnIndex: 0, disappearsOnIndex: -1, accessible: false };

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop {...props} {...backdropProps} accessibilityLabel={t('common.dismiss')} />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...backdropProps} pressBehavior="none" />;
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
