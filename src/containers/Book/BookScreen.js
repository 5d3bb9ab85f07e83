import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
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

function BookScreen({ route }) {
  const { t } = useTranslation('book');
  const { titleId, passage } = route.params;
  const query = useTitle(titleId);
  const loans = useLoans();
  const holds = useHolds();

  return (
    <Screen
      headerColor={query.data && 'coverBackdrop'}
      actions={query.data && <SaveButton title={query.data} />}
      footer={
        query.data && <BookAction title={query.data} passage={passage} />
      }>
      <QueryContent query={query} skeleton={<BookSkeleton />}>
        {title => (
          <ScrollContent
            onRefresh={() => refetchQueries([query, loans, holds])}>
            <BookHeading title={title} />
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
