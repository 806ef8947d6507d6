import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/src/lib/components/search-field';
import { useDebouncedValue } from '@/src/lib/hooks/use-debounced-value';
import { spacing } from '@/src/lib/theme/tokens';

const MAX_SEARCH_LENGTH = 200;

/** Returns the API's `search` parameter for `text`, once typing pauses. */
export function useSearchParameter(text: string): string | undefined {
  return useDebouncedValue(text.trim().slice(0, MAX_SEARCH_LENGTH)) || undefined;
}

export function QuestionSearchField(props: {
  value: string;
  onChangeText: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SearchField {...props} label={t('editorMocks.searchCandidates')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
