import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import { useLoanHistory } from '../../store/loans';
import { formatMediumDate } from '../../utils/format';
import BrowsePrompt from '../Browse/BrowsePrompt';
import CatalogRow from '../Browse/CatalogRow';

function HistoryList() {
  const { t } = useTranslation('shelf');
  const history = useLoanHistory();

  function renderLoan(loan) {
    const date = formatMediumDate(loan.returnedAt ?? loan.dueAt);
    return (
      <CatalogRow
        title={loan.title}
        status={{ label: t(`history.${loan.state}`, { date }) }}
      />
    );
  }

  return (
    <QueryList
      query={history}
      hasDividers
      renderItem={renderLoan}
      empty={
        <BrowsePrompt
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
    />
  );
}

export default HistoryList;
