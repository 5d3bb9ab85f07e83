import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An inline message. One with the error tone is also announced. */
function Notice({
  message,
  tone = 'error',
  icon = 'alert-circle-outline',
  style,
}) {
  const { colors, isHighContrast } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View
      style={[
        styles.notice,
        {
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
        isHighContrast && styles.outlined,
        style,
      ]}>
      <Icon name={icon} size={22} color={foreground} />
      <Text variant="bodySmall" color={foreground}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  outlined: { borderWidth: 1 },
});

export default Notice;
