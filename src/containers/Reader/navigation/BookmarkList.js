import { useTranslation } from 'react-i18next';

import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useBookmarkActions, useBookmarks } from '../../../store/bookmarks';
import ExcerptRow from '../ExcerptRow';
import SheetList from '../SheetList';

function BookmarkRow({ bookmark, onJump }) {
  const { t } = useTranslation('reader');
  const { id, titleId, locator, label, progress } = bookmark;
  const { removeBookmark } = useBookmarkActions(titleId);
  const [location, excerpt] = (label || t('bookmarks.untitled')).split('\n');

  return (
    <ExcerptRow
      location={location}
      progress={progress}
      spokenText={excerpt}
      onPress={() => onJump({ locator, progress })}
      action={
        <IconButton
          icon="bookmark-remove-outline"
          color="onSurfaceVariant"
          label={t('bookmarks.remove', { label: location })}
          onPress={() => removeBookmark(id)}
        />
      }>
      {Boolean(excerpt) && (
        <Text variant="quote" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </ExcerptRow>
  );
}

function BookmarkList({ titleId, onJump }) {
  const { t } = useTranslation('reader');
  const { items, error, refetch } = useBookmarks(titleId);

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <SheetList
      data={items}
      renderItem={({ item }) => <BookmarkRow bookmark={item} onJump={onJump} />}
      empty={{
        icon: 'bookmark-outline',
        title: t('bookmarks.emptyTitle'),
        message: t('bookmarks.emptyMessage'),
      }}
    />
  );
}

export default BookmarkList;
