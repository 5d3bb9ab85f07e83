import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import Text from '../../components/Text';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions, useSession } from '../../store/session';
import { getCurrentPasswordRules } from '../../utils/accountRules';
import { getNextFieldProps } from '../../utils/focusChain';
import EmailField from './EmailField';

function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { user: expiredUser } = useSession();
  const { signIn } = useAuthActions();
  const form = useForm({
    defaultValues: {
      email: expiredUser?.email ?? route.params?.email ?? '',
      password: '',
    },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    signIn,
  );

  function openPasswordReset() {
    navigation.navigate('ResetPassword', { email: form.getValues('email') });
  }

  return (
    <FormScreen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.title')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Text color="onSurfaceVariant">
        {expiredUser ? t('signIn.expiredMessage') : t('signIn.message')}
      </Text>
      {errorMessage && <Notice message={errorMessage} />}
      <EmailField
        control={form.control}
        editable={!expiredUser}
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        control={form.control}
        rules={getCurrentPasswordRules(t)}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        mode="text"
        label={t('signIn.forgotPassword')}
        onPress={openPasswordReset}
      />
    </FormScreen>
  );
}

export default SignInScreen;
