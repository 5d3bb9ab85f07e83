import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import { useSearchText } from '../../components/useSearchText';
import CategoryList from './CategoryList';
import SearchResults from './SearchResults';

function BrowseScreen() {
  const { t } = useTranslation('browse');
  const { text, setText, query } = useSearchText();
  const [level, setLevel] = useState(null);

  return (
    <Screen isTabRoot title={t('common:tabs.BrowseTab')}>
      <Toolbar>
        <SearchField
          label={t('search.everything')}
          value={text}
          onChange={setText}
        />
      </Toolbar>
      {query ? (
        <SearchResults query={query} onClear={() => setText('')} />
      ) : (
        <CategoryList level={level} onLevelChange={setLevel} />
      )}
    </Screen>
  );
}

export default BrowseScreen;
