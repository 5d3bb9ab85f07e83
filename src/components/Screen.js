import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionBar from './ActionBar';
import ContentColumn from './ContentColumn';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

function Screen({
  headerColor = 'background',
  offlineMessage,
  footer,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View
        style={{
          ...sidePadding,
          paddingTop: insets.top,
          backgroundColor: colors[headerColor],
        }}>
        <ContentColumn>
          <ScreenHeader {...headerProps} />
          <OfflineBanner message={offlineMessage} />
        </ContentColumn>
      </View>
      <View style={[styles.fill, sidePadding]}>{children}</View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Screen;
