import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import OptionSheet from '../../components/OptionSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSettings, useSettingsActions } from '../../store/settings';

/** Edits the device setting `name`, which takes one of `values`. */
function OptionRow({ name, values }) {
  const { t } = useTranslation('settings');
  const currentValue = useSettings()[name];
  const { updateSettings } = useSettingsActions();
  const saveValue = useAsyncAction(value => updateSettings({ [name]: value }));
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`${name}.label`);

  return (
    <>
      <MenuRow
        label={label}
        value={t(`${name}.${currentValue}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={values.map(value => ({
            value,
            label: t(`${name}.${value}`),
          }))}
          value={currentValue}
          onChange={saveValue.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default OptionRow;
