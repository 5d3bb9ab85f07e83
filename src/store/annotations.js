import { useMemo } from 'react';
import { useQueries, useQuery } from '@tanstack/react-query';

import { getTitle } from '../api/catalog';
import {
  listBorrowedTitles,
  writeBorrowedTitle,
} from './database/borrowedTitles';
import { listVisibleRows } from './database/syncedRows';
import { selectList } from './queries';
import { useAccount } from './StoreContext';
import { createAnnotationActions } from './sync/localWrites';

const NOTEBOOK_QUERY_KEY = ['annotations', 'notebook'];

// Android stores and syncs annotations but never shows them.
async function listAnnotations({ services, database }, titleId) {
  return services.platform === 'ios'
    ? listVisibleRows(database, 'annotations', titleId)
    : [];
}

function getLatestEditTime({ annotations }) {
  return Math.max(...annotations.map(({ updatedAt }) => Date.parse(updatedAt)));
}

async function listNotebookEntries(account) {
  const annotations = await listAnnotations(account);
  const titles = await listBorrowedTitles(account.database);
  const titleIds = new Set(annotations.map(({ titleId }) => titleId));
  return [...titleIds]
    .map(titleId => ({
      titleId,
      title: titles.find(title => title.id === titleId) ?? null,
      annotations: annotations.filter(
        annotation => annotation.titleId === titleId,
      ),
    }))
    .sort(
      (first, second) => getLatestEditTime(second) - getLatestEditTime(first),
    );
}

async function fetchBorrowedTitle({ client, database, queryClient }, titleId) {
  const title = await getTitle(client, titleId);
  await writeBorrowedTitle(database, title);
  await queryClient.invalidateQueries({ queryKey: NOTEBOOK_QUERY_KEY });
  return title;
}

export function useAnnotations(titleId) {
  const account = useAccount();
  const query = useQuery({
    queryKey: ['annotations', titleId],
    queryFn: () => listAnnotations(account, titleId),
  });
  return selectList(query, query.data);
}

export function useAnnotationActions(titleId) {
  const account = useAccount();
  return useMemo(
    () => createAnnotationActions(account, titleId),
    [account, titleId],
  );
}

/** Lists `{titleId, title, annotations}`; `title` is null until it has been fetched once. */
export function useNotebook() {
  const account = useAccount();
  const query = useQuery({
    queryKey: NOTEBOOK_QUERY_KEY,
    queryFn: () => listNotebookEntries(account),
  });
  const notebook = selectList(query, query.data);

  // A new phone receives the annotations of loans that it has never seen.
  useQueries({
    queries: notebook.items
      .filter(entry => entry.title === null)
      .map(({ titleId }) => ({
        queryKey: ['borrowedTitle', titleId],
        queryFn: () => fetchBorrowedTitle(account, titleId),
      })),
  });

  return notebook;
}
