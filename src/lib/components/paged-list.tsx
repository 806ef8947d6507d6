import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../hooks/use-refresh';
import { Button } from './button';
import { screenContentStyle } from './screen';

/** The fields of an RTK Query infinite query hook result that `PagedList` reads. */
export interface PagedQueryResult {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/** A virtualized screen body that loads the next page near its end. Its footer retries a failure. */
export function PagedList<Item>({
  query,
  ...props
}: FlatListProps<Item> & { query: PagedQueryResult }): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useRefresh(query.refetch);
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return (
    <FlatList
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('paging.loadMore')}
            loading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
      {...refreshProps}
      {...props}
    />
  );
}
