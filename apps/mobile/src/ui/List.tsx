import type { ReactElement } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorState, LoadingState } from "./states";

/** What the list needs of a React Query result, paged or not. */
interface Source {
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

type ListProps<Item> = FlatListProps<Item> & { empty?: ReactElement; query?: Source };

/** A virtualised list with its loading, error and empty states, that fetches the next page near its end. */
export function List<Item>({ empty, query, contentContainerStyle, ...list }: ListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const loadMore = () => query?.fetchNextPage?.();

  function placeholder() {
    if (query?.isLoading) return <LoadingState />;
    return query?.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : empty;
  }

  function footer() {
    if (query?.isFetchingNextPage) return <LoadingState />;
    return query?.isFetchNextPageError ? <ErrorState error={query.error} onRetry={loadMore} /> : undefined;
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, { paddingBottom: bottom }, contentContainerStyle]}
      ListEmptyComponent={placeholder()}
      ListFooterComponent={footer()}
      onEndReached={() => query?.hasNextPage && !query.isFetching && !query.error && loadMore()}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
