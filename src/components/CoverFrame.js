import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../theme';

const HEIGHT_RATIO = 3 / 2;

function CoverFrame({ width, style, children }) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width,
          height: width * HEIGHT_RATIO,
          boxShadow: `0 3px 8px ${colors.softShadow}`,
        },
        style,
      ]}>
      <View style={styles.clip}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.cover },
  clip: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.cover },
});

export default CoverFrame;
