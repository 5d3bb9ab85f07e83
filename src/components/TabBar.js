import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme';
import TabBarItem from './TabBarItem';
import TabList from './TabList';

/** Material's navigation bar, or with `isRail` its rail, which Paper lacks. */
function TabBar({ state, navigation, icons, isRail }) {
  const { t } = useTranslation();
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const selectedRoute = state.routes[state.index];
  const edgeStyle = isRail
    ? {
        borderRightWidth: borderWidth,
        paddingLeft: insets.left,
        paddingTop: insets.top,
      }
    : { borderTopWidth: borderWidth };

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented && route !== selectedRoute) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      style={{
        ...edgeStyle,
        paddingBottom: Math.max(insets.bottom, SPACING.md),
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}>
      <TabList style={isRail ? styles.rail : styles.bar}>
        {state.routes.map(route => (
          <TabBarItem
            key={route.key}
            label={t(`tabs.${route.name}`)}
            icon={icons[route.name]}
            isSelected={route === selectedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </TabList>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    paddingTop: SPACING.sm,
  },
  rail: { flex: 1, width: 76, paddingTop: SPACING.sm },
});

export default TabBar;
