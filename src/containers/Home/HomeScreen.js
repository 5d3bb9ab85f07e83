import { useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import { getHours } from 'date-fns/getHours';
import { useTranslation } from 'react-i18next';

import PointsPill from '../../components/PointsPill';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { useTitles } from '../../store/catalog';
import { useEvents } from '../../store/events';
import { useHolds } from '../../store/holds';
import { useNotifications } from '../../store/inbox';
import { useLoans } from '../../store/loans';
import { usePointsBalance } from '../../store/points';
import { useNow } from '../../store/time';
import { refetchQueries } from '../../utils/refetchQueries';
import { getTabRoute } from '../../utils/routes';
import EventCard from '../Events/EventCard';
import CurrentLoans from './CurrentLoans';
import InboxButton from './InboxButton';
import NewArrivals from './NewArrivals';
import ReadyHoldCard from './ReadyHoldCard';
import StartBorrowingCard from './StartBorrowingCard';

const NEW_ARRIVALS_FILTERS = { sort: 'newest', limit: 10 };

function getDayPeriod(now) {
  const hour = getHours(now);
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const points = usePointsBalance();
  const loans = useLoans();
  const holds = useHolds();
  const newArrivals = useTitles(NEW_ARRIVALS_FILTERS);
  const events = useEvents();
  const notifications = useNotifications();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const readyHolds = holds.items.filter(hold => hold.state === 'ready');
  const hasNoLoans =
    !loans.isLoading && !loans.error && loans.items.length === 0;
  const [nextEvent] = events.items;

  function refetchAll() {
    return refetchQueries([
      points,
      loans,
      holds,
      newArrivals,
      events,
      notifications,
    ]);
  }

  return (
    <Screen
      isTabRoot
      title={t(`greeting.${getDayPeriod(now)}`)}
      actions={
        <>
          <PointsPill
            points={points.balance}
            onPress={() => navigation.navigate('Rewards')}
          />
          <InboxButton />
        </>
      }>
      <ScrollContent ref={scrollRef} onRefresh={refetchAll}>
        {readyHolds.map(hold => (
          <ReadyHoldCard key={hold.id} hold={hold} />
        ))}
        <CurrentLoans query={loans} />
        {hasNoLoans && newArrivals.items.length > 0 && <StartBorrowingCard />}
        <NewArrivals query={newArrivals} onRetry={refetchAll} />
        {nextEvent && (
          <>
            <SectionHeader
              title={t('nextEvent')}
              actionLabel={t('common:seeAll')}
              onAction={() => navigation.navigate(...getTabRoute('EventsTab'))}
            />
            <EventCard event={nextEvent} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export default HomeScreen;
