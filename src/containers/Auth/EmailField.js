import { useTranslation } from 'react-i18next';

import TextField from '../../components/TextField';
import { getEmailRules } from '../../utils/accountRules';

function EmailField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      name="email"
      label={t('fields.email')}
      rules={getEmailRules(t)}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export default EmailField;
