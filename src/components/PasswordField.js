import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextField from './TextField';

function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      name="password"
      label={t('password.label')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={isVisible ? t('password.hide') : t('password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

export default PasswordField;
