import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { PatternPreview } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Dialog, DialogActions } from '@/src/lib/components/dialog';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Divider, Row } from '@/src/lib/components/layout';
import { Statistic } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import type { Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing, type ColorName } from '@/src/lib/theme/tokens';
import type { PatternCheck } from './use-pattern-check';

const statusStyles = {
  checking: { icon: 'sync', color: 'textMuted' },
  unchecked: { icon: 'wifi-off', color: 'textMuted' },
  invalid: { icon: 'alert-circle-outline', color: 'danger' },
  misfit: { icon: 'alert-outline', color: 'warning' },
  valid: { icon: 'check-circle-outline', color: 'success' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function formatTotal(total: number | null | undefined): string {
  return typeof total === 'number' ? formatNumber(total) : '–';
}

function formatWarnings(
  t: TFunction,
  language: Language,
  { defects, misfitMocks }: PatternPreview,
): string[] {
  const defectCodes = [...new Set(defects.map((defect) => defect.code))];
  const titles = misfitMocks.map((mock) => mock.title[language]).join(', ');
  return [
    ...defectCodes.map((code) => t(`editorPatterns.defects.${code}`)),
    misfitMocks.length > 0 &&
      t('editorPatterns.misfitMocks', { count: misfitMocks.length, titles }),
  ].filter((warning) => warning !== false);
}

interface PatternSummaryProps {
  check: PatternCheck;
  /** Adds the screen gutter, for a summary outside `ScreenContent`. */
  inset?: boolean;
}

/**
 * The totals and a one-line status. Its height is constant, so that a check never moves the field
 * that is being edited. A press opens the warnings in a dialog.
 */
export function PatternSummary({ check, inset = false }: PatternSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { preview } = check;
  const warnings = preview ? formatWarnings(t, language, preview) : [];
  const misfitCount = preview?.misfitMocks.length ?? 0;
  const status = check.status === 'valid' && misfitCount > 0 ? 'misfit' : check.status;
  const statusText =
    status === 'misfit'
      ? t('editorPatterns.misfitCount', { count: misfitCount })
      : t(`editorPatterns.status.${status}`);
  const { icon, color } = statusStyles[status];
  const closeDialog = (): void => setIsDialogVisible(false);
  return (
    <>
      <Card
        style={[styles.card, inset && styles.inset]}
        onPress={warnings.length > 0 ? () => setIsDialogVisible(true) : undefined}
      >
        <Row align="flex-start">
          <Statistic
            value={formatTotal(preview?.totals.questionCount)}
            label={t('editorPatterns.fields.questionCount')}
          />
          <Statistic
            value={formatTotal(preview?.totals.maxScore)}
            label={t('editorPatterns.totalMarks')}
          />
          <Statistic
            value={formatTotal(preview?.totals.durationMin)}
            label={t('editorPatterns.minutes')}
          />
        </Row>
        <Divider />
        <Row gap="xs" justify="center">
          <Icon name={icon} size={18} color={color} />
          <Text
            variant="small"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            aria-live="polite"
          >
            {statusText}
          </Text>
          {warnings.length > 0 && <Icon name="chevron-right" size={18} color={color} />}
        </Row>
      </Card>
      <Dialog
        visible={isDialogVisible}
        title={statusText}
        message={warnings.join('\n\n')}
        onClose={closeDialog}
      >
        <DialogActions>
          <Button fill variant="secondary" label={t('common.close')} onPress={closeDialog} />
        </DialogActions>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  inset: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
