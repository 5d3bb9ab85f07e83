import {
  getTitle,
  listCategories,
  listLanguages,
  listTitles,
  searchPassages,
} from '../api/catalog';
import {
  listLoadedItems,
  omitEmptyFilters,
  useCompleteListQuery,
  useListQuery,
  useRowQuery,
} from './queries';
import { useAccount } from './StoreContext';

function findLoadedTitle({ store, queryClient, loans, holds }, titleId) {
  const rowsWithTitle = [
    ...store.get(loans.activeAtom),
    ...store.get(holds.activeAtom),
    ...listLoadedItems(queryClient, 'search'),
    ...listLoadedItems(queryClient, 'loanHistory'),
  ];
  return [
    ...listLoadedItems(queryClient, 'titles'),
    ...listLoadedItems(queryClient, 'savedTitles'),
    ...rowsWithTitle.map(row => row.title),
  ].find(title => title.id === titleId);
}

export function useCategories(filters = {}) {
  const params = omitEmptyFilters(filters);
  return useCompleteListQuery({
    queryKey: ['categories', params],
    fetchPage: (client, page) => listCategories(client, { ...params, ...page }),
  });
}

export function useLanguages() {
  return useCompleteListQuery({
    queryKey: ['languages'],
    fetchPage: listLanguages,
  });
}

export function useTitles(filters = {}, { enabled } = {}) {
  const params = omitEmptyFilters(filters);
  return useListQuery({
    queryKey: ['titles', params],
    fetchPage: (client, cursor) => listTitles(client, { ...params, cursor }),
    enabled,
    isSaved: !params.query,
  });
}

export function useTitle(titleId) {
  const account = useAccount();
  return useRowQuery({
    queryKey: ['title', titleId],
    fetchRow: client => getTitle(client, titleId),
    findLoadedRow: () => findLoadedTitle(account, titleId),
  });
}

export function usePassageSearch(text) {
  const query = text.trim();
  return useListQuery({
    queryKey: ['search', query],
    fetchPage: (client, cursor) => searchPassages(client, { query, cursor }),
    enabled: query !== '',
    isSaved: false,
  });
}
