import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import DisplaySettings from './DisplaySettings';
import DownloadSettings from './DownloadSettings';
import NotificationSettings from './NotificationSettings';
import SignOutRow from './SignOutRow';

function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('profile:screens.Settings')}>
      <ScrollContent>
        <NotificationSettings />
        <DisplaySettings />
        <DownloadSettings />
        <SectionHeader title={t('account')} />
        <RowGroup>
          <MenuRow
            icon="help-circle-outline"
            label={t('profile:screens.Help')}
            onPress={() => navigation.navigate('Help')}
          />
          <SignOutRow />
          <MenuRow
            isDestructive
            icon="account-remove-outline"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

export default SettingsScreen;
