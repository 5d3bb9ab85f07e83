import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/useToast';
import DestructiveAction from '../editor/DestructiveAction';

/** A draft can be deleted. Loans refer to a published title, so it is only deactivated. */
function TitleRemoval({ editor, isDisabled, onDeleted }) {
  const { t } = useTranslation('admin');
  const { showMessage } = useToast();
  const title = editor.query.data;

  async function deactivateTitle() {
    await editor.deactivateTitle();
    showMessage(t('title.deactivate.done'));
  }

  async function deleteDraft() {
    await editor.deleteDraft();
    onDeleted();
  }

  if (title.active) {
    return (
      <DestructiveAction
        icon="eye-off-outline"
        label={t('title.deactivate.label')}
        title={t('title.deactivate.title')}
        message={t('title.deactivate.message', {
          title: title.title,
          count: title.queueLength,
        })}
        confirmLabel={t('title.deactivate.confirm')}
        isDisabled={isDisabled}
        onConfirm={deactivateTitle}
      />
    );
  }
  if (title.publishedAt) {
    return null;
  }
  return (
    <DestructiveAction
      label={t('title.delete.label')}
      title={t('title.delete.title')}
      message={t('title.delete.message')}
      confirmLabel={t('editor.delete')}
      isDisabled={isDisabled}
      onConfirm={deleteDraft}
    />
  );
}

export default TitleRemoval;
