import OpenBook from './OpenBook';
import BookStatus from './status/BookStatus';
import StatusScreen from './status/StatusScreen';
import { useBookState } from './status/useBookState';

function ReaderScreen({ route }) {
  const { titleId, passage } = route.params;
  const bookState = useBookState(titleId);

  if (bookState.status !== 'ready') {
    return (
      <StatusScreen>
        <BookStatus titleId={titleId} bookState={bookState} />
      </StatusScreen>
    );
  }
  return (
    <OpenBook
      key={titleId}
      title={bookState.title}
      book={bookState.book}
      passage={passage}
      onFailure={bookState.reportFailure}
    />
  );
}

export default ReaderScreen;
