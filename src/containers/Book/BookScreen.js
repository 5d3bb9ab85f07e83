import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useShortWindow } from '../../components/useShortWindow';
import { useTitle } from '../../store/catalog';
import { useHolds } from '../../store/holds';
import { useLoans } from '../../store/loans';
import { refetchQueries } from '../../utils/refetchQueries';
import BookAction from './BookAction';
import BookDescription from './BookDescription';
import BookFacts from './BookFacts';
import BookHeading from './BookHeading';
import BookSkeleton from './BookSkeleton';
import BookStatusCard from './BookStatusCard';
import PassagePreview from './PassagePreview';
import RelatedTitles from './RelatedTitles';
import SaveButton from './SaveButton';

// The scroll offset at which the title under the cover reaches the header.
const TITLE_OFFSET = 250;

function BookScreen({ route }) {
  const { t } = useTranslation('book');
  const { titleId, passage } = route.params;
  const query = useTitle(titleId);
  const loans = useLoans();
  const holds = useHolds();
  const isCompact = useShortWindow();
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsTitleInHeader(nativeEvent.contentOffset.y > TITLE_OFFSET);
  }

  return (
    <Screen
      titleLineCount={1}
      title={isTitleInHeader && query.data?.title}
      headerColor={query.data && !isCompact ? 'coverBackdrop' : 'background'}
      actions={query.data && <SaveButton title={query.data} />}
      footer={
        query.data && <BookAction title={query.data} passage={passage} />
      }>
      <QueryContent query={query} skeleton={<BookSkeleton />}>
        {title => (
          <ScrollContent
            onRefresh={() => refetchQueries([query, loans, holds])}
            onScroll={handleScroll}
            scrollEventThrottle={32}>
            <BookHeading title={title} isCompact={isCompact} />
            <BookStatusCard title={title} />
            {passage && <PassagePreview passage={passage} />}
            {!title.hasText && (
              <Notice
                tone="warning"
                icon="image-text"
                message={t(`noText.${title.format}`)}
              />
            )}
            <BookFacts title={title} />
            <BookDescription title={title} />
            {title.categoryId && <RelatedTitles title={title} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

export default BookScreen;
