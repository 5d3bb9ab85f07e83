import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import PointsPill from '../../components/PointsPill';
import QueryList from '../../components/QueryList';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { BORROW_POINTS, FINISH_POINTS } from '../../constants';
import { useIsOffline } from '../../store/connection';
import { usePointsBalance } from '../../store/points';
import { useRedemptions, useRewards } from '../../store/rewards';
import { SPACING } from '../../theme';
import { refetchQueries } from '../../utils/refetchQueries';
import BrowsePrompt from '../Browse/BrowsePrompt';
import RedemptionRow from './RedemptionRow';
import RewardCard from './RewardCard';

const RECENT_REDEMPTION_COUNT = 3;

function RecentRedemptions({ redemptions, onSeeAll }) {
  const { t } = useTranslation('profile');

  return (
    <View style={styles.redemptions}>
      <SectionHeader
        title={t('screens.Redemptions')}
        actionLabel={t('common:seeAll')}
        onAction={onSeeAll}
      />
      <RowGroup>
        {redemptions.slice(0, RECENT_REDEMPTION_COUNT).map(redemption => (
          <RedemptionRow key={redemption.id} redemption={redemption} />
        ))}
      </RowGroup>
    </View>
  );
}

function RewardsScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  const isOffline = useIsOffline();
  const points = usePointsBalance();
  const { balance } = points;
  const rewards = useRewards();
  const redemptions = useRedemptions();

  return (
    <Screen title={t('title')} actions={<PointsPill points={balance} />}>
      <QueryList
        query={{
          ...rewards,
          refetch: () => refetchQueries([points, rewards, redemptions]),
        }}
        header={
          <Text variant="bodySmall" color="onSurfaceVariant">
            {isOffline
              ? t('offline')
              : t('howToEarn', {
                  borrow: BORROW_POINTS,
                  finish: FINISH_POINTS,
                })}
          </Text>
        }
        renderItem={reward => <RewardCard reward={reward} balance={balance} />}
        empty={
          <BrowsePrompt
            icon="gift-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        footer={
          redemptions.items.length > 0 && (
            <RecentRedemptions
              redemptions={redemptions.items}
              onSeeAll={() => navigation.navigate('Redemptions')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  redemptions: { gap: SPACING.md, marginTop: SPACING.md },
});

export default RewardsScreen;
