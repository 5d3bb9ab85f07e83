import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Caption from '../../components/Caption';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import { formatShortDate } from '../../utils/format';
import { describeRedemptionState } from '../../utils/redemptionState';

function RedemptionRow({ redemption }) {
  const { t } = useTranslation('rewards');
  const { rewardName, state, claimCode, cost, createdAt } = redemption;

  return (
    <View accessible style={styles.row}>
      <Row
        trailing={
          <View>
            <Badge {...describeRedemptionState(state, t)} />
          </View>
        }>
        <Text variant="label">{rewardName}</Text>
        <Caption>
          {t(`redemptions.details.${state}`, {
            date: formatShortDate(createdAt),
            code: claimCode,
            cost: t('common:points', { count: cost }),
          })}
        </Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default RedemptionRow;
