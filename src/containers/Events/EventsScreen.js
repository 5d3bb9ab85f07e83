import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useEvents } from '../../store/events';
import BrowsePrompt from '../Browse/BrowsePrompt';
import EventCard from './EventCard';

function EventsScreen() {
  const { t } = useTranslation('events');
  const events = useEvents();

  return (
    <Screen isTabRoot title={t('common:tabs.EventsTab')}>
      <QueryList
        query={events}
        renderItem={event => <EventCard event={event} />}
        empty={
          <BrowsePrompt
            icon="calendar-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

export default EventsScreen;
