import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '../../../theme';
import { formatPercent } from '../../../utils/format';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 5;
const ACTION_STEPS = { increment: 0.05, decrement: -0.05 };
const ACTIONS = Object.keys(ACTION_STEPS).map(name => ({ name }));

/**
 * `value` is a fraction. `onPreview` receives it during a drag and null after
 * it, and `onChange` receives it once, on release.
 */
function ProgressSlider({
  value,
  label,
  valueText,
  isRightToLeft,
  onPreview,
  onChange,
}) {
  const { colors } = useTheme();
  const trackWidth = useSharedValue(0);
  const fraction = useSharedValue(value);

  useEffect(() => {
    fraction.set(value);
  }, [fraction, value]);

  function moveThumb(x) {
    'worklet';
    const offset = clamp((x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1);
    fraction.set(isRightToLeft ? 1 - offset : offset);
  }

  const drag = Gesture.Pan()
    .withTestId('progress-drag')
    .onUpdate(({ x }) => {
      moveThumb(x);
      scheduleOnRN(onPreview, fraction.get());
    })
    .onEnd((event, isCompleted) => {
      scheduleOnRN(onPreview, null);
      if (isCompleted) {
        scheduleOnRN(onChange, fraction.get());
      } else {
        fraction.set(value);
      }
    });

  const tap = Gesture.Tap().onStart(({ x }) => {
    moveThumb(x);
    scheduleOnRN(onChange, fraction.get());
  });

  const fillStyle = useAnimatedStyle(() => ({
    width: fraction.get() * trackWidth.get(),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackWidth.get() }],
  }));
  const primaryFill = { backgroundColor: colors.primary };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // role="slider" does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={formatPercent(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(clamp(value + ACTION_STEPS[nativeEvent.actionName], 0, 1))
        }
        onLayout={({ nativeEvent }) =>
          trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.slider}>
        <View style={[styles.parts, isRightToLeft && styles.mirrored]}>
          <View style={[styles.track, { backgroundColor: colors.pageTrack }]}>
            <Animated.View style={[styles.fill, primaryFill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, primaryFill, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  parts: { height: THUMB_SIZE, justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  track: { marginHorizontal: THUMB_SIZE / 2, borderRadius: TRACK_HEIGHT },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});

export default ProgressSlider;
