import { sendMessage } from '../bridge';
import { findRenderedContent } from '../text/ranges';

export function createBookmarks({ book, view }) {
  let bookmarks = [];
  let visibleIds = [];

  function listVisibleIds() {
    const { index, point } = view.location;
    const currentLocator = book.createLocator(index, point);
    function isVisible({ locator }) {
      const range = view.findDisplayedRange(locator);
      // A page of a text source can fill several screens, all with the same locator.
      return (
        locator === currentLocator ||
        (range && view.isVisible(findRenderedContent(range) ?? range))
      );
    }
    return bookmarks.filter(isVisible).map(bookmark => bookmark.id);
  }

  function reportVisibleIds(bookmarkIds) {
    visibleIds = bookmarkIds;
    sendMessage('visibleBookmarksChanged', { bookmarkIds });
  }

  view.events.on('relocate', () => {
    const bookmarkIds = bookmarks.length > 0 ? listVisibleIds() : [];
    if (bookmarkIds.join() !== visibleIds.join()) {
      reportVisibleIds(bookmarkIds);
    }
  });

  return {
    setBookmarks(newBookmarks) {
      bookmarks = newBookmarks;
      reportVisibleIds(listVisibleIds());
    },
  };
}
