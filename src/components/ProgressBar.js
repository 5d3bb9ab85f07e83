import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatPercent } from '../utils/format';

/** Without a `label` the bar is decorative: nearby text states its value. */
function ProgressBar({ value, label, isOnHero, style }) {
  const { colors } = useTheme();
  const percent = formatPercent(Math.min(value, 1));
  const trackColor = isOnHero ? colors.heroTrack : colors.surfaceVariant;
  const fillColor = isOnHero ? colors.accent : colors.primary;

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }, style]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: 3 },
});

export default ProgressBar;
