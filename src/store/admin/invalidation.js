import {
  CIRCULATION_QUERY_ROOTS,
  invalidateQueryRoots,
  REWARD_QUERY_ROOTS,
} from '../account/queryCache';

// The queries, on librarians' and readers' screens, that a change can affect.
const QUERY_ROOTS_BY_SCOPE = {
  catalog: [
    'adminTitles',
    'categories',
    'languages',
    ...CIRCULATION_QUERY_ROOTS,
  ],
  categories: ['categories'],
  events: ['adminEvents', 'events', 'event', 'notifications'],
  rewards: ['adminRewards', 'adminRedemptions', ...REWARD_QUERY_ROOTS],
};

/** Refetches the overview and the queries of `scope`; never rejects. */
export function invalidateScope(queryClient, scope) {
  return invalidateQueryRoots(queryClient, [
    'adminOverview',
    ...QUERY_ROOTS_BY_SCOPE[scope],
  ]);
}
