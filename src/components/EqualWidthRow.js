import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { useLargeText } from './useLargeText';

/** Gives its children equal widths, or stacks them when text is large. */
function EqualWidthRow({ children }) {
  const isLargeText = useLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isLargeText && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});

export default EqualWidthRow;
