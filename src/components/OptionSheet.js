import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

function OptionRow({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onSecondaryContainer' : 'onSurface';

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.secondaryContainer },
      ]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={foreground}
      />
      <Text color={foreground}>{label}</Text>
    </Touchable>
  );
}

/** Offers `options` (`{ value, label }`) and closes when one is chosen. */
function OptionSheet({ title, options, value, onChange, onClose, children }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
});

export default OptionSheet;
