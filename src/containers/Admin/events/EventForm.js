import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../../components/FormScreen';
import { useConfirm } from '../../../components/useConfirm';
import { useNow } from '../../../store/time';
import { addValidation } from '../editor/addValidation';
import DestructiveAction from '../editor/DestructiveAction';
import EditorFooter from '../editor/EditorFooter';
import { useEditorForm } from '../editor/useEditorForm';
import { useUpload } from '../editor/useUpload';
import EventFields from './EventFields';
import EventImageField from './EventImageField';
import {
  buildNewEvent,
  findPublishingErrors,
  findVenueErrors,
  getFormValues,
} from './eventValues';

function EventForm({ heading, editor }) {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const now = useNow();
  const [newEvent] = useState(() => buildNewEvent(now));
  const event = editor.query.data;
  const upload = useUpload('image', editor.uploadImage);
  const { isUploading } = upload;
  const { form, closeEditor } = useEditorForm(
    getFormValues(event ?? newEvent),
    { isUploading },
  );

  async function saveEvent(values) {
    const { publishedAt } = await editor.saveEvent(values);
    closeEditor(publishedAt ? t('editor.saved') : t('editor.draftSaved'));
  }

  async function publishEvent(values) {
    await editor.saveEvent(values);
    await editor.publishEvent();
    closeEditor(t('event.publish.done'));
  }

  function confirmPublishing(values) {
    confirm({
      title: t('event.publish.title'),
      message: t('event.publish.message'),
      confirmLabel: t('event.publish.confirm'),
      onConfirm: () => publishEvent(values),
    });
  }

  async function deleteEvent() {
    await editor.deleteEvent();
    closeEditor(t('event.delete.done'));
  }

  const submitHandlers = event?.publishedAt
    ? {
        onSave: addValidation(
          form,
          values => findVenueErrors(values, t),
          saveEvent,
        ),
      }
    : {
        onSave: saveEvent,
        onPublish: addValidation(
          form,
          values => findPublishingErrors(values, now, t),
          confirmPublishing,
        ),
      };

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
      <EventFields form={form} />
      <EventImageField form={form} editor={editor} upload={upload} />
      {event && (
        <DestructiveAction
          label={t('event.delete.label')}
          title={t('event.delete.title')}
          message={
            event.publishedAt
              ? t('event.delete.publishedMessage')
              : t('event.delete.draftMessage')
          }
          confirmLabel={t('editor.delete')}
          isDisabled={isUploading}
          onConfirm={deleteEvent}
        />
      )}
    </FormScreen>
  );
}

export default EventForm;
