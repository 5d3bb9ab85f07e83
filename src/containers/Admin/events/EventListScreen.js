import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import { useAdminEvents } from '../../../store/admin/events';
import ListScreen from '../ListScreen';
import EventRow from './EventRow';

function EventListScreen() {
  const { t } = useTranslation('admin');
  const events = useAdminEvents();

  return (
    <ListScreen
      title={t('events.heading')}
      addLabel={t('events.add')}
      editorRoute="AdminEvent"
      query={events}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('events.empty.title')}
          message={t('events.empty.message')}
        />
      }
      renderItem={event => <EventRow event={event} />}
    />
  );
}

export default EventListScreen;
