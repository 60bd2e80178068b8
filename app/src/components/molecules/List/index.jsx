import { FlashList } from '@shopify/flash-list';
import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../../locales';
import Loading from '../../atoms/Loading';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import styles from './styles';

const Gap = () => <View style={styles.gap} />;
const byId = (item, index) => String(item.id ?? index);
const KEEP_AT_TOP = { disabled: true };

/** A virtualised list of `items`, or of a paged `query`, with its loading, error and empty states. */
export default function List({
  query,
  items = query?.items ?? [],
  renderItem,
  keyOf = byId,
  header,
  footer,
  empty,
  flush,
  ...rest
}) {
  const { t } = useTranslation();
  const emptyState = isValidElement(empty) ? empty : <EmptyState message={t('common.nothingFound')} {...empty} />;
  const isStale = Boolean(query?.error) && items.length > 0;

  function loadMore() {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={keyOf}
        ItemSeparatorComponent={flush ? undefined : Gap}
        ListHeaderComponent={
          header || isStale ? (
            <View style={styles.header}>
              {header}
              {isStale && (
                <Banner
                  tone="pending"
                  message={errorText(query.error)}
                  action={{ label: t('common.retry'), onPress: query.refetch }}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={query ? <QueryState query={query}>{() => emptyState}</QueryState> : emptyState}
        ListFooterComponent={
          query?.isFetchingNextPage ? <Loading /> : footer ? <View style={styles.footer}>{footer}</View> : null
        }
        onEndReached={loadMore}
        maintainVisibleContentPosition={KEEP_AT_TOP}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...rest}
      />
    </View>
  );
}
