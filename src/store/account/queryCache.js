import { QueryClient } from '@tanstack/react-query';

import {
  readSavedResponse,
  writeSavedResponse,
} from '../database/savedResponses';

const MAX_SAVED_PAGES = 5;

/** The roots of the queries that show a loan, a hold or a title's availability. */
export const CIRCULATION_QUERY_ROOTS = [
  'loans',
  'holds',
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
        // The cache lives as long as its account is open.
        gcTime: Infinity,
        networkMode: 'always',
        // axios retries, and the `resume` event refetches.
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function invalidateQueryRoots(queryClient, roots) {
  await queryClient.invalidateQueries({
    predicate: query => roots.includes(query.queryKey[0]),
  });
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
