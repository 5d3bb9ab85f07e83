import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, SPACING } from '../theme';
import IconButton from './IconButton';
import TextField from './TextField';

function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <View>
      <TextField
        name="password"
        label={t('password.label')}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        contentStyle={styles.input}
        {...fieldProps}
      />
      <IconButton
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        color="onSurfaceVariant"
        label={isVisible ? t('password.hide') : t('password.show')}
        onPress={() => setIsVisible(!isVisible)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { marginEnd: MIN_TARGET_SIZE - SPACING.sm },
  toggle: { position: 'absolute', top: 9, end: SPACING.xs },
});

export default PasswordField;
