import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import OnlineButton from '../../components/OnlineButton';
import PasswordField from '../../components/PasswordField';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAccountActions } from '../../store/session';
import { getCurrentPasswordRules } from '../../utils/accountRules';

const CONSEQUENCE_ICONS = {
  lending: 'book-arrow-left-outline',
  reading: 'bookmark-remove-outline',
  points: 'star-off-outline',
};

function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { deleteAccount } = useAccountActions();
  const form = useForm({ defaultValues: { password: '' } });

  async function requestDeletion(values) {
    try {
      await deleteAccount(values);
    } catch (error) {
      if (error.code !== 'invalid_credentials') {
        throw error;
      }
      form.setError('password', { message: t('deletion.wrongPassword') });
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    requestDeletion,
  );

  return (
    <FormScreen
      title={t('deletion.title')}
      footer={
        <OnlineButton
          mode="danger"
          label={t('deletion.confirm')}
          offlineReason={t('deletion.offline')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Text>{t('deletion.message')}</Text>
      {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
        <Row key={name} leading={<IconTile icon={icon} tone="error" />}>
          <Text variant="bodySmall">{t(`deletion.consequences.${name}`)}</Text>
        </Row>
      ))}
      {errorMessage && <Notice message={errorMessage} />}
      <PasswordField
        control={form.control}
        rules={getCurrentPasswordRules(t)}
        helperText={t('deletion.passwordHelp')}
      />
    </FormScreen>
  );
}

export default DeleteAccountScreen;
