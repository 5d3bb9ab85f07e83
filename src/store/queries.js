import { useMemo } from 'react';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { fetchAllItems } from '../api/pagination';
import { useAccount } from './StoreContext';

const NO_ITEMS = [];

const SINGLE_PAGE = {
  fetchNextPage: async () => {},
  hasNextPage: false,
  isFetchingNextPage: false,
};

// A failed refresh keeps the saved data on screen, so it is not an error state.
export function selectStatus(query, hasData) {
  return {
    isLoading: !hasData && query.isPending && query.isEnabled,
    error: hasData ? null : query.error,
    refetch: () => query.refetch(),
  };
}

/** Presents a query without pages as a list; `items` is undefined while unknown. */
export function selectList(query, items) {
  return {
    items: items ?? NO_ITEMS,
    ...selectStatus(query, items !== undefined),
    ...SINGLE_PAGE,
  };
}

export function omitEmptyFilters(filters) {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) => (value ?? '') !== ''),
  );
}

/** Returns the rows of all loaded pages whose query key starts with `root`. */
export function listLoadedItems(queryClient, root) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [root] })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .flatMap(query => query.state.data?.pages ?? [])
    .flatMap(page => page.items);
}

/**
 * A paged server list that starts from its saved copy. Searches pass
 * `isSaved: false`, since each typed prefix would displace a saved list.
 */
export function useListQuery({
  queryKey,
  fetchPage,
  enabled = true,
  isSaved = true,
}) {
  const { client, persister } = useAccount();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(client, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    persister: isSaved ? persister : undefined,
    enabled,
  });
  const { data, hasNextPage, isFetchingNextPage, isRefetching } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  async function fetchNextPage() {
    if (!hasNextPage) {
      return;
    }
    // The next cursor must come from the refreshed pages, not from the saved ones.
    if (isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...selectList(query, items),
    fetchNextPage,
    hasNextPage,
    isFetchingNextPage,
  };
}

/** A server list that is short enough to fetch whole. */
export function useCompleteListQuery({ queryKey, fetchPage }) {
  const { client, persister } = useAccount();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchAllItems(page => fetchPage(client, page)),
    persister,
  });
  return selectList(query, query.data);
}

/** One server row. `findLoadedRow` supplies a row from a list until its own data arrives. */
export function useRowQuery({
  queryKey,
  fetchRow,
  findLoadedRow,
  enabled = true,
  isSaved = true,
}) {
  const { client, persister } = useAccount();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchRow(client),
    persister: isSaved ? persister : undefined,
    enabled,
  });
  const isDeleted = query.error?.code === 'not_found';
  const data = isDeleted ? undefined : (query.data ?? findLoadedRow?.());
  return { data, ...selectStatus(query, data !== undefined) };
}

/** Refreshes a saved resource on mount and on invalidation; its atom holds the data. */
export function useResourceRefresh(queryKey, resource) {
  return useQuery({
    queryKey,
    async queryFn() {
      await resource.shareRefresh();
      return null;
    },
  });
}

/** The active rows of the account's saved loans or holds. */
export function useSavedList(queryKey, list) {
  const query = useResourceRefresh(queryKey, list);
  const isKnown = useAtomValue(list.valueAtom) !== null;
  const items = useAtomValue(list.activeAtom);
  return selectList(query, isKnown ? items : undefined);
}
