import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';
import ContentColumn from './ContentColumn';

/** Holds a screen's main action at the bottom, within thumb reach. */
function ActionBar({ onLayout, children }) {
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      onLayout={onLayout}
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: Math.max(insets.bottom, SPACING.md),
        borderTopWidth: borderWidth,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
  },
});

export default ActionBar;
