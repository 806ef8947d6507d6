import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_ABBREVIATIONS, LANGUAGE_NAMES, LANGUAGES, type Language } from '../i18n/language';
import { SegmentedControl } from './segmented-control';

interface LanguageToggleProps {
  value: Language;
  onChange: (language: Language) => void;
  compact?: boolean;
  fill?: boolean;
}

export function LanguageToggle({ compact = false, ...props }: LanguageToggleProps): ReactElement {
  const { t } = useTranslation();
  const segments = LANGUAGES.map((language) => ({
    value: language,
    label: (compact ? LANGUAGE_ABBREVIATIONS : LANGUAGE_NAMES)[language],
    accessibilityLabel: LANGUAGE_NAMES[language],
  }));
  return <SegmentedControl label={t('common.language')} segments={segments} {...props} />;
}
