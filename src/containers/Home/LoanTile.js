import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import BookCover from '../../components/BookCover';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNow } from '../../store/time';
import { describeDueDate } from '../../utils/dueDate';
import { joinLabel } from '../../utils/format';

function LoanTile({ loan, isFullWidth, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const dueDate = describeDueDate(loan.dueAt, now, t);

  return (
    <Card
      label={joinLabel([t('lending:read'), loan.title.title, dueDate.label])}
      onPress={onPress}
      style={[styles.tile, !isFullWidth && styles.inCarousel]}>
      <Row leading={<BookCover title={loan.title} width={40} />}>
        <Text variant="bookTitle" numberOfLines={2}>
          {loan.title.title}
        </Text>
        <Badge {...dueDate} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', padding: 10 },
  inCarousel: { width: 252 },
});

export default LoanTile;
