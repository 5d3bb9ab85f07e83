import ErrorState from './ErrorState';
import ScrollContent from './ScrollContent';
import SkeletonList from './SkeletonList';

/** Calls `children` with the query's data, or shows its loading or error state. */
function QueryContent({ query, skeleton = <SkeletonList />, children }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <ScrollContent>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        skeleton
      )}
    </ScrollContent>
  );
}

export default QueryContent;
