import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 180 };
const HIDDEN_OFFSETS = { top: -16, bottom: 16 };

/** Positions a toolbar at the top or bottom `edge`, and fades it in and out. */
function ToolbarFrame({ edge, isVisible, isDocked, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, TIMING),
    transform: [
      { translateY: withTiming(isVisible ? 0 : HIDDEN_OFFSETS[edge], TIMING) },
    ],
  }));

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        !isDocked && [styles.overlay, styles[edge]],
        !isVisible && styles.hidden,
      ]}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  top: { top: 0 },
  bottom: { bottom: 0 },
  hidden: { pointerEvents: 'none' },
});

export default ToolbarFrame;
