import { Pressable, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { BottomNavigation, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './Icon';

// Paper's bar has this much padding of its own below the labels.
const BAR_BOTTOM_PADDING = 16;
const MAX_LABEL_SCALE = 1.15;

// Paper draws each label twice for a cross-fade, so a tab needs its own label.
function renderTab({
  key,
  route,
  accessibilityState,
  onPress,
  style,
  children,
}) {
  return (
    <Pressable
      key={key}
      role="tab"
      aria-label={route.title}
      aria-selected={accessibilityState.selected}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

function renderIcon({ route, focused }) {
  return focused ? (
    <Icon name={route.icon} color="onSecondaryContainer" />
  ) : (
    <Icon name={`${route.icon}-outline`} color="onSurfaceVariant" />
  );
}

function TabBar({ state, navigation, icons }) {
  const { t } = useTranslation();
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const routes = state.routes.map(route => ({
    ...route,
    title: t(`tabs.${route.name}`),
    icon: icons[route.name],
  }));

  function selectTab({ route }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented && route.key !== routes[state.index].key) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      safeAreaInsets={{
        bottom: Math.max(insets.bottom - BAR_BOTTOM_PADDING, 0),
      }}
      labelMaxFontSizeMultiplier={MAX_LABEL_SCALE}
      renderIcon={renderIcon}
      renderTouchable={renderTab}
      onTabPress={selectTab}
      style={{
        borderTopWidth: borderWidth,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default TabBar;
