import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { formatRupees } from '@/src/lib/i18n/format';
import type { BillingPlan } from '@/src/lib/services/billing';
import { useTheme } from '@/src/lib/theme/theme';
import { radii, spacing } from '@/src/lib/theme/tokens';

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedId: string | undefined;
  disabled: boolean;
  onChange: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedId,
  disabled,
  onChange,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={t('subscription.plans')} gap="sm">
      {plans.map(({ id, durationDays, priceInr }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            disabled={disabled}
            onPress={() => onChange(id)}
            style={[
              styles.plan,
              isSelected
                ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <Column fill>
              <Text bold>{t('subscription.dayCount', { count: durationDays })}</Text>
              <Text variant="small" color="textMuted">
                {t('subscription.pricePerDay', { price: formatRupees(priceInr / durationDays) })}
              </Text>
            </Column>
            <Text variant="title" bold color={isSelected ? 'primary' : 'text'}>
              {formatRupees(priceInr)}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
