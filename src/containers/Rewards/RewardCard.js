import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { useToast } from '../../components/useToast';
import { useIsOffline } from '../../store/connection';
import { useRewardActions } from '../../store/rewards';
import { SPACING } from '../../theme';
import { joinLabel } from '../../utils/format';
import { REWARD_ICONS } from '../../utils/rewardIcons';

function RewardCard({ reward, balance }) {
  const { t } = useTranslation('rewards');
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const isOffline = useIsOffline();
  const { redeemReward } = useRewardActions();
  const missingPoints = reward.cost - balance;
  const cost = t('common:points', { count: reward.cost });

  function confirmRedemption() {
    confirm({
      title: t('confirm.title', { name: reward.name }),
      message: t('confirm.message', { cost, remaining: balance - reward.cost }),
      confirmLabel: t('confirm.action', { cost }),
      async onConfirm() {
        const { claimCode } = await redeemReward(reward.id);
        showMessage(t('redeemed', { code: claimCode }));
      },
    });
  }

  const redeemButton = (
    <Button
      isCompact
      label={t('redeem')}
      aria-label={joinLabel([t('redeem'), reward.name])}
      isDisabled={isOffline || missingPoints > 0 || reward.stock === 0}
      onPress={confirmRedemption}
    />
  );

  return (
    <Card style={styles.card}>
      <Row
        leading={
          <IconTile icon={REWARD_ICONS[reward.icon]} tone="warning" size={54} />
        }
        trailing={redeemButton}>
        <View accessible>
          <Text variant="bookTitle">{reward.name}</Text>
          <Caption>
            <Text variant="labelSmall" color="tertiary">
              {cost}
            </Text>
            {` · ${t('stock', { count: reward.stock })}`}
          </Caption>
        </View>
      </Row>
      {reward.description !== '' && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {reward.description}
        </Text>
      )}
      {missingPoints > 0 && reward.stock > 0 && (
        <View style={styles.goal}>
          <ProgressBar value={balance / reward.cost} />
          <Caption>{t('pointsToGo', { count: missingPoints })}</Caption>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  goal: { gap: SPACING.xs },
});

export default RewardCard;
