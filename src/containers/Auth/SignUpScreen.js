import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EducationLevelField from '../../components/EducationLevelField';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useAuthActions } from '../../store/session';
import { getDisplayNameRules } from '../../utils/accountRules';
import { getNextFieldProps } from '../../utils/focusChain';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';

const DEFAULT_VALUES = {
  displayName: '',
  email: '',
  password: '',
  educationLevel: 'none',
};

function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { signUp } = useAuthActions();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    signUp,
  );
  useLeaveGuard(form.formState.isDirty);

  return (
    <FormScreen
      title={t('signUp.title')}
      footer={
        <Button
          label={t('signUp.submit')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Text color="onSurfaceVariant">{t('signUp.message')}</Text>
      {errorMessage && <Notice message={errorMessage} />}
      <TextField
        control={form.control}
        name="displayName"
        label={t('fields.name')}
        rules={getDisplayNameRules(t)}
        autoCapitalize="words"
        autoComplete="name"
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField control={form.control} />
      <EducationLevelField control={form.control} />
      <Notice
        tone="primary"
        icon="shield-lock-outline"
        message={t('signUp.privacy')}
      />
    </FormScreen>
  );
}

export default SignUpScreen;
