import { useTranslation } from 'react-i18next';

import { useEventEditor } from '../../../store/admin/events';
import EditorLoader from '../editor/EditorLoader';
import EventForm from './EventForm';

function EventEditorScreen({ route }) {
  const { t } = useTranslation('admin');
  const eventId = route.params?.eventId;
  const editor = useEventEditor(eventId);
  const heading = eventId ? t('event.edit') : t('event.new');

  if (eventId && !editor.query.data) {
    return <EditorLoader title={heading} query={editor.query} />;
  }
  return <EventForm heading={heading} editor={editor} />;
}

export default EventEditorScreen;
