import { useTranslation } from 'react-i18next';

import FormScreen from '../../../components/FormScreen';
import Notice from '../../../components/Notice';
import { useIsOffline } from '../../../store/connection';
import { addValidation } from '../editor/addValidation';
import EditorFooter from '../editor/EditorFooter';
import { useEditorForm } from '../editor/useEditorForm';
import { useUpload } from '../editor/useUpload';
import BookFileField from './BookFileField';
import CatalogFields from './CatalogFields';
import CoverField from './CoverField';
import DetailFields from './DetailFields';
import LendingFields from './LendingFields';
import TitleRemoval from './TitleRemoval';
import {
  findPublishingErrors,
  getFormValues,
  getRequestFields,
} from './titleValues';

function TitleForm({ heading, editor }) {
  const { t } = useTranslation('admin');
  const title = editor.query.data;
  const bookUpload = useUpload('book', editor.uploadBook);
  const coverUpload = useUpload('image', editor.uploadCover);
  const isUploading = bookUpload.isUploading || coverUpload.isUploading;
  const isBlocked = useIsOffline() || isUploading;
  const { form, closeEditor } = useEditorForm(getFormValues(title), {
    isUploading,
  });

  async function saveTitle(values) {
    await editor.saveTitle(getRequestFields(values));
    closeEditor(title?.active ? t('editor.saved') : t('editor.draftSaved'));
  }

  async function publishTitle(values) {
    await editor.saveTitle(getRequestFields(values));
    await editor.publishTitle();
    closeEditor(t('title.published'));
  }

  function requireCompleteTitle(onValid) {
    return addValidation(
      form,
      values => findPublishingErrors(values, t),
      onValid,
    );
  }

  const submitHandlers = title?.active
    ? { onSave: requireCompleteTitle(saveTitle) }
    : { onSave: saveTitle, onPublish: requireCompleteTitle(publishTitle) };

  return (
    <FormScreen
      title={heading}
      footer={
        <EditorFooter
          form={form}
          isUploading={isUploading}
          {...submitHandlers}
        />
      }>
      {title?.publishedAt && !title.active && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={t('title.deactivated')}
        />
      )}
      <BookFileField
        form={form}
        title={title}
        upload={bookUpload}
        isDisabled={isBlocked}
      />
      <CatalogFields form={form} />
      <LendingFields form={form} />
      <DetailFields form={form} />
      <CoverField title={title} upload={coverUpload} isDisabled={isBlocked} />
      {title && (
        <TitleRemoval
          editor={editor}
          isDisabled={isUploading}
          onDeleted={() => closeEditor(t('title.delete.done'))}
        />
      )}
    </FormScreen>
  );
}

export default TitleForm;
