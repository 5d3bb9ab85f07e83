import { useTranslation } from 'react-i18next';

import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import OptionRow from './OptionRow';
import ToggleRow from './ToggleRow';

function DisplaySettings() {
  const { t } = useTranslation('settings');

  return (
    <>
      <SectionHeader title={t('display')} />
      <RowGroup>
        <OptionRow name="defaultReadingMode" values={['paged', 'scroll']} />
        <OptionRow name="appearance" values={['system', 'light', 'dark']} />
        <ToggleRow name="highContrast" />
      </RowGroup>
    </>
  );
}

export default DisplaySettings;
