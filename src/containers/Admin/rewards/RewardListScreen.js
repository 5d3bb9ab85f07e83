import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconTile from '../../../components/IconTile';
import { useAdminRewards } from '../../../store/admin/rewards';
import { REWARD_ICONS } from '../../../utils/rewardIcons';
import ListScreen from '../ListScreen';
import SummaryCard from '../SummaryCard';

function describeStatus(reward, t) {
  if (!reward.active) {
    return { icon: 'eye-off-outline', label: t('status.hidden') };
  }
  if (reward.stock === 0) {
    return {
      tone: 'warning',
      icon: 'alert-circle-outline',
      label: t('status.outOfStock'),
    };
  }
  return null;
}

function RewardListScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const rewards = useAdminRewards();

  return (
    <ListScreen
      title={t('rewards.heading')}
      addLabel={t('rewards.add')}
      editorRoute="AdminReward"
      query={rewards}
      empty={
        <EmptyState
          icon="gift-outline"
          title={t('rewards.empty.title')}
          message={t('rewards.empty.message')}
        />
      }
      renderItem={reward => (
        <SummaryCard
          leading={
            <IconTile
              icon={REWARD_ICONS[reward.icon]}
              tone="warning"
              size={52}
            />
          }
          name={reward.name}
          details={[
            t('common:points', { count: reward.cost }),
            t('rewards.stock', { stock: reward.stock }),
          ]}
          status={describeStatus(reward, t)}
          onPress={() =>
            navigation.navigate('AdminReward', { rewardId: reward.id })
          }
        />
      )}
    />
  );
}

export default RewardListScreen;
