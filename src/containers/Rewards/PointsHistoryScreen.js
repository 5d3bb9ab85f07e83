import { useTranslation } from 'react-i18next';

import PointsPill from '../../components/PointsPill';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { BORROW_POINTS, FINISH_POINTS } from '../../constants';
import { usePointEntries, usePointsBalance } from '../../store/points';
import { refetchQueries } from '../../utils/refetchQueries';
import BrowsePrompt from '../Browse/BrowsePrompt';
import PointEntryRow from './PointEntryRow';

function PointsHistoryScreen() {
  const { t } = useTranslation('rewards');
  const points = usePointsBalance();
  const entries = usePointEntries();

  return (
    <Screen
      title={t('profile:screens.PointsHistory')}
      actions={<PointsPill points={points.balance} />}>
      <QueryList
        query={{ ...entries, refetch: () => refetchQueries([points, entries]) }}
        hasDividers
        renderItem={entry => <PointEntryRow entry={entry} />}
        empty={
          <BrowsePrompt
            icon="star-four-points"
            title={t('history.emptyTitle')}
            message={t('howToEarn', {
              borrow: BORROW_POINTS,
              finish: FINISH_POINTS,
            })}
          />
        }
      />
    </Screen>
  );
}

export default PointsHistoryScreen;
