import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ContentColumn from '../../../components/ContentColumn';
import { SPACING } from '../../../theme';

/** The background of a bar at the bottom of the page. */
function BarSurface({ style, children }) {
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: Math.max(insets.bottom, SPACING.sm),
        borderTopWidth: borderWidth,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.page,
      }}>
      <ContentColumn style={[styles.column, style]}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACING.xs },
});

export default BarSurface;
