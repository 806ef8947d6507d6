import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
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
  const { hasLargeText } = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'textMuted'} />}
      {leading}
      <Row fill gap="xs">
        <Row fill wrap={hasLargeText} style={styles.body}>
          <View style={hasLargeText ? styles.wideLabels : styles.fill}>
            <RowLabels title={title} subtitle={subtitle} titleColor={titleColor} />
          </View>
          {trailing ? (
            <Row gap="xs" style={styles.trailing}>
              {trailing}
            </Row>
          ) : null}
        </Row>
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
      <Column fill>
        <RowLabels title={title} subtitle={subtitle} titleColor={selected ? 'primary' : 'text'} />
      </Column>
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
    <>
      <Text bold color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </>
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
      <Heading style={styles.fill}>{title}</Heading>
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
  body: { columnGap: spacing.md, rowGap: spacing.xs },
  fill: { flex: 1 },
  // Leaves room for an icon; a wider `trailing` wraps below the labels.
  wideLabels: { flexGrow: 1, flexBasis: '80%' },
  trailing: { maxWidth: '100%' },
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  sectionHeader: { minHeight: 36, paddingLeft: spacing.xs, marginBottom: -spacing.xs },
});
