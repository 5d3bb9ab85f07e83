import { useTranslation } from 'react-i18next';

import SwitchRow from '../../components/SwitchRow';
import { useSettings, useSettingsActions } from '../../store/settings';

/** Edits the boolean device setting `name`. */
function ToggleRow({ name }) {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const { updateSettings } = useSettingsActions();

  return (
    <SwitchRow
      label={t(`${name}.label`)}
      description={t(`${name}.description`)}
      value={settings[name]}
      onChange={value => updateSettings({ [name]: value })}
    />
  );
}

export default ToggleRow;
