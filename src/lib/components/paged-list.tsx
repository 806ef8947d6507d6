import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../hooks/use-refresh';
import { Button } from './button';
import { screenListProps } from './screen';

/** The visible screen and three on each side. FlatList's default of 21 mounts over 100 cards. */
const MOUNTED_SCREEN_COUNT = 7;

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
      testID="paged-list"
      {...screenListProps}
      keyboardShouldPersistTaps="handled"
      windowSize={MOUNTED_SCREEN_COUNT}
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
