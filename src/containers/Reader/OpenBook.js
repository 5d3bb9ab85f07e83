import ErrorState from '../../components/ErrorState';
import { useInitialReadingState } from '../../store/readingState';
import ReadingView from './ReadingView';
import OpeningIndicator from './status/OpeningIndicator';
import StatusScreen from './status/StatusScreen';
import { useScreenReader } from './useScreenReader';

/** Loads what decides the first page, so that the book is laid out only once. */
function OpenBook({ title, book, passage, onFailure }) {
  const { data, error, refetch } = useInitialReadingState(title.id);
  const isScreenReaderEnabled = useScreenReader();

  if (!data || isScreenReaderEnabled === null) {
    return (
      <StatusScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <OpeningIndicator />
        )}
      </StatusScreen>
    );
  }
  return (
    <ReadingView
      title={title}
      book={book}
      readingState={data}
      passage={passage}
      isScreenReaderEnabled={isScreenReaderEnabled}
      onFailure={onFailure}
    />
  );
}

export default OpenBook;
