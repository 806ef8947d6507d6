import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { ScreenFooter } from '@/src/lib/components/screen';
import { navigateBack } from '@/src/lib/components/top-bar';

/** Below this width, measured in font-scaled dp, the row has no room for the Previous label. */
const MIN_LABELLED_WIDTH = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const previousProps = { label: t('common.previous'), disabled: !onPrevious, onPress: onPrevious };
  return (
    <ScreenFooter>
      <Row gap="xs">
        {width / fontScale >= MIN_LABELLED_WIDTH ? (
          <Button fill variant="secondary" {...previousProps} />
        ) : (
          <IconButton icon="arrow-left" color="primary" {...previousProps} />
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
