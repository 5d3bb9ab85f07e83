import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useAuthActions } from '../../store/session';
import { getNextFieldProps } from '../../utils/focusChain';
import EducationLevelField from './EducationLevelField';
import EmailField from './EmailField';
import NameField from './NameField';
import NewPasswordField from './NewPasswordField';

const DEFAULT_VALUES = {
  displayName: '',
  email: '',
  password: '',
  educationLevel: 'none',
};

function SignUpScreen({ navigation }) {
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
      <NameField control={form.control} {...getNextFieldProps(form, 'email')} />
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField control={form.control} />
      <EducationLevelField control={form.control} />
      <Notice
        tone="neutral"
        icon="shield-lock-outline"
        message={t('signUp.privacy')}
      />
      <Button
        mode="text"
        label={t('signUp.haveAccount')}
        onPress={() =>
          navigation.navigate('SignIn', { email: form.getValues('email') })
        }
      />
    </FormScreen>
  );
}

export default SignUpScreen;
