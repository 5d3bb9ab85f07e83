import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { BORROW_POINTS } from '../../constants';
import { useNow } from '../../store/time';
import { describeAvailability } from '../../utils/availability';
import { formatDueCountdown, formatHoldCountdown } from '../../utils/dueDate';
import { useBookStatus } from './useBookStatus';

function describeStatus({ status, title, loan, hold }, now, t) {
  switch (status) {
    case 'onLoan':
      return {
        icon: 'book-check',
        tone: 'primary',
        label: t('common:availability.onShelf'),
        detail: formatDueCountdown(loan.dueAt, now, t),
      };
    case 'ready':
      return {
        icon: 'clock-check',
        tone: 'success',
        label: t('lending:readyToBorrow'),
        detail: formatHoldCountdown(hold.expiresAt, now, t),
      };
    case 'waiting':
      return {
        text: hold.position,
        tone: 'warning',
        label: t('lending:position', { position: hold.position }),
        detail: t('status.waiting', {
          wait: t('lending:wait', { count: hold.estimatedWaitDays }),
        }),
      };
    case 'withdrawn':
      return {
        icon: 'book-remove-outline',
        tone: 'neutral',
        label: t('status.withdrawn'),
        detail: t('status.withdrawnDetail'),
      };
    case 'available':
      return {
        ...describeAvailability(title, t),
        detail: t('status.available', {
          count: title.loanDays,
          points: BORROW_POINTS,
        }),
      };
    default:
      // A title that comes from a list has no estimate until its detail loads.
      return {
        ...describeAvailability(title, t),
        detail: Number.isInteger(title.estimatedWaitDays)
          ? t('status.unavailable', {
              wait: t('lending:wait', { count: title.estimatedWaitDays }),
            })
          : t('status.noFreeCopy'),
      };
  }
}

function BookStatusCard({ title }) {
  const { t } = useTranslation('book');
  const now = useNow();
  const bookStatus = useBookStatus(title);
  const { label, detail, ...tileProps } = describeStatus(
    { ...bookStatus, title },
    now,
    t,
  );

  return (
    <Card accessible style={styles.card}>
      <Row leading={<IconTile {...tileProps} />}>
        <Text variant="label">{label}</Text>
        <Caption>{detail}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
});

export default BookStatusCard;
