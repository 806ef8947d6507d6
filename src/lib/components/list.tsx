import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from '../theme/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Divider, Row } from './layout';
import { Heading, Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The icon at the end of a pressable row; null hides it. */
  accessory?: IconName | null;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  accessory = 'chevron-right',
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'textMuted'} />}
      {leading}
      <RowLabels title={title} subtitle={subtitle} titleColor={titleColor} />
      <Row gap="xs">
        {trailing}
        {onPress && accessory && <Icon name={accessory} size={20} color="textMuted" />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SelectionRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
}

const selectionIcons = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function SelectionRow({
  role,
  title,
  subtitle,
  selected,
  onPress,
}: SelectionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      haptic="selection"
      onPress={onPress}
      style={styles.row}
    >
      <RowLabels title={title} subtitle={subtitle} titleColor={selected ? 'primary' : 'text'} />
      <Icon
        name={selectionIcons[role][selected ? 'on' : 'off']}
        color={selected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

function RowLabels({
  title,
  subtitle,
  titleColor,
}: Pick<ListRowProps, 'title' | 'subtitle' | 'titleColor'>): ReactElement {
  return (
    <Column fill>
      <Text bold color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

/** A card of rows separated by dividers. It renders every row, so long lists need a FlatList. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={spacing.md} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.sectionHeader}>
      <Heading style={styles.sectionTitle}>{title}</Heading>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  sectionHeader: { minHeight: 36, paddingLeft: spacing.xs, marginBottom: -spacing.xs },
  sectionTitle: { flex: 1 },
});
