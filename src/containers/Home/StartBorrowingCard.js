import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PromptCard from '../../components/PromptCard';
import { BORROW_POINTS, MAX_ACTIVE_LOANS } from '../../constants';
import { getBrowseRoute } from '../../utils/routes';

function StartBorrowingCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <PromptCard
      title={t('noLoans.title')}
      message={t('noLoans.message', {
        limit: MAX_ACTIVE_LOANS,
        points: BORROW_POINTS,
      })}
      actionLabel={t('common:browseBooks')}
      onAction={() => navigation.navigate(...getBrowseRoute())}
    />
  );
}

export default StartBorrowingCard;
