import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import { useIsOffline } from '../../store/connection';
import { useHolds } from '../../store/holds';
import BrowsePrompt from '../Browse/BrowsePrompt';
import Caption from '../../components/Caption';
import HoldCard from './HoldCard';

function HoldList() {
  const { t } = useTranslation('shelf');
  const isOffline = useIsOffline();
  const holds = useHolds();
  const readyHolds = holds.items.filter(hold => hold.state === 'ready');
  const waitingHolds = holds.items.filter(hold => hold.state === 'waiting');

  return (
    <QueryList
      query={{ ...holds, items: [...readyHolds, ...waitingHolds] }}
      header={
        isOffline &&
        holds.items.length > 0 && (
          <Caption>{t('lending:offline.holds')}</Caption>
        )
      }
      renderItem={hold => <HoldCard hold={hold} />}
      empty={
        <BrowsePrompt
          icon="account-clock-outline"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}

export default HoldList;
