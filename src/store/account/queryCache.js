import { QueryClient } from '@tanstack/react-query';

import {
  readSavedResponse,
  writeSavedResponse,
} from '../database/savedResponses';

const MAX_SAVED_PAGES = 5;

/** The roots of the queries that a change to a loan or hold makes stale. */
export const CIRCULATION_QUERY_ROOTS = [
  'loanHistory',
  'title',
  'titles',
  'savedTitles',
  'search',
];

export const REWARD_QUERY_ROOTS = ['points', 'rewards', 'redemptions'];

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // axios retries, and the `resume` event refetches.
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the queries whose key starts with one of `roots`; never rejects. */
export async function invalidateQueryRoots(queryClient, roots) {
  const filters = { predicate: query => roots.includes(query.queryKey[0]) };
  // Invalidation alone joins a first fetch in flight, whose response may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

function limitPages(data) {
  return data.pageParams
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
      }
    : data;
}

/** A query `persister` that shows the saved response while the request is in flight. */
export function createResponsePersister({ database, clock, tasks }) {
  return async (fetchData, queryContext, query) => {
    const { queryHash, queryKey } = query;
    if (query.state.data === undefined) {
      const savedData = await readSavedResponse(database, queryHash);
      queryContext.client.setQueryData(queryKey, savedData, { updatedAt: 0 });
    }

    const data = await fetchData(queryContext);
    tasks.run(() =>
      writeSavedResponse(database, {
        queryHash,
        savedAt: clock.getNow(),
        data: limitPages(data),
      }),
    );
    return data;
  };
}
