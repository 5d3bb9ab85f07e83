import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../store/time';
import { describeEventVenue } from '../../../utils/eventDetails';
import { formatMediumDate, formatTime } from '../../../utils/format';
import DateTile from '../../Events/DateTile';
import SummaryCard from '../SummaryCard';

function describeStatus(event, now, t) {
  if (!event.publishedAt) {
    return {
      tone: 'primary',
      icon: 'pencil-outline',
      label: t('status.draft'),
    };
  }
  return isAfter(event.endsAt, now)
    ? { tone: 'success', icon: 'check-circle', label: t('status.published') }
    : { icon: 'history', label: t('status.ended') };
}

function EventRow({ event }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const now = useNow();

  return (
    <SummaryCard
      leading={<DateTile date={event.startsAt} />}
      name={event.title}
      details={[
        formatMediumDate(event.startsAt),
        formatTime(event.startsAt),
        describeEventVenue(event, t).label,
      ]}
      status={describeStatus(event, now, t)}
      onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
    />
  );
}

export default EventRow;
