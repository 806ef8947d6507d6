import type { ReactElement } from 'react';
import { LanguageToggle } from '@/src/lib/components/language-toggle';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { preferencesChanged } from './preferences-slice';

/** Switches the UI language before a profile exists. */
export function AppLanguageToggle({ fill }: { fill?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <LanguageToggle
      fill={fill}
      value={useLanguage()}
      onChange={(language) => dispatch(preferencesChanged({ language }))}
    />
  );
}
