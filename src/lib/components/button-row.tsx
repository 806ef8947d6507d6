import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { Column, Row } from './layout';

/** Places `fill` buttons side by side, or one per line when the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { hasLargeText } = useTheme();
  return hasLargeText ? (
    <Column gap="sm">{Children.map(children, (button) => button && <Row>{button}</Row>)}</Column>
  ) : (
    <Row align="stretch">{children}</Row>
  );
}
