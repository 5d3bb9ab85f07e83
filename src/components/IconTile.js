import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A decorative square that shows `icon`, or a short `text` such as a number. */
function IconTile({ icon, text, tone = 'primary', size = 44, isRound }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
      ) : (
        <Text variant="heading" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  round: { borderRadius: RADIUS.pill },
});

export default IconTile;
