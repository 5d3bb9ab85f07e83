import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { RADIUS } from '../../../theme';

// The toolbar shares the screen with the page, so its text grows less.
export const MAX_TOOLBAR_FONT_SCALE = 1.5;

function ToolbarButton({ icon, label, onPress, style }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} />
      <Text
        variant="labelMedium"
        isCentered
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: '19%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
  },
});

export default ToolbarButton;
