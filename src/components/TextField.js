import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useController } from 'react-hook-form';
import { TextInput, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useLargeText } from './useLargeText';

// Paper gives a one-line input a fixed height, which holds text up to this scale.
const MAX_FONT_SCALE = 1.6;
const INPUT_HEIGHT = 56;

/**
 * An outlined input bound to react-hook-form, with its error beneath it. Paper
 * clips its floating label when text is large, so the label then goes above.
 */
function TextField({
  control,
  name,
  rules,
  label,
  helperText,
  isInSheet,
  trailing,
  contentStyle,
  style,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  const message = errorMessage ?? helperText;
  const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
  const isLargeText = useLargeText();
  const messageColor = errorMessage ? 'error' : 'onSurfaceVariant';
  const adornment =
    trailing ??
    (fieldState.invalid && <Icon name="alert-circle" color="error" />);
  useAnnouncement(errorMessage);

  return (
    <View style={style}>
      {isLargeText && (
        <Text aria-hidden variant="caption" color={messageColor}>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          keyboardAppearance={dark ? 'dark' : 'light'}
          label={isLargeText ? undefined : label}
          aria-label={label}
          accessibilityHint={message}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          outlineStyle={styles.outline}
          contentStyle={[
            inputProps.multiline && styles.multiline,
            adornment && styles.adorned,
            contentStyle,
          ]}
          style={{
            backgroundColor: isInSheet ? colors.surface : colors.background,
          }}
          render={props => <Input {...props} />}
          {...inputProps}
        />
        {adornment && <View style={styles.adornment}>{adornment}</View>}
      </View>
      {Boolean(message) && (
        <Text
          variant="caption"
          color={messageColor}
          style={[styles.message, !isLargeText && styles.indented]}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.input },
  multiline: { minHeight: 96 },
  adorned: { paddingRight: MIN_TARGET_SIZE + SPACING.xs },
  adornment: {
    position: 'absolute',
    bottom: 0,
    end: SPACING.xs,
    width: MIN_TARGET_SIZE,
    height: INPUT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  message: { paddingTop: SPACING.xs },
  indented: { paddingHorizontal: SPACING.lg },
});

export default TextField;
