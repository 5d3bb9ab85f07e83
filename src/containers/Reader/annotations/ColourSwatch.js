import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { HIGHLIGHT_COLORS, MIN_TARGET_SIZE, RADIUS } from '../../../theme';

export const COLOURS = Object.keys(HIGHLIGHT_COLORS);

function ColourSwatch({ colour, icon, hasBorder, ...touchableProps }) {
  const { colors, isHighContrast } = useTheme();

  return (
    <Touchable
      style={[
        styles.swatch,
        {
          backgroundColor: HIGHLIGHT_COLORS[colour],
          borderColor: colors.primary,
        },
        (hasBorder || isHighContrast) && styles.outlined,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={22} color="onAccent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { borderWidth: 2 },
});

export default ColourSwatch;
