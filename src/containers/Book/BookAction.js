import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionHint from '../../components/ActionHint';
import Button from '../../components/Button';
import EqualWidthRow from '../../components/EqualWidthRow';
import OnlineButton from '../../components/OnlineButton';
import { useIsOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { getBrowseRoute } from '../../utils/routes';
import { useLendingActions } from '../Lending/useLendingActions';
import { useBookStatus } from './useBookStatus';
import { useJoinQueue } from './useJoinQueue';

function LoanActions({ loan, passage }) {
  const { t } = useTranslation('lending');
  const isOffline = useIsOffline();
  const { openReader, confirmReturn } = useLendingActions();

  return (
    <>
      {isOffline && <ActionHint>{t('offline.return')}</ActionHint>}
      <EqualWidthRow>
        <Button
          mode="outlined"
          label={t('return')}
          isDisabled={isOffline}
          onPress={() => confirmReturn(loan)}
        />
        <Button
          label={t('read')}
          onPress={() => openReader(loan.title, passage)}
        />
      </EqualWidthRow>
    </>
  );
}

function BookAction({ title, passage }) {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const session = useSession();
  const { status, loan, hold } = useBookStatus(title);
  const { borrowAndRead, confirmLeaveQueue } = useLendingActions();
  const joinQueue = useJoinQueue();

  if (status === 'onLoan') {
    return <LoanActions loan={loan} passage={passage} />;
  }
  if (session.status === 'expired' && !isOffline) {
    return (
      <Button
        label={t('auth:expired.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  switch (status) {
    case 'ready':
    case 'available':
      return (
        <OnlineButton
          label={t('borrow')}
          offlineReason={t('offline.borrow')}
          onPress={() => borrowAndRead(title, passage)}
        />
      );
    case 'waiting':
      return (
        <OnlineButton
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
        <OnlineButton
          label={t('joinQueue')}
          offlineReason={t('offline.queue')}
          onPress={() => joinQueue(title)}
        />
      );
  }
}

export default BookAction;
