import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Column } from './layout';
import { Text } from './text';

/** Four labels fit side by side up to this scale. */
const MAX_FONT_SCALE = 1.3;

interface StatisticProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A figure above its label. Several share a `Row` equally. */
export function Statistic({ value, label, color }: StatisticProps): ReactElement {
  return (
    <Column fill align="center" accessible role="group" aria-label={`${label}: ${value}`}>
      <Text
        variant="large"
        bold
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Column>
  );
}

/** A bold figure followed by muted text on the same line, as in "110 / 200". */
export function ValueWithSuffix({
  value,
  suffix,
}: {
  value: string;
  suffix: string;
}): ReactElement {
  return (
    <Text variant="large" bold>
      {value}{' '}
      <Text variant="small" color="textMuted">
        {suffix}
      </Text>
    </Text>
  );
}
