import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import SwitchRow from '../../components/SwitchRow';
import { useIsOffline } from '../../store/connection';
import { useAccountActions, useSession } from '../../store/session';
import PermissionHelp from './PermissionHelp';

const TOPICS = ['queue', 'due', 'events'];

function NotificationSettings() {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  const { pushEnabled } = useSession().user;
  const { updateAccount } = useAccountActions();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <PermissionHelp />
      <RowGroup>
        {TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            label={t(`notifications.${topic}.label`)}
            description={t(`notifications.${topic}.description`)}
            value={pushEnabled[topic]}
            isDisabled={isOffline}
            onChange={isEnabled =>
              updateAccount({ pushEnabled: { [topic]: isEnabled } })
            }
          />
        ))}
      </RowGroup>
      {isOffline && <Caption>{t('notifications.offline')}</Caption>}
    </>
  );
}

export default NotificationSettings;
