import { useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { useServices } from '../../ServicesContext';
import { usePointsBalance } from '../../store/points';
import { useRedemptions, useRewards } from '../../store/rewards';
import { useSavedTitles } from '../../store/savedTitles';
import { useSession } from '../../store/session';
import { refetchQueries } from '../../utils/refetchQueries';
import SignOutRow from '../Settings/SignOutRow';
import AccountSummary from './AccountSummary';
import PointsCard from './PointsCard';

function formatItemCount({ items, hasNextPage }) {
  if (items.length === 0) {
    return undefined;
  }
  return hasNextPage ? `${items.length}+` : String(items.length);
}

function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { config, platform } = useServices();
  const { user } = useSession();
  const points = usePointsBalance();
  const rewards = useRewards();
  const redemptions = useRedemptions();
  const savedTitles = useSavedTitles();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const pendingCount = redemptions.items.filter(
    ({ state }) => state === 'pending',
  ).length;

  function refetchAll() {
    return refetchQueries([points, rewards, redemptions, savedTitles]);
  }

  function getRowProps(routeName, icon) {
    return {
      icon,
      label: t(`screens.${routeName}`),
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <Screen isTabRoot title={t('common:tabs.ProfileTab')}>
      <ScrollContent ref={scrollRef} onRefresh={refetchAll}>
        <AccountSummary
          user={user}
          onEdit={() => navigation.navigate('EditProfile')}
        />
        <PointsCard
          balance={points.balance}
          rewards={rewards.items}
          onSeeRewards={() => navigation.navigate('Rewards')}
        />
        <RowGroup>
          <MenuRow {...getRowProps('PointsHistory', 'history')} />
          <MenuRow
            {...getRowProps('Redemptions', 'gift-outline')}
            value={
              pendingCount > 0 && t('pendingCount', { count: pendingCount })
            }
          />
          <MenuRow
            {...getRowProps('SavedTitles', 'heart-outline')}
            value={formatItemCount(savedTitles)}
          />
          {platform === 'ios' && (
            <MenuRow {...getRowProps('Notebook', 'notebook-outline')} />
          )}
        </RowGroup>
        <RowGroup>
          {user.role === 'librarian' && (
            <MenuRow {...getRowProps('Admin', 'shield-account-outline')} />
          )}
          <MenuRow {...getRowProps('Settings', 'cog-outline')} />
          <MenuRow {...getRowProps('Help', 'help-circle-outline')} />
          <SignOutRow />
        </RowGroup>
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {t('version', { version: config.appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

export default ProfileScreen;
