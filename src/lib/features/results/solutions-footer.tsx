import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { ScreenFooter } from '@/src/lib/components/screen';
import { navigateBack } from '@/src/lib/components/top-bar';
import { useTheme } from '@/src/lib/theme/theme';

interface SolutionsFooterProps {
  index: number;
  solutionCount: number;
  onPrevious: (() => void) | undefined;
  /** Undefined at the last solution, where the button leaves the screen. */
  onNext: (() => void) | undefined;
  onOpenJumpSheet: () => void;
}

export function SolutionsFooter({
  index,
  solutionCount,
  onPrevious,
  onNext,
  onOpenJumpSheet,
}: SolutionsFooterProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const previousProps = { label: t('common.previous'), disabled: !onPrevious, onPress: onPrevious };
  return (
    <ScreenFooter>
      <Row gap="xs">
        {hasLargeText ? (
          <IconButton icon="arrow-left" color="primary" {...previousProps} />
        ) : (
          <Button fill variant="secondary" {...previousProps} />
        )}
        <Button
          variant="text"
          label={t('results.position', { number: index + 1, total: solutionCount })}
          accessibilityHint={t('results.jumpTitle')}
          trailingIcon="menu-up"
          onPress={onOpenJumpSheet}
        />
        <Button
          fill
          label={t(onNext ? 'common.next' : 'results.done')}
          onPress={onNext ?? navigateBack}
        />
      </Row>
    </ScreenFooter>
  );
}
