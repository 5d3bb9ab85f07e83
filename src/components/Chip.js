import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is 'radio', 'checkbox', or 'button' for a chip that opens a sheet. */
function Chip({
  label,
  role = 'radio',
  isSelected = false,
  ...touchableProps
}) {
  const { colors, borderWidth } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  const opensSheet = role === 'button';

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={opensSheet ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}>
      <View
        style={[
          styles.chip,
          { borderWidth, borderColor: colors.outline },
          isSelected && {
            backgroundColor: colors.primary,
            borderColor: colors.primary,
          },
        ]}>
        {isSelected && <Icon name="check" size={16} color={foreground} />}
        <Text variant="labelSmall" color={foreground}>
          {label}
        </Text>
        {opensSheet && <Icon name="menu-down" size={18} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

export default Chip;
