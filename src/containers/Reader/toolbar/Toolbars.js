import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ListenBar from '../listen/ListenBar';
import JumpBackButton from '../navigation/JumpBackButton';
import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';
import BottomBar from './BottomBar';
import ToolbarFrame from './ToolbarFrame';
import TopBar from './TopBar';

// With the page's own 24 pt margin, this keeps the first line below the top bar.
const PAGE_TOP_OFFSET = 24;

/**
 * Lays out the toolbars around `children`, the viewer. They overlay the page,
 * so that showing them causes no reflow. With a screen reader they stay
 * visible, and are docked so that they cover no text.
 */
function Toolbars({ onOpenSheet, children }) {
  const insets = useSafeAreaInsets();
  const {
    channel,
    publication,
    isScreenReaderEnabled,
    isListening,
    setIsListening,
    setIsTextView,
  } = useReader();
  const [isShown, setIsShown] = useState(true);
  const isPinnedRef = useRef(false);
  const isVisible = isShown || isScreenReaderEnabled;
  const isBottomDocked = isScreenReaderEnabled || isListening;

  useViewerEvent(channel, 'centerTapped', () => {
    isPinnedRef.current = false;
    setIsShown(!isShown);
  });
  useViewerEvent(channel, 'selectionChanged', ({ selection }) => {
    if (selection) {
      setIsShown(false);
    }
  });
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (reason === 'jump') {
      setIsShown(true);
    } else if (reason === 'turn' && isShown && !isPinnedRef.current) {
      setIsShown(false);
    }
  });

  function turnPage(direction) {
    // The page buttons must not hide their own toolbar.
    isPinnedRef.current = true;
    channel.sendCommand('turnPage', { direction });
  }

  function startListening() {
    setIsTextView(true);
    setIsListening(true);
  }

  function stopListening() {
    setIsListening(false);
    setIsShown(true);
  }

  return (
    <>
      <ToolbarFrame
        edge="top"
        isVisible={isVisible}
        isDocked={isScreenReaderEnabled}>
        <TopBar onOpenSheet={onOpenSheet} />
      </ToolbarFrame>
      <View
        style={[
          styles.viewer,
          { marginLeft: insets.left, marginRight: insets.right },
          !isScreenReaderEnabled && { marginTop: insets.top + PAGE_TOP_OFFSET },
          !isBottomDocked && { marginBottom: insets.bottom },
        ]}>
        {children}
      </View>
      {publication && (
        <ToolbarFrame
          edge="bottom"
          isVisible={isVisible || isListening}
          isDocked={isBottomDocked}>
          <JumpBackButton />
          {isListening ? (
            <ListenBar onClose={stopListening} />
          ) : (
            <BottomBar
              onOpenSheet={onOpenSheet}
              onTurnPage={turnPage}
              onListen={startListening}
            />
          )}
        </ToolbarFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});

export default Toolbars;
