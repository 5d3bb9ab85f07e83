import { StyleSheet, TextInput, View } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { useLargeText } from './useLargeText';

const MAX_QUERY_LENGTH = 200;

function SearchField({ label, value, onChange, isInSheet, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, dark, fonts, borderWidth, isHighContrast } = useTheme();
  const isLargeText = useLargeText();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surfaceVariant },
        isHighContrast && { borderWidth, borderColor: colors.outline },
      ]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('search') : label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          styles.input,
          { color: colors.onSurface, fontFamily: fonts.body.fontFamily },
        ]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    fontSize: 16,
  },
});

export default SearchField;
