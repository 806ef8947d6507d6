import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Overlay } from './overlay';
import { Heading, Text } from './text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called on a backdrop press and on Android Back. Without it the dialog cannot be dismissed. */
  onClose?: () => void;
}

export function Dialog({
  visible,
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.backdrop, padding, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

/** The `fill` buttons that end a dialog. */
export function DialogActions({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.actions}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

interface ConfirmationDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onClose,
  children,
  ...props
}: PropsWithChildren<ConfirmationDialogProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...props} onClose={loading ? undefined : onClose}>
      {children}
      <DialogActions>
        <Button
          fill
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          disabled={loading}
          onPress={onClose}
        />
        <Button
          fill
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={onConfirm}
        />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: { width: '100%', maxWidth: 420, flexShrink: 1, borderRadius: radii.lg, borderWidth: 1 },
  content: { gap: spacing.sm, padding: spacing.lg },
  actions: { marginTop: spacing.sm },
});
