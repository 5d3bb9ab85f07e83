import { useTranslation } from 'react-i18next';

import PasswordField from '../../components/PasswordField';
import {
  getNewPasswordRules,
  MIN_PASSWORD_LENGTH,
} from '../../utils/accountRules';

function NewPasswordField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      isNew
      rules={getNewPasswordRules(t)}
      helperText={t('fields.passwordHelp', { count: MIN_PASSWORD_LENGTH })}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}

export default NewPasswordField;
