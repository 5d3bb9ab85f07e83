import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useToast } from '../../components/useToast';
import { useAuthActions } from '../../store/session';
import { getNextFieldProps } from '../../utils/focusChain';
import NewPasswordField from './NewPasswordField';

function ResetCodeForm({ email }) {
  const { t } = useTranslation('auth');
  const { showMessage } = useToast();
  const { confirmPasswordReset, requestPasswordReset, signIn } =
    useAuthActions();
  const form = useForm({ defaultValues: { code: '', password: '' } });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ code, password }) => {
      await confirmPasswordReset({ email, code, password });
      showMessage(t('reset.changed'));
      await signIn({ email, password });
    },
  );

  async function resendCode() {
    await requestPasswordReset({ email });
    showMessage(t('reset.resent'));
  }

  return (
    <FormScreen
      title={t('reset.title')}
      footer={
        <Button
          label={t('reset.submit')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Text color="onSurfaceVariant">{t('reset.codeMessage', { email })}</Text>
      {errorMessage && <Notice message={errorMessage} />}
      <TextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        rules={{ required: t('rules.codeRequired') }}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField
        control={form.control}
        label={t('fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      <Button mode="text" label={t('reset.resend')} onPress={resendCode} />
    </FormScreen>
  );
}

export default ResetCodeForm;
