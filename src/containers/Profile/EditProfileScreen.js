import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import OnlineButton from '../../components/OnlineButton';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useToast } from '../../components/useToast';
import { useAccountActions, useSession } from '../../store/session';
import EducationLevelField from '../Auth/EducationLevelField';
import NameField from '../Auth/NameField';

function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const { displayName, educationLevel } = useSession().user;
  const { updateAccount } = useAccountActions();
  const { showMessage } = useToast();
  const form = useForm({ defaultValues: { displayName, educationLevel } });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      await updateAccount(values);
      leaveScreen();
      showMessage(t('editSaved'));
    },
  );

  return (
    <FormScreen
      title={t('screens.EditProfile')}
      footer={
        <OnlineButton
          label={t('common:save')}
          offlineReason={t('editOffline')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      {errorMessage && <Notice message={errorMessage} />}
      <NameField control={form.control} helperText={t('nameHelp')} />
      <EducationLevelField control={form.control} />
    </FormScreen>
  );
}

export default EditProfileScreen;
