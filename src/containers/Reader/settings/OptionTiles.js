import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Touchable from '../../../components/Touchable';
import { useLargeText } from '../../../components/useLargeText';
import { RADIUS, SPACING } from '../../../theme';

/** A radio group of tiles. An option is `{value, label, background, content}`. */
function OptionTiles({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.tile,
            isLargeText && styles.wideTile,
            { backgroundColor: option.background },
            option.value === value
              ? [styles.selected, { borderColor: colors.primary }]
              : { borderColor: colors.outlineVariant },
          ]}>
          {option.content}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  wideTile: { flexBasis: '40%' },
  selected: { borderWidth: 2, paddingHorizontal: 1, paddingVertical: 7 },
});

export default OptionTiles;
