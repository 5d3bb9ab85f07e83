import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import { useServices } from '../../../ServicesContext';
import DownloadStatus from './DownloadStatus';
import InsufficientSpace from './InsufficientSpace';
import OpeningIndicator from './OpeningIndicator';

/** Explains why a book is not open. `bookState` comes from useBookState. */
function BookStatus({ titleId, bookState }) {
  const { t } = useTranslation('reader');
  const { platform } = useServices();
  const navigation = useNavigation();
  const { status, title, megabytesToFree, reopen, redownload } = bookState;

  switch (status) {
    case 'downloading':
      return <DownloadStatus title={title} />;
    case 'insufficientSpace':
      return (
        <InsufficientSpace megabytesToFree={megabytesToFree} onRetry={reopen} />
      );
    case 'expired':
    case 'noLoan':
      return (
        <EmptyState
          icon={status === 'expired' ? 'clock-outline' : 'plus'}
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
          actionLabel={t(`${status}.action`)}
          onAction={() => navigation.popTo('Book', { titleId })}
        />
      );
    case 'corrupt':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('corrupt.title')}
          message={t('corrupt.message')}
          actionLabel={t('corrupt.action')}
          onAction={redownload}
        />
      );
    case 'outdatedWebView':
      return (
        <EmptyState
          icon="update"
          title={t('outdatedWebView.title')}
          message={t(`outdatedWebView.${platform}`)}
        />
      );
    default:
      return <OpeningIndicator />;
  }
}

export default BookStatus;
