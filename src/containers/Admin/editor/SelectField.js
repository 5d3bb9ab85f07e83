import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useLargeText } from '../../../components/useLargeText';
import { RADIUS, SPACING } from '../../../theme';
import { joinLabel } from '../../../utils/format';
import FieldError from './FieldError';

const MAX_FONT_SCALE = 1.6;

/** Lies on the field's border, or above the field when text is large. */
function FieldLabel({ label, color }) {
  const { colors } = useTheme();
  const isFloating = !useLargeText();

  return (
    <View aria-hidden style={isFloating && styles.labelFrame}>
      <Text
        variant="caption"
        color={color}
        style={
          isFloating && [styles.label, { backgroundColor: colors.background }]
        }>
        {label}
      </Text>
    </View>
  );
}

/** Looks like a TextField, and opens a sheet or dialog that selects its value. */
function SelectField({
  label,
  valueLabel,
  icon = 'menu-down',
  error,
  onPress,
}) {
  const { colors } = useTheme();
  const labelColor = error ? 'error' : 'onSurfaceVariant';

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.container}>
      {valueLabel && <FieldLabel label={label} color={labelColor} />}
      <Touchable
        label={joinLabel([label, valueLabel])}
        accessibilityHint={error?.message}
        onPress={handlePress}
        style={[
          styles.field,
          { borderColor: error ? colors.error : colors.outline },
          error && styles.invalid,
        ]}>
        <Text
          color={valueLabel ? 'onSurface' : labelColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}>
          {valueLabel ?? label}
        </Text>
        <Icon name={icon} color="onSurfaceVariant" />
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 6 },
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: 15,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  invalid: { borderWidth: 2 },
  value: { flex: 1 },
  labelFrame: {
    position: 'absolute',
    zIndex: 1,
    top: -2,
    start: 10,
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: 6, fontSize: 12, lineHeight: 15 },
});

export default SelectField;
