import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Level } from '@/src/lib/api/api';
import { Button, type ButtonVariant } from '@/src/lib/components/button';
import { useStartAttempt } from '../attempt/use-start-attempt';

interface NextSetButtonProps {
  chapterId: string;
  level: Level;
  variant: ButtonVariant;
}

export function NextSetButton({ chapterId, level, variant }: NextSetButtonProps): ReactElement {
  const { t } = useTranslation();
  const { startAttempt, isStarting } = useStartAttempt();
  return (
    <Button
      variant={variant}
      label={t('practice.startLevel', { level: t(`common.levels.${level}`) })}
      trailingIcon="arrow-right"
      loading={isStarting}
      onPress={() =>
        void startAttempt({ kind: 'practice', refId: chapterId, level }, { replace: true })
      }
    />
  );
}
