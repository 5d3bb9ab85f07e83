import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, SPACING } from '../theme';
import Icon from './Icon';
import TabList from './TabList';
import Text from './Text';
import Touchable from './Touchable';
import { useLargeText } from './useLargeText';

function RadioGroup(viewProps) {
  return <View role="radiogroup" {...viewProps} />;
}

const ROLES = {
  tab: { Group: TabList, stateProp: 'aria-selected' },
  radio: { Group: RadioGroup, stateProp: 'aria-checked' },
};

function Segment({ option, role, isSelected, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const foreground = isSelected ? 'onSecondaryContainer' : 'onSurface';
  const background = isSelected ? 'secondaryContainer' : 'surface';
  const icon = isSelected ? 'check' : option.icon;

  return (
    <Touchable
      role={role}
      label={option.label}
      {...{ [ROLES[role].stateProp]: isSelected }}
      onPress={onPress}
      style={[
        styles.segment,
        !isLargeText && styles.equalWidth,
        { backgroundColor: colors[background] },
      ]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground} isCentered>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** With large text the segments wrap, and the gaps remain as their dividers. */
function Segments({ label, options, value, onChange, role = 'tab' }) {
  const { colors, borderWidth } = useTheme();
  const { Group } = ROLES[role];

  return (
    <Group
      aria-label={label}
      style={[
        styles.group,
        {
          borderWidth,
          gap: borderWidth,
          borderColor: colors.outline,
          backgroundColor: colors.outline,
        },
      ]}>
      {options.map(option => (
        <Segment
          key={option.value}
          option={option}
          role={role}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: 24,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  equalWidth: { flexBasis: 0 },
});

export default Segments;
