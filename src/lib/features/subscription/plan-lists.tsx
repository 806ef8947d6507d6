import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { ListGroup } from '@/src/lib/components/list';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { formatRupees } from '@/src/lib/i18n/format';
import type { BillingPlan } from '@/src/lib/services/billing';
import { useTheme } from '@/src/lib/theme/theme';
import { radii, spacing } from '@/src/lib/theme/tokens';

/** For activation codes, where the code determines the plan and there is nothing to select. */
export function PriceList({ plans }: { plans: BillingPlan[] }): ReactElement {
  return (
    <ListGroup>
      {plans.map((plan) => (
        <Row key={plan.id} accessible style={styles.row}>
          <PlanTerms plan={plan} />
        </Row>
      ))}
    </ListGroup>
  );
}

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
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            disabled={disabled}
            onPress={() => onChange(plan.id)}
            style={[
              styles.row,
              styles.option,
              isSelected
                ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <PlanTerms plan={plan} />
          </Touchable>
        );
      })}
    </Column>
  );
}

function PlanTerms({ plan: { durationDays, priceInr } }: { plan: BillingPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column fill>
        <Text bold>{t('subscription.dayCount', { count: durationDays })}</Text>
        <Text variant="small" color="textMuted">
          {t('subscription.pricePerDay', { price: formatRupees(priceInr / durationDays) })}
        </Text>
      </Column>
      <Text variant="title" bold>
        {formatRupees(priceInr)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  option: { borderRadius: radii.md, borderWidth: 1 },
});
