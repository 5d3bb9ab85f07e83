import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../components/BookCover';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsOffline } from '../../store/connection';
import { useNow } from '../../store/time';
import { formatHoldCountdown } from '../../utils/dueDate';
import LendingButton from '../Lending/LendingButton';
import { useLendingActions } from '../Lending/useLendingActions';

function ReadyHoldCard({ hold }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const isOffline = useIsOffline();
  const { borrowAndRead } = useLendingActions();
  const { title } = hold;

  return (
    <Card color="tertiaryContainer" style={styles.card}>
      <Row
        leading={<BookCover title={title} width={38} />}
        trailing={
          <LendingButton
            label={t('lending:borrow')}
            title={title}
            onPress={() => borrowAndRead(title)}
          />
        }>
        <Text role="heading" variant="overline" color="onTertiaryContainer">
          {t('lending:readyToBorrow')}
        </Text>
        <Text variant="bookTitle" color="onTertiaryContainer" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="caption" color="onTertiaryContainer">
          {formatHoldCountdown(hold.expiresAt, now, t)}
        </Text>
        {isOffline && (
          <Text variant="caption" color="onTertiaryContainer">
            {t('lending:offline.borrow')}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: 10 },
});

export default ReadyHoldCard;
