import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Text from '../../components/Text';
import { useIsOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { getBrowseRoute } from '../../utils/routes';
import { useLendingActions } from '../Lending/useLendingActions';
import { useBookStatus } from './useBookStatus';
import { useJoinQueue } from './useJoinQueue';

/** A button that needs the server: it says why when it cannot be used. */
function ServerButton({ offlineReason, ...buttonProps }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const session = useSession();

  if (session.status === 'expired' && !isOffline) {
    return (
      <Button
        label={t('expired.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <>
      {isOffline && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {offlineReason}
        </Text>
      )}
      <Button isDisabled={isOffline} {...buttonProps} />
    </>
  );
}

function BookAction({ title, passage }) {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  const { status, loan, hold } = useBookStatus(title);
  const { openReader, borrowAndRead, confirmReturn, confirmLeaveQueue } =
    useLendingActions();
  const joinQueue = useJoinQueue();

  switch (status) {
    case 'onLoan':
      return (
        <ButtonRow>
          <Button
            mode="outlined"
            label={t('return')}
            onPress={() => confirmReturn(loan)}
          />
          <Button
            label={t('read')}
            onPress={() => openReader(title, passage)}
          />
        </ButtonRow>
      );
    case 'ready':
    case 'available':
      return (
        <ServerButton
          label={t('borrow')}
          offlineReason={t('offline.borrow')}
          onPress={() => borrowAndRead(title, passage)}
        />
      );
    case 'waiting':
      return (
        <ServerButton
          mode="outlined"
          label={t('leaveQueue')}
          offlineReason={t('offline.queue')}
          onPress={() => confirmLeaveQueue(hold)}
        />
      );
    case 'withdrawn':
      return (
        <Button
          label={t('common:browseBooks')}
          onPress={() => navigation.navigate(...getBrowseRoute())}
        />
      );
    default:
      return (
        <ServerButton
          label={t('joinQueue')}
          offlineReason={t('offline.queue')}
          onPress={() => joinQueue(title)}
        />
      );
  }
}

export default BookAction;
