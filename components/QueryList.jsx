import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList } from 'react-native';
import { useRefresh } from '@/hooks/useRefresh';
import { useScrollProps } from '@/hooks/useScrollProps';
import QueryFallback from './QueryFallback';

/** A refreshable list of `items` from `query`, with its skeleton, empty and error states. */
export default function QueryList({ query, items, emptyState, ...listProps }) {
  const scrollProps = useScrollProps(useRefresh());
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={items}
      initialNumToRender={6}
      windowSize={7}
      // Android's default detaches rows, which fails when rows are inserted or animated.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        query.data && !query.isPlaceholderData ? emptyState : <QueryFallback query={query} />
      }
      {...scrollProps}
      {...listProps}
    />
  );
}
