import { StyleSheet } from 'react-native';
import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';

import EventImage from '../../components/EventImage';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useToast } from '../../components/useToast';
import { useServices } from '../../ServicesContext';
import { useEvent } from '../../store/events';
import { useNow } from '../../store/time';
import { RADIUS } from '../../theme';
import {
  describeEventSchedule,
  describeEventVenue,
  listEventLinks,
} from '../../utils/eventDetails';
import { joinLabel } from '../../utils/format';
import { getParagraphAlignment } from '../../utils/textDirection';
import CalendarButton from './CalendarButton';

function DetailRow({ icon, label, detail }) {
  return (
    <Row leading={<IconTile icon={icon} />} style={styles.detailRow}>
      <Text variant="label">{label}</Text>
      {detail && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </Text>
      )}
    </Row>
  );
}

function EventSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={175} radius={RADIUS.card} />
      <SkeletonBlock width="75%" height={26} />
      <SkeletonBlock height={144} radius={RADIUS.card} />
    </Skeleton>
  );
}

function EventDetailScreen({ route }) {
  const { t } = useTranslation('events');
  const { links } = useServices();
  const { showError } = useToast();
  const now = useNow();
  const query = useEvent(route.params.eventId);
  const isUpcoming = query.data && isAfter(query.data.endsAt, now);

  return (
    <Screen
      title={t('detailTitle')}
      footer={
        isUpcoming && <CalendarButton key={query.data.id} event={query.data} />
      }>
      <QueryContent
        query={query}
        skeleton={<EventSkeleton />}
        notFound={{
          icon: 'calendar-remove-outline',
          title: t('notFound.title'),
          message: t('notFound.message'),
        }}>
        {event => (
          <ScrollContent onRefresh={query.refetch}>
            <EventImage event={event} style={styles.image} />
            <Text role="heading" variant="pageTitle">
              {event.title}
            </Text>
            {!isUpcoming && (
              <Notice tone="neutral" icon="history" message={t('ended')} />
            )}
            <RowGroup>
              <DetailRow
                icon="calendar-outline"
                {...describeEventSchedule(event, t)}
              />
              {(event.online || Boolean(event.venue)) && (
                <DetailRow {...describeEventVenue(event, t)} />
              )}
              {listEventLinks(event).map(url => (
                <Touchable
                  key={url}
                  role="link"
                  label={joinLabel([t('openLink'), url])}
                  onPress={() => links.openUrl(url).catch(showError)}>
                  <DetailRow
                    icon="open-in-new"
                    label={t('openLink')}
                    detail={url}
                  />
                </Touchable>
              ))}
            </RowGroup>
            <Text
              selectable
              style={{ textAlign: getParagraphAlignment(event.body) }}>
              {event.body}
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2, borderRadius: RADIUS.card },
  detailRow: { padding: 14 },
});

export default EventDetailScreen;
