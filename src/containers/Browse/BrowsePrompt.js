import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { getBrowseRoute } from '../../utils/routes';

/** An EmptyState whose next step is Browse. */
function BrowsePrompt(emptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      actionLabel={t('browseBooks')}
      onAction={() => navigation.navigate(...getBrowseRoute())}
      {...emptyStateProps}
    />
  );
}

export default BrowsePrompt;
