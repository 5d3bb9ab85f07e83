import { useNavigation } from '@react-navigation/native';
import { max } from 'date-fns/max';
import { useTranslation } from 'react-i18next';

import Carousel from '../../components/Carousel';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import { useReadingProgress } from '../../store/readingState';
import { RADIUS } from '../../theme';
import { getShelfRoute } from '../../utils/routes';
import ContinueReadingCard from './ContinueReadingCard';
import LoanTile from './LoanTile';

/** Returns the loan that was read or borrowed most recently. */
function findLatestLoan(loans, progressByTitleId) {
  const getActivityDate = loan =>
    max([loan.borrowedAt, progressByTitleId[loan.titleId]?.updatedAt ?? 0]);

  return loans.reduce((latest, loan) =>
    getActivityDate(loan) > getActivityDate(latest) ? loan : latest,
  );
}

function CurrentLoans({ query }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const progressByTitleId = useReadingProgress();

  if (query.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={164} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  if (query.items.length === 0) {
    return null;
  }

  const latestLoan = findLatestLoan(query.items, progressByTitleId);
  const otherLoans = query.items.filter(loan => loan !== latestLoan);
  const openReader = loan =>
    navigation.navigate('Reader', { titleId: loan.titleId });
  const tiles = otherLoans.map(loan => (
    <LoanTile
      key={loan.id}
      loan={loan}
      isFullWidth={otherLoans.length === 1}
      onPress={() => openReader(loan)}
    />
  ));

  return (
    <>
      <ContinueReadingCard
        loan={latestLoan}
        progress={progressByTitleId[latestLoan.titleId]?.progress ?? 0}
        onPress={() => openReader(latestLoan)}
      />
      {otherLoans.length > 0 && (
        <>
          <SectionHeader
            title={t('yourLoans')}
            actionLabel={t('common:tabs.ShelfTab')}
            onAction={() => navigation.navigate(...getShelfRoute('loans'))}
          />
          {tiles.length === 1 ? tiles : <Carousel>{tiles}</Carousel>}
        </>
      )}
    </>
  );
}

export default CurrentLoans;
