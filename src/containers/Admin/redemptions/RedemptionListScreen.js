import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import Segments from '../../../components/Segments';
import Toolbar from '../../../components/Toolbar';
import { useAdminRedemptions } from '../../../store/admin/redemptions';
import RedemptionCard from './RedemptionCard';

const STATES = ['pending', 'fulfilled', 'rejected'];

function RedemptionListScreen() {
  const { t } = useTranslation('admin');
  const [state, setState] = useState('pending');
  const redemptions = useAdminRedemptions(state);

  return (
    <Screen title={t('redemptions.heading')}>
      <Toolbar>
        <Segments
          label={t('redemptions.heading')}
          options={STATES.map(value => ({
            value,
            label: t(`rewards:redemptions.states.${value}`),
          }))}
          value={state}
          onChange={setState}
        />
      </Toolbar>
      <QueryList
        key={state}
        query={redemptions}
        empty={
          <EmptyState
            icon="inbox-outline"
            title={t(`redemptions.empty.${state}.title`)}
            message={t(`redemptions.empty.${state}.message`)}
          />
        }
        renderItem={redemption => <RedemptionCard redemption={redemption} />}
      />
    </Screen>
  );
}

export default RedemptionListScreen;
