import { useTranslation } from 'react-i18next';

import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import { useOverview } from '../../../store/admin/reports';
import { RADIUS } from '../../../theme';
import AdminMenu from './AdminMenu';
import FirstTitleCard from './FirstTitleCard';
import LoanChart from './LoanChart';
import TitlesInDemand from './TitlesInDemand';
import Totals from './Totals';

function OverviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={78} radius={RADIUS.card} />
      <SkeletonBlock height={180} radius={RADIUS.card} />
      <SkeletonBlock height={318} radius={RADIUS.card} />
    </Skeleton>
  );
}

function OverviewScreen() {
  const { t } = useTranslation('admin');
  const query = useOverview();

  return (
    <Screen title={t('overview.heading')}>
      <QueryContent query={query} skeleton={<OverviewSkeleton />}>
        {overview => (
          <ScrollContent onRefresh={query.refetch}>
            <Totals overview={overview} />
            {overview.titleCount === 0 ? (
              <FirstTitleCard />
            ) : (
              <LoanChart days={overview.loansPerDay} />
            )}
            <AdminMenu overview={overview} />
            {overview.titlesInDemand.length > 0 && (
              <TitlesInDemand titles={overview.titlesInDemand} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

export default OverviewScreen;
