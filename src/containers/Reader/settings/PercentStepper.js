import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../ServicesContext';
import { RADIUS, SPACING } from '../../../theme';

function StepButton({ icon, label, isDisabled, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.secondaryContainer },
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={26} color="onSecondaryContainer" />
    </Touchable>
  );
}

/** `decrease` and `increase` are the `{icon, label}` of the two buttons. */
function PercentStepper({ value, range, decrease, increase, onChange }) {
  const { t } = useTranslation('reader');
  const { accessibility } = useServices();
  const { min, max, step } = range;

  function changeValue(percent) {
    onChange(percent);
    accessibility.announce(t('percent', { percent }));
  }

  return (
    <View style={styles.row}>
      <StepButton
        {...decrease}
        isDisabled={value <= min}
        onPress={() => changeValue(Math.max(value - step, min))}
      />
      <Text variant="heading" style={styles.value}>
        {t('percent', { percent: value })}
      </Text>
      <StepButton
        {...increase}
        isDisabled={value >= max}
        onPress={() => changeValue(Math.min(value + step, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  button: {
    flexBasis: 96,
    flexShrink: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  value: { flexShrink: 0 },
  disabled: { opacity: 0.45 },
});

export default PercentStepper;
