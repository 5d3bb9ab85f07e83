import { useEffect, useState } from 'react';

import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

const DEBOUNCE_MS = 300;
const EMPTY_SEARCH = {
  searchId: 0,
  query: '',
  results: [],
  progress: 0,
  isDone: false,
  isTruncated: false,
};

function restartSearch(search, query) {
  return { ...EMPTY_SEARCH, searchId: search.searchId + 1, query };
}

function appendResults(search, event) {
  if (event.searchId !== search.searchId) {
    return search;
  }
  const { progress, isDone, isTruncated } = event;
  const results = [...search.results, ...event.results];
  return { ...search, results, progress, isDone, isTruncated };
}

/** Searches the book as the user types, and collects the streamed results. */
export function useBookSearch() {
  const { channel } = useReader();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const { searchId } = search;
  const query = search.query.trim();

  useEffect(() => {
    if (query === '') {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => channel.sendCommand('startSearch', { searchId, query }),
      DEBOUNCE_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      channel.sendCommand('cancelSearch');
    };
  }, [channel, searchId, query]);

  useViewerEvent(channel, 'searchProgressed', event =>
    setSearch(current => appendResults(current, event)),
  );

  // A newly mounted viewer has not received the unfinished search.
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (reason === 'open' && !search.isDone) {
      setSearch(current => restartSearch(current, current.query));
    }
  });

  return {
    ...search,
    isSearching: query !== '' && !search.isDone,
    setQuery: text => setSearch(current => restartSearch(current, text)),
  };
}
