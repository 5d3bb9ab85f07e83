import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme';

/** A horizontal row that scrolls through its parent's gutters. */
function Carousel({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});

export default Carousel;
