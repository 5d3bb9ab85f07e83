import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SectionHeader from '../../components/SectionHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePassageSearch, useTitles } from '../../store/catalog';
import { refetchQueries } from '../../utils/refetchQueries';
import PassageCard from './PassageCard';
import TitleMatches from './TitleMatches';

const TITLE_MATCH_LIMIT = 3;

function SearchResults({ query, onClear }) {
  const { t } = useTranslation('browse');
  const titles = useTitles({ query, sort: 'title', limit: TITLE_MATCH_LIMIT });
  const passages = usePassageSearch(query);
  const hasPassages = passages.items.length > 0;
  const hasTitles = titles.items.length > 0;
  useAnnouncement(
    (hasTitles || hasPassages) && t('search.resultsFor', { query }),
  );

  return (
    <QueryList
      query={{
        ...passages,
        refetch: () => refetchQueries([titles, passages]),
      }}
      getKey={result => result.title.id}
      renderItem={result => <PassageCard {...result} />}
      header={
        <>
          <TitleMatches query={query} titles={titles} />
          {hasPassages && <SectionHeader title={t('search.passageMatches')} />}
        </>
      }
      empty={
        !hasTitles &&
        !titles.isLoading && (
          <EmptyState
            icon="magnify"
            title={t('search.empty.title')}
            message={t('search.empty.message')}
            actionLabel={t('search.empty.action')}
            onAction={onClear}
          />
        )
      }
    />
  );
}

export default SearchResults;
