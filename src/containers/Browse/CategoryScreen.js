import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import { useSearchText } from '../../components/useSearchText';
import { useTitles } from '../../store/catalog';
import CatalogRow from './CatalogRow';
import EmptyCategory from './EmptyCategory';
import FilterChips from './FilterChips';
import LevelChips from './LevelChips';
import ResultSummary from './ResultSummary';

const NO_FILTERS = {
  level: null,
  format: null,
  language: null,
  available: null,
};

function renderTitle(title) {
  return <CatalogRow title={title} />;
}

function CategoryScreen({ route }) {
  const { t } = useTranslation('browse');
  const { categoryId, name, level = null } = route.params;
  const { text, setText, query } = useSearchText(route.params.query);
  const [selection, setSelection] = useState({
    ...NO_FILTERS,
    level,
    sort: 'newest',
  });
  const [showsFilters, setShowsFilters] = useState(false);

  const filters = { ...selection, categoryId, query };
  const titles = useTitles(filters);
  const isFiltered =
    query !== '' || Object.keys(NO_FILTERS).some(key => selection[key]);

  function updateSelection(changes) {
    setSelection({ ...selection, ...changes });
  }

  function clearFilters() {
    updateSelection(NO_FILTERS);
    setText('');
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      actionLabel={t('noMatches.action')}
      onAction={clearFilters}
    />
  ) : (
    <EmptyCategory />
  );

  return (
    <Screen
      title={name ?? t('allBooks')}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('filters.title')}
          aria-expanded={showsFilters}
          onPress={() => setShowsFilters(!showsFilters)}
        />
      }>
      <Toolbar>
        <SearchField
          label={name ? t('search.inCategory', { name }) : t('search.titles')}
          value={text}
          onChange={setText}
        />
        {showsFilters && (
          <FilterChips filters={selection} onChange={updateSelection} />
        )}
      </Toolbar>
      <QueryList
        query={titles}
        hasDividers
        renderItem={renderTitle}
        empty={emptyState}
        header={
          <>
            <LevelChips
              value={selection.level}
              onChange={value => updateSelection({ level: value })}
            />
            {titles.items.length > 0 && (
              <ResultSummary titles={titles} filters={filters} />
            )}
          </>
        }
      />
    </Screen>
  );
}

export default CategoryScreen;
