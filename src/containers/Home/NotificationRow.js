import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import {
  formatShortDate,
  formatTime,
  joinDetails,
  joinLabel,
} from '../../utils/format';

const TILES = {
  queue: { icon: 'book-check', tone: 'success' },
  due: { icon: 'clock-outline', tone: 'warning' },
  event: { icon: 'calendar-star', tone: 'primary' },
  redemption: { icon: 'gift-outline', tone: 'warning' },
  hold_lapsed: { icon: 'timer-sand-complete', tone: 'neutral' },
  hold_cancelled: { icon: 'book-remove-outline', tone: 'neutral' },
};

function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { type, subject, createdAt, readAt } = notification;
  const title = t(`${type}.title`);
  const body = t(`${type}.body`, { subject });
  const date = joinDetails([formatShortDate(createdAt), formatTime(createdAt)]);
  const unreadLabel = readAt ? null : t('home:inbox.unread');

  return (
    <Card label={joinLabel([unreadLabel, title, body, date])} onPress={onPress}>
      <Row align="flex-start" leading={<IconTile {...TILES[type]} />}>
        <View style={styles.heading}>
          <Text variant="label">{title}</Text>
          {unreadLabel && <Icon name="circle" size={12} color="error" />}
        </View>
        <Text variant="bodySmall">{body}</Text>
        <Caption>{date}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

export default NotificationRow;
