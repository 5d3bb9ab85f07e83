import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../theme';
import { formatShortDate, joinDetails, joinLabel } from '../../../utils/format';
import DecisionButtons from './DecisionButtons';

function RedemptionCard({ redemption }) {
  const { t } = useTranslation('admin');
  const { rewardName, readerName, claimCode } = redemption;
  const details = [
    t('common:points', { count: redemption.cost }),
    formatShortDate(redemption.createdAt),
  ];
  const earnings = t('redemptions.earned', {
    points: redemption.pointsEarned,
    count: redemption.earningDayCount,
  });
  const label = joinLabel([
    rewardName,
    ...details,
    t('redemptions.code', { claimCode }),
    readerName,
    earnings,
  ]);

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={label}>
        <Row
          align="flex-start"
          trailing={
            <Badge
              tone="warning"
              icon="ticket-confirmation-outline"
              label={claimCode}
            />
          }>
          <Text variant="bookTitle">{rewardName}</Text>
          <Caption>{joinDetails(details)}</Caption>
        </Row>
        <Text variant="label" style={styles.reader}>
          {readerName}
        </Text>
        <Caption>{earnings}</Caption>
      </View>
      {redemption.state === 'pending' && (
        <DecisionButtons redemption={redemption} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  reader: { marginTop: SPACING.md },
});

export default RedemptionCard;
