import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import ScrollContent from './ScrollContent';
import SkeletonCards from './SkeletonCards';

function RowError({ query, notFound }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.error.code !== 'not_found') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      icon="help"
      title={t('notFound.title')}
      message={t('notFound.message')}
      actionLabel={t('notFound.action')}
      onAction={() => navigation.goBack()}
      {...notFound}
    />
  );
}

/**
 * Calls `children` with the query's data, or shows its loading or error state.
 * `notFound` overrides the EmptyState props of a row that no longer exists.
 */
function QueryContent({
  query,
  skeleton = <SkeletonCards />,
  notFound,
  children,
}) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <ScrollContent>
      {query.error ? <RowError query={query} notFound={notFound} /> : skeleton}
    </ScrollContent>
  );
}

export default QueryContent;
