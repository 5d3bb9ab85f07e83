import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { useLargeText } from './useLargeText';

/**
 * Lays out `leading`, the children and `trailing` side by side, or stacks them
 * when the system text is large.
 */
function Row({ leading, trailing, align = 'center', style, children }) {
  const isLargeText = useLargeText();

  return (
    <View
      style={[
        styles.container,
        !isLargeText && [styles.row, { alignItems: align }],
        style,
      ]}>
      {leading}
      <View style={[styles.content, !isLargeText && styles.fill]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: 14 },
  content: { gap: 2 },
  fill: { flex: 1 },
});

export default Row;
