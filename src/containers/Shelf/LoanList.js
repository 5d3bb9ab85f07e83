import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import { MAX_ACTIVE_LOANS } from '../../constants';
import { useIsOffline } from '../../store/connection';
import { useExpiredLoans, useLoans } from '../../store/loans';
import BrowsePrompt from '../Browse/BrowsePrompt';
import Caption from '../../components/Caption';
import ExpiredLoanCard from './ExpiredLoanCard';
import LoanCard from './LoanCard';

function LoanList() {
  const { t } = useTranslation('shelf');
  const isOffline = useIsOffline();
  const loans = useLoans();
  const expiredLoans = useExpiredLoans();

  return (
    <QueryList
      query={{ ...loans, items: [...loans.items, ...expiredLoans] }}
      header={
        isOffline &&
        loans.items.length > 0 && (
          <Caption>{t('lending:offline.loans')}</Caption>
        )
      }
      renderItem={loan =>
        expiredLoans.includes(loan) ? (
          <ExpiredLoanCard loan={loan} />
        ) : (
          <LoanCard loan={loan} />
        )
      }
      empty={
        <BrowsePrompt
          title={t('loans.emptyTitle')}
          message={t('loans.emptyMessage', { limit: MAX_ACTIVE_LOANS })}
        />
      }
    />
  );
}

export default LoanList;
