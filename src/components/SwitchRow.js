import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import { joinLabel } from '../utils/format';
import Caption from './Caption';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useAsyncAction } from './useAsyncAction';

// A native Switch would be a second focus stop inside the row.
function SwitchIndicator({ isOn, isDimmed }) {
  const { colors } = useTheme();
  const trackStyle = isOn
    ? {
        alignItems: 'flex-end',
        borderColor: colors.primary,
        backgroundColor: colors.primary,
      }
    : { borderColor: colors.outline, backgroundColor: colors.surfaceVariant };

  return (
    <View style={[styles.track, trackStyle, isDimmed && styles.dimmed]}>
      <View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.outline },
        ]}>
        {isOn && <Icon name="check" size={16} color="primary" />}
      </View>
    </View>
  );
}

function SwitchRow({ label, description, value, isDisabled, onChange }) {
  const { run, isBusy } = useAsyncAction(() => onChange(!value));

  return (
    <Touchable
      role="switch"
      label={joinLabel([label, description])}
      aria-checked={value}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={run}
      style={styles.row}>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {Boolean(description) && <Caption>{description}</Caption>}
      </View>
      <SwitchIndicator isOn={value} isDimmed={isDisabled || isBusy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dimmed: { opacity: 0.45 },
});

export default SwitchRow;
