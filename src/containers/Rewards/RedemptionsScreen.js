import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useRedemptions } from '../../store/rewards';
import RedemptionRow from './RedemptionRow';

function renderRedemption(redemption) {
  return (
    <RowGroup>
      <RedemptionRow redemption={redemption} />
    </RowGroup>
  );
}

function RedemptionsScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  const redemptions = useRedemptions();

  return (
    <Screen title={t('profile:screens.Redemptions')}>
      <QueryList
        query={redemptions}
        renderItem={renderRedemption}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('redemptions.emptyTitle')}
            message={t('redemptions.emptyMessage')}
            actionLabel={t('profile:seeRewards')}
            onAction={() => navigation.popTo('Rewards')}
          />
        }
      />
    </Screen>
  );
}

export default RedemptionsScreen;
