import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/lib/components/empty-state';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { Screen, screenListProps } from '@/src/lib/components/screen';
import { SearchField } from '@/src/lib/components/search-field';
import { TopBar } from '@/src/lib/components/top-bar';
import { spacing } from '@/src/lib/theme/tokens';
import licenses from './generated-licenses.json';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const normalizedText = searchText.trim().toLowerCase();
  return (
    <Screen header={<TopBar title={t('settings.licenses.title')} />}>
      <View style={styles.search}>
        <SearchField
          label={t('settings.licenses.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={licenses.packages.filter(({ name }) => name.toLowerCase().includes(normalizedText))}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        {...screenListProps}
        renderItem={({ item: { name, license } }) => (
          <ListGroup>
            <ListRow
              title={name}
              subtitle={license}
              onPress={() =>
                router.push({ pathname: '/settings/licenses/[name]', params: { name } })
              }
            />
          </ListGroup>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('settings.licenses.emptyTitle')}
            action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
