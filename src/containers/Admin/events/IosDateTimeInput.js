import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Text from '../../../components/Text';
import { useServices } from '../../../ServicesContext';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme';

/** The compact pickers show the value and open their own popovers. */
function IosDateTimeInput({ labels, value, onChange }) {
  const { colors, dark } = useTheme();
  const { DateTimePicker } = useServices();

  return (
    <View style={styles.row}>
      <Text color="onSurfaceVariant">{labels.heading}</Text>
      <View style={styles.pickers}>
        {['date', 'time'].map(mode => (
          <DateTimePicker
            key={mode}
            mode={mode}
            display="compact"
            // The library passes props straight to its native view, which has no aria-label.
            accessibilityLabel={labels[mode]}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            value={value}
            onValueChange={(event, date) => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  pickers: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
});

export default IosDateTimeInput;
