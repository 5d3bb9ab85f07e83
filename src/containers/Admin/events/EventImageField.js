import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Caption from '../../../components/Caption';
import EqualWidthRow from '../../../components/EqualWidthRow';
import EventImage from '../../../components/EventImage';
import SectionHeader from '../../../components/SectionHeader';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormSubmit } from '../../../components/useFormSubmit';
import { useIsOffline } from '../../../store/connection';
import { RADIUS } from '../../../theme';
import DestructiveAction from '../editor/DestructiveAction';
import UploadStatus from '../editor/UploadStatus';
import { getFormValues } from './eventValues';

function EventImageField({ form, editor, upload }) {
  const { t } = useTranslation('admin');
  const isOffline = useIsOffline();
  const event = editor.query.data;
  const hasImage = Boolean(event?.imageKey);
  useAnnouncement(upload.status === 'complete' ? t('upload.imageSaved') : null);

  // The server accepts an image only for an event that exists.
  const { submitForm: saveDraftAndPickFile } = useFormSubmit(
    form,
    async values => {
      const draft = await editor.saveEvent(values);
      form.reset(getFormValues(draft), { keepDirtyValues: false });
      await upload.pickFile();
    },
  );

  return (
    <>
      <SectionHeader title={t('event.image.heading')} />
      {event && <EventImage event={event} style={styles.image} />}
      <Caption>
        {event ? t('upload.imageHint') : t('event.image.newEventHint')}
      </Caption>
      <UploadStatus upload={upload} isDisabled={isOffline} />
      {!upload.isUploading && (
        <EqualWidthRow>
          <Button
            isCompact
            mode="tonal"
            label={hasImage ? t('event.image.replace') : t('event.image.add')}
            isDisabled={isOffline}
            onPress={event ? upload.pickFile : saveDraftAndPickFile}
          />
          {hasImage && (
            <DestructiveAction
              icon="image-off-outline"
              label={t('event.removeImage.label')}
              title={t('event.removeImage.title')}
              message={t('event.removeImage.message')}
              confirmLabel={t('event.removeImage.confirm')}
              onConfirm={editor.removeImage}
            />
          )}
        </EqualWidthRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADIUS.card },
});

export default EventImageField;
