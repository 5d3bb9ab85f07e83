import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Segments from '../../../components/Segments';
import Sheet from '../../../components/Sheet';
import { SPACING } from '../../../theme';
import NoteList from '../annotations/NoteList';
import { useReader } from '../ReaderContext';
import { usePosition, useViewerEvent } from '../viewer/viewerHooks';
import BookmarkList from './BookmarkList';
import ContentsList from './ContentsList';

function ContentsSheet({ initialSegment, onOpenSheet, onJump, onClose }) {
  const { t } = useTranslation('reader');
  const { title, channel, publication, isAnnotationEnabled } = useReader();
  const chapterId = usePosition(channel, position => position.chapterId);
  const [segment, setSegment] = useState(initialSegment);
  const [contents, setContents] = useState(publication.contents);
  const [isOpen, setIsOpen] = useState(false);
  const segments = isAnnotationEnabled
    ? ['contents', 'bookmarks', 'notes']
    : ['contents', 'bookmarks'];

  useViewerEvent(channel, 'contentsMeasured', event =>
    setContents(event.contents),
  );
  useEffect(() => channel.sendCommand('measureContents'), [channel]);

  return (
    <Sheet
      title={t('contents.title')}
      isTall
      onOpen={() => setIsOpen(true)}
      onClose={onClose}>
      <View style={styles.segments}>
        <Segments
          label={t('contents.title')}
          options={segments.map(value => ({
            value,
            label: t(`contents.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'contents' && (
        <ContentsList
          contents={contents}
          chapterId={chapterId}
          isSheetOpen={isOpen}
          onJump={onJump}
        />
      )}
      {segment === 'bookmarks' && (
        <BookmarkList titleId={title.id} onJump={onJump} />
      )}
      {segment === 'notes' && (
        <NoteList
          titleId={title.id}
          onJump={onJump}
          onEdit={annotation => onOpenSheet({ name: 'note', annotation })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});

export default ContentsSheet;
