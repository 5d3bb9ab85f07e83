import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useSavedTitles } from '../../store/savedTitles';
import BrowsePrompt from '../Browse/BrowsePrompt';
import CatalogRow from '../Browse/CatalogRow';

function SavedTitlesScreen() {
  const { t } = useTranslation('profile');
  const savedTitles = useSavedTitles();

  return (
    <Screen title={t('screens.SavedTitles')}>
      <QueryList
        query={savedTitles}
        hasDividers
        renderItem={title => <CatalogRow title={title} />}
        empty={
          <BrowsePrompt
            icon="heart-outline"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export default SavedTitlesScreen;
