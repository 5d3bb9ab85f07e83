import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';

// Five labels must fit 320 pt. iOS enlarges a tab while it is held instead.
const MAX_LABEL_SCALE = 1.15;

function TabBarItem({ label, icon, isSelected, onPress }) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}>
      <View
        style={[
          styles.indicator,
          {
            backgroundColor: isSelected
              ? colors.secondaryContainer
              : colors.surface,
          },
        ]}>
        {isSelected ? (
          <Icon name={icon} color="onSecondaryContainer" />
        ) : (
          <Icon name={`${icon}-outline`} color="onSurfaceVariant" />
        )}
      </View>
      <Text
        variant="labelMedium"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.6 },
});

export default TabBarItem;
