import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

function ScrollContent({ onRefresh, children, ...scrollViewProps }) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentPadding]}
      {...scrollViewProps}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});

export default ScrollContent;
