import { useTranslation } from 'react-i18next';

import TextField from '../../components/TextField';
import { getDisplayNameRules } from '../../utils/accountRules';

function NameField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      name="displayName"
      label={t('fields.name')}
      rules={getDisplayNameRules(t)}
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}

export default NameField;
