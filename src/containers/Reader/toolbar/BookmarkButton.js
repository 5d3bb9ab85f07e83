import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useServices } from '../../../ServicesContext';
import { useBookmarkActions, useBookmarks } from '../../../store/bookmarks';
import { formatBookmarkLabel } from '../positionLabels';
import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

function BookmarkButton() {
  const { t } = useTranslation('reader');
  const { accessibility } = useServices();
  const { title, channel, publication } = useReader();
  const { items: bookmarks } = useBookmarks(title.id);
  const { addBookmark, removeBookmark } = useBookmarkActions(title.id);
  const [visibleIds, setVisibleIds] = useState([]);
  const isBookmarked = visibleIds.length > 0;

  useViewerEvent(channel, 'visibleBookmarksChanged', ({ bookmarkIds }) =>
    setVisibleIds(bookmarkIds),
  );

  useEffect(() => {
    channel.sendCommand('setBookmarks', {
      bookmarks: bookmarks.map(({ id, locator }) => ({ id, locator })),
    });
  }, [channel, publication, bookmarks]);

  async function bookmarkPage() {
    const position = channel.getPosition();
    await addBookmark({
      locator: position.locator,
      progress: position.progress,
      label: formatBookmarkLabel(t, position),
    });
    accessibility.announce(t('bookmarks.added'));
  }

  async function removeVisibleBookmarks() {
    await Promise.all(visibleIds.map(id => removeBookmark(id)));
    accessibility.announce(t('bookmarks.removed'));
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'onSurface'}
      label={t(isBookmarked ? 'toolbar.removeBookmark' : 'toolbar.addBookmark')}
      onPress={isBookmarked ? removeVisibleBookmarks : bookmarkPage}
    />
  );
}

export default BookmarkButton;
