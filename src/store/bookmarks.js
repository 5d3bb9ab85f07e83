import { useMemo } from 'react';
import { useQuery } from '@tanstack/react-query';

import { listVisibleRows } from './database/syncedRows';
import { selectList } from './queries';
import { useAccount } from './StoreContext';
import { createBookmarkActions } from './sync/localWrites';

export function useBookmarks(titleId) {
  const { database } = useAccount();
  const query = useQuery({
    queryKey: ['bookmarks', titleId],
    queryFn: () => listVisibleRows(database, 'bookmarks', titleId),
  });
  return selectList(query, query.data);
}

export function useBookmarkActions(titleId) {
  const account = useAccount();
  return useMemo(
    () => createBookmarkActions(account, titleId),
    [account, titleId],
  );
}
