import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useController } from 'react-hook-form';
import { TextInput, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

// Paper gives a one-line input a fixed height, which holds text up to this scale.
const MAX_FONT_SCALE = 1.6;

/** An outlined input bound to react-hook-form, with its error beneath it. */
function TextField({
  control,
  name,
  rules,
  label,
  helperText,
  isInSheet,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  const message = errorMessage ?? helperText;
  const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
  useAnnouncement(errorMessage);

  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        style={{
          backgroundColor: isInSheet ? colors.surface : colors.background,
        }}
        render={props => <Input {...props} />}
        {...inputProps}
      />
      {Boolean(message) && (
        <Text
          variant="caption"
          color={errorMessage ? 'error' : 'onSurfaceVariant'}
          style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.input },
  multiline: { minHeight: 96 },
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});

export default TextField;
