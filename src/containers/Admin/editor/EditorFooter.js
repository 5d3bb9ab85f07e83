import { useTranslation } from 'react-i18next';

import ActionHint from '../../../components/ActionHint';
import Button from '../../../components/Button';
import EqualWidthRow from '../../../components/EqualWidthRow';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { useFormSubmit } from '../../../components/useFormSubmit';
import { useIsOffline } from '../../../store/connection';

function FooterMessage({ errors, isOffline, isUploading }) {
  const { t } = useTranslation('admin');

  if (errors.root) {
    return <Notice message={errors.root.message} />;
  }
  if (isOffline || isUploading) {
    return (
      <ActionHint>
        {isOffline ? t('offline') : t('editor.waitForUpload')}
      </ActionHint>
    );
  }
  if (Object.keys(errors).length > 0) {
    return (
      <Text variant="caption" color="error" isCentered>
        {t('editor.checkFields')}
      </Text>
    );
  }
  return null;
}

/** Offers Save, or Save draft and Publish when there is an `onPublish`. */
function EditorFooter({ form, isUploading = false, onSave, onPublish }) {
  const { t } = useTranslation('admin');
  const isOffline = useIsOffline();
  const saving = useFormSubmit(form, onSave);
  const publishing = useFormSubmit(form, onPublish);
  const isBlocked = isOffline || isUploading;

  return (
    <>
      <FooterMessage
        errors={form.formState.errors}
        isOffline={isOffline}
        isUploading={isUploading}
      />
      <EqualWidthRow>
        <Button
          mode={onPublish ? 'outlined' : 'filled'}
          label={onPublish ? t('editor.saveDraft') : t('common:save')}
          isBusy={saving.isSubmitting}
          isDisabled={isBlocked || publishing.isSubmitting}
          onPress={saving.submitForm}
        />
        {onPublish && (
          <Button
            label={t('editor.publish')}
            isBusy={publishing.isSubmitting}
            isDisabled={isBlocked || saving.isSubmitting}
            onPress={publishing.submitForm}
          />
        )}
      </EqualWidthRow>
    </>
  );
}

export default EditorFooter;
