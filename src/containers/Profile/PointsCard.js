import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import PointsRing from './PointsRing';

/** The goal is the cheapest reward in stock that the balance does not cover. */
function describeGoal(rewards, balance, t) {
  const stockedRewards = rewards
    .filter(reward => reward.stock > 0)
    .sort((first, second) => first.cost - second.cost);
  const goal = stockedRewards.find(reward => reward.cost > balance);

  if (goal) {
    return {
      fraction: balance / goal.cost,
      message: t('goal.next', { count: goal.cost - balance, name: goal.name }),
    };
  }
  return stockedRewards.length > 0
    ? { fraction: 1, message: t('goal.reached') }
    : { fraction: 0, message: t('goal.none') };
}

function PointsCard({ balance, rewards, onSeeRewards }) {
  const { t } = useTranslation('profile');
  const { fraction, message } = describeGoal(rewards, balance, t);

  return (
    <Card color="heroContainer" style={styles.card}>
      <Row leading={<PointsRing points={balance} fraction={fraction} />}>
        <Text variant="bookTitle" color="onHeroContainer">
          {message}
        </Text>
        <Button
          mode="accent"
          isCompact
          label={t('seeRewards')}
          onPress={onSeeRewards}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  action: { marginTop: SPACING.sm },
});

export default PointsCard;
