import { useTranslation } from 'react-i18next';

import Segments from '../../../components/Segments';

export const MODE_ICONS = {
  paged: 'gesture-swipe-horizontal',
  scroll: 'gesture-swipe-vertical',
};

function ModeSegments({ value, onChange }) {
  const { t } = useTranslation('reader');

  return (
    <Segments
      role="radio"
      label={t('settings.mode')}
      options={Object.entries(MODE_ICONS).map(([mode, icon]) => ({
        value: mode,
        label: t(`settings.modes.${mode}`),
        icon,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export default ModeSegments;
