import type { ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { Button } from './button';
import { Card } from './card';
import { Illustration, type IllustrationName } from './illustration';
import { Column, Row } from './layout';
import { Heading, Text } from './text';

interface PromptCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** The empty state of one card on a screen that has other content. */
export function PromptCard({
  illustration,
  title,
  message,
  action,
}: PromptCardProps): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <Illustration name={illustration} width={96} />}
        <Column fill>
          <Heading>{title}</Heading>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" {...action} />
    </Card>
  );
}
