import { useMemo } from 'react';

import {
  createSavedTitle,
  deleteSavedTitle,
  listSavedTitles,
} from '../api/savedTitles';
import { invalidateQueryRoots } from './account/queryCache';
import { useListQuery } from './queries';
import { useAccount } from './StoreContext';

export function useSavedTitles() {
  return useListQuery({
    queryKey: ['savedTitles'],
    fetchPage: (client, cursor) => listSavedTitles(client, { cursor }),
  });
}

export function useSavedTitleActions() {
  const { client, queryClient } = useAccount();

  return useMemo(() => {
    function publishSavedState(titleId, isSaved) {
      queryClient.setQueryData(
        ['title', titleId],
        title => title && { ...title, isSaved },
      );
      invalidateQueryRoots(queryClient, ['savedTitles', 'title']);
    }

    return {
      async saveTitle(titleId) {
        await createSavedTitle(client, titleId);
        publishSavedState(titleId, true);
      },
      async unsaveTitle(titleId) {
        await deleteSavedTitle(client, titleId);
        publishSavedState(titleId, false);
      },
    };
  }, [client, queryClient]);
}
