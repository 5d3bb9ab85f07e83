import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';

function Badge({ label, icon, tone = 'neutral' }) {
  const { colors, isHighContrast } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
        isHighContrast && styles.outlined,
      ]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="labelSmall" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  outlined: { borderWidth: 1 },
});

export default Badge;
