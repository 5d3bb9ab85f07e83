import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import EventImage from '../../components/EventImage';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNow } from '../../store/time';
import { SPACING } from '../../theme';
import {
  describeEventVenue,
  formatEventSummary,
} from '../../utils/eventDetails';
import { formatLongDate, joinDetails, joinLabel } from '../../utils/format';
import DateTile from './DateTile';

function EventCard({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const venue = describeEventVenue(event, t);
  const time = formatEventSummary(event, now, t);

  return (
    <Card
      label={joinLabel([
        event.title,
        formatLongDate(event.startsAt),
        time,
        venue.label,
      ])}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}>
      <EventImage event={event} />
      <Row leading={<DateTile date={event.startsAt} />} style={styles.summary}>
        <Text variant="bookTitle" numberOfLines={3}>
          {event.title}
        </Text>
        <View style={styles.details}>
          <Icon name={venue.icon} size={16} color="onSurfaceVariant" />
          <Text variant="bodySmall" color="onSurfaceVariant">
            {joinDetails([venue.label, time])}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { padding: 14 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default EventCard;
