import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { SelectionRow } from './list';
import { Sheet } from './sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSheetProps<Value> {
  visible: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list in a bottom sheet, which closes on selection. */
export function ChoiceSheet<Value extends string | number | null>({
  choices,
  value,
  onChange,
  ...props
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...props}>
      <View role="radiogroup" aria-label={props.title} style={styles.list}>
        {choices.map((choice) => (
          <SelectionRow
            key={String(choice.value)}
            role="radio"
            title={choice.label}
            subtitle={choice.description}
            selected={choice.value === value}
            onPress={() => {
              props.onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } });
