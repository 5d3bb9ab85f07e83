import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReader } from '../ReaderContext';
import { usePosition, useViewerEvent } from './viewerHooks';

const ACTIVATION_OFFSETS = [-20, 20];
const MIN_SWIPE_DISTANCE = 50;
const DRAG_RATIO = 0.3;

/** Turns pages on horizontal swipes in the layouts where the engine does not. */
function SwipeArea({ children }) {
  const { channel } = useReader();
  const needsSwipeGesture = usePosition(channel, position =>
    Boolean(position?.needsSwipeGesture),
  );
  const [hasSelection, setHasSelection] = useState(false);
  const translateX = useSharedValue(0);

  useViewerEvent(channel, 'selectionChanged', ({ selection }) =>
    setHasSelection(selection !== null),
  );

  function turnPage(direction) {
    channel.sendCommand('turnPage', { direction });
  }

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(needsSwipeGesture && !hasSelection)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_OFFSETS)
    .failOffsetY(ACTIVATION_OFFSETS)
    .onUpdate(({ translationX }) => {
      translateX.set(translationX * DRAG_RATIO);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(turnPage, translationX < 0 ? 'right' : 'left');
      }
      translateX.set(withTiming(0));
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default SwipeArea;
