import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Heading, Text } from './text';

interface BulletListProps {
  title: string;
  items: string[];
  icon?: IconName;
  iconColor?: ColorName;
}

/** A titled card of short statements, each led by `icon`. */
export function BulletList({
  title,
  items,
  icon = 'circle-small',
  iconColor = 'textMuted',
}: BulletListProps): ReactElement {
  return (
    <Card>
      <Heading variant="body">{title}</Heading>
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Icon name={icon} size={20} color={iconColor} />
          <Column fill>
            <Text variant="small">{item}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
