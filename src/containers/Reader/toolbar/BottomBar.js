import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../../components/useLargeText';
import { useReader } from '../ReaderContext';
import { MODE_ICONS } from '../settings/ModeSegments';
import BarSurface from './BarSurface';
import ChapterButtons from './ChapterButtons';
import ProgressDisplay from './ProgressDisplay';
import ToolbarButton from './ToolbarButton';

function BottomBar({ onOpenSheet, onTurnPage }) {
  const { t } = useTranslation('reader');
  const isLargeText = useLargeText();
  const reader = useReader();
  const { publication, settings, updateSettings, isPdfPageView } = reader;
  const otherMode = settings.mode === 'paged' ? 'scroll' : 'paged';
  const buttonStyle = isLargeText && styles.wrappedButton;

  return (
    <BarSurface>
      {reader.isScreenReaderEnabled && <ChapterButtons />}
      <ProgressDisplay onTurnPage={onTurnPage} />
      <View style={styles.buttons}>
        <ToolbarButton
          icon="format-list-bulleted"
          label={t('toolbar.contents')}
          onPress={() => onOpenSheet({ name: 'contents', segment: 'contents' })}
          style={buttonStyle}
        />
        <ToolbarButton
          icon="bookmark-multiple-outline"
          label={t('toolbar.bookmarks')}
          onPress={() =>
            onOpenSheet({ name: 'contents', segment: 'bookmarks' })
          }
          style={buttonStyle}
        />
        <ToolbarButton
          icon={isPdfPageView ? 'magnify-plus-outline' : 'format-size'}
          label={t(isPdfPageView ? 'toolbar.zoom' : 'toolbar.text')}
          onPress={() => onOpenSheet({ name: 'settings' })}
          style={buttonStyle}
        />
        {!publication.isFixedLayout && (
          <ToolbarButton
            icon={MODE_ICONS[otherMode]}
            label={t(`toolbar.${otherMode}`)}
            onPress={() => updateSettings({ mode: otherMode })}
            style={buttonStyle}
          />
        )}
        {reader.title.hasText && (
          <ToolbarButton
            icon="headphones"
            label={t('toolbar.listen')}
            onPress={reader.startListening}
            style={buttonStyle}
          />
        )}
      </View>
    </BarSurface>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  wrappedButton: { flexBasis: '33%' },
});

export default BottomBar;
