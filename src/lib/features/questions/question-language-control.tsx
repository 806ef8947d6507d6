import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SourceLang } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { LanguageToggle } from '@/src/lib/components/language-toggle';
import { Row } from '@/src/lib/components/layout';
import type { Language } from '@/src/lib/i18n/language';
import { MIN_TOUCH_SIZE } from '@/src/lib/theme/tokens';

interface QuestionLanguageControlProps {
  sourceLang: SourceLang;
  language: Language;
  onChange: (language: Language) => void;
}

/** The language toggle of a bilingual question, or the tag of a single-language question. */
export function QuestionLanguageControl({
  sourceLang,
  language,
  onChange,
}: QuestionLanguageControlProps): ReactElement {
  const { t } = useTranslation();
  if (sourceLang === 'both') {
    return <LanguageToggle compact value={language} onChange={onChange} />;
  }
  return (
    <Row style={styles.tag}>
      <Badge tone="primary" icon="translate" label={t(`questions.only.${sourceLang}`)} />
    </Row>
  );
}

const styles = StyleSheet.create({ tag: { minHeight: MIN_TOUCH_SIZE } });
