import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/SearchField';
import TitleRow from '../../../components/TitleRow';
import Toolbar from '../../../components/Toolbar';
import { useSearchText } from '../../../components/useSearchText';
import { useAdminTitles } from '../../../store/admin/titles';
import ListScreen from '../ListScreen';

const ACTIVE_BY_FILTER = { all: null, published: true, unpublished: false };

function describeInactiveTitle(title, t) {
  return title.publishedAt
    ? { icon: 'eye-off-outline', label: t('status.deactivated') }
    : { tone: 'primary', icon: 'pencil-outline', label: t('status.draft') };
}

function TitleListScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const { text, setText, query } = useSearchText();
  const [filter, setFilter] = useState('all');
  const titles = useAdminTitles({ query, active: ACTIVE_BY_FILTER[filter] });

  function clearFilters() {
    setText('');
    setFilter('all');
  }

  const toolbar = (
    <Toolbar>
      <SearchField label={t('titles.search')} value={text} onChange={setText} />
      <ChipRow label={t('titles.filter')}>
        {Object.keys(ACTIVE_BY_FILTER).map(name => (
          <Chip
            key={name}
            label={t(`titles.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </Toolbar>
  );

  const empty =
    query || filter !== 'all' ? (
      <EmptyState
        icon="magnify"
        title={t('titles.noMatches.title')}
        message={t('titles.noMatches.message')}
        actionLabel={t('titles.noMatches.action')}
        onAction={clearFilters}
      />
    ) : (
      <EmptyState
        title={t('titles.empty.title')}
        message={t('titles.empty.message')}
      />
    );

  return (
    <ListScreen
      title={t('titles.heading')}
      addLabel={t('titles.add')}
      editorRoute="AdminTitle"
      toolbar={toolbar}
      query={titles}
      empty={empty}
      hasDividers
      renderItem={title => (
        <TitleRow
          title={{ ...title, title: title.title || t('titles.untitled') }}
          status={title.active ? null : describeInactiveTitle(title, t)}
          onPress={() =>
            navigation.navigate('AdminTitle', { titleId: title.id })
          }
        />
      )}
    />
  );
}

export default TitleListScreen;
