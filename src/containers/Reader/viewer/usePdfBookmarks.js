import { useRef } from 'react';

import { useViewerEvent } from './viewerHooks';

/** Implements `setBookmarks` and `visibleBookmarksChanged` for the PDF view. */
export function usePdfBookmarks(channel) {
  const bookmarksRef = useRef([]);
  const reportedIdsRef = useRef(null);

  function reportVisibleBookmarks() {
    const bookmarkIds = bookmarksRef.current
      .filter(({ locator }) => locator === channel.getPosition().locator)
      .map(({ id }) => id);
    if (bookmarkIds.join() !== reportedIdsRef.current?.join()) {
      reportedIdsRef.current = bookmarkIds;
      channel.emitEvent('visibleBookmarksChanged', { bookmarkIds });
    }
  }

  useViewerEvent(channel, 'positionChanged', reportVisibleBookmarks);
  useViewerEvent(channel, 'command', ({ type, bookmarks }) => {
    if (type === 'setBookmarks') {
      bookmarksRef.current = bookmarks;
      reportVisibleBookmarks();
    }
  });
}
