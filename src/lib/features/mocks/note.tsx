import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';

/** One rule of a test, led by `icon`. */
export function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color="textMuted" />
      <Column fill>
        <Text variant="small">{text}</Text>
      </Column>
    </Row>
  );
}
