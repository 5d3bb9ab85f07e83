import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions, useSession } from '../../store/session';
import EmailField from './EmailField';

function ResetRequestForm({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const { user: expiredUser } = useSession();
  const { requestPasswordReset } = useAuthActions();
  const form = useForm({ defaultValues: { email: defaultEmail } });

  function openCodeForm({ email }) {
    onCodeSent(email.trim());
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      await requestPasswordReset(values);
      openCodeForm(values);
    },
  );

  return (
    <FormScreen
      title={t('reset.title')}
      footer={
        <Button
          label={t('reset.sendCode')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Text color="onSurfaceVariant">{t('reset.requestMessage')}</Text>
      {errorMessage && <Notice message={errorMessage} />}
      <EmailField
        control={form.control}
        editable={!expiredUser}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        mode="text"
        label={t('reset.haveCode')}
        onPress={form.handleSubmit(openCodeForm)}
      />
    </FormScreen>
  );
}

export default ResetRequestForm;
