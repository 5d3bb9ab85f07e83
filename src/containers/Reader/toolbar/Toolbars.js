import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../theme';
import ListenBar from '../listen/ListenBar';
import JumpBackButton from '../navigation/JumpBackButton';
import { useJumpHistory } from '../navigation/useJumpHistory';
import { useReader } from '../ReaderContext';
import BottomBar from './BottomBar';
import ToolbarFrame from './ToolbarFrame';
import TopBar from './TopBar';
import { useToolbarState } from './useToolbarState';

// With the page's own 24 pt margin, this keeps the first line below the top bar.
const TOP_MARGIN = 28;

/**
 * Lays out the toolbars around `children`, the viewer. They overlay the page,
 * so that showing them causes no reflow. With a screen reader they stay
 * visible, and are docked so that they cover no text.
 */
function Toolbars({ onOpenSheet, children }) {
  const insets = useSafeAreaInsets();
  const reader = useReader();
  const { channel, publication, isScreenReaderEnabled, isListening } = reader;
  const { state, expandToolbars, pinToolbars } = useToolbarState();
  const { origin, goBack } = useJumpHistory();
  const showsOnlyBack = state === 'compact' && Boolean(origin);
  const isBottomDocked = isScreenReaderEnabled || isListening;

  function turnPage(direction) {
    pinToolbars();
    channel.sendCommand('turnPage', { direction });
  }

  function stopListening() {
    reader.stopListening();
    expandToolbars();
  }

  return (
    <>
      <ToolbarFrame
        edge="top"
        isVisible={state !== 'hidden' && !showsOnlyBack}
        isDocked={isScreenReaderEnabled}>
        <TopBar onOpenSheet={onOpenSheet} />
      </ToolbarFrame>
      {showsOnlyBack && (
        <JumpBackButton
          origin={origin}
          onPress={goBack}
          style={[styles.topBackButton, { top: insets.top }]}
        />
      )}
      {!isScreenReaderEnabled && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={expandToolbars}
          style={{ height: insets.top + TOP_MARGIN }}
        />
      )}
      <View
        style={[
          styles.viewer,
          { marginLeft: insets.left, marginRight: insets.right },
          !isBottomDocked && { marginBottom: insets.bottom },
        ]}>
        {children}
      </View>
      {isListening && <ListenBar onClose={stopListening} />}
      {publication && !isListening && (
        <ToolbarFrame
          edge="bottom"
          isVisible={state === 'expanded'}
          isDocked={isScreenReaderEnabled}>
          {origin && (
            <JumpBackButton
              origin={origin}
              onPress={goBack}
              style={styles.bottomBackButton}
            />
          )}
          <BottomBar onOpenSheet={onOpenSheet} onTurnPage={turnPage} />
        </ToolbarFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  topBackButton: { position: 'absolute', zIndex: 1 },
  bottomBackButton: { marginBottom: SPACING.sm },
});

export default Toolbars;
