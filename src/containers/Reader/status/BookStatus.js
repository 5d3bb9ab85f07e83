import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useServices } from '../../../ServicesContext';
import { useIsOffline } from '../../../store/connection';
import { SPACING } from '../../../theme';
import DownloadStatus from './DownloadStatus';
import InsufficientSpace from './InsufficientSpace';
import OpeningIndicator from './OpeningIndicator';

/** Explains why a book is not open. `bookState` comes from useBookState. */
function BookStatus({ titleId, bookState }) {
  const { t } = useTranslation('reader');
  const { platform } = useServices();
  const isOffline = useIsOffline();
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
          message={t(isOffline ? 'corrupt.offline' : 'corrupt.message')}>
          <Button
            label={t('corrupt.action')}
            isDisabled={isOffline}
            onPress={redownload}
            style={styles.action}
          />
        </EmptyState>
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

const styles = StyleSheet.create({
  action: { marginTop: SPACING.md },
});

export default BookStatus;
