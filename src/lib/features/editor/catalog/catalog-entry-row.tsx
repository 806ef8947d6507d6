import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogTopic } from '@/src/lib/api/api';
import type { IconName } from '@/src/lib/components/icon';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { useLanguage } from '@/src/lib/i18n/use-language';

interface CatalogEntryRowProps {
  entry: CatalogTopic;
  accessory?: IconName;
  onPress: () => void;
}

/** A chapter or topic with both of its titles, so that a missing translation is visible. */
export function CatalogEntryRow({ entry, ...props }: CatalogEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherTitle = entry.title[language === 'en' ? 'hi' : 'en'];
  return (
    <ListGroup>
      <ListRow
        {...props}
        title={entry.title[language]}
        subtitle={`${otherTitle} · ${t('common.questionCount', { count: entry.questionCount })}`}
      />
    </ListGroup>
  );
}
