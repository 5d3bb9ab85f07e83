import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Caption from '../../../components/Caption';
import Notice from '../../../components/Notice';
import Segments from '../../../components/Segments';
import FontPicker from './FontPicker';
import ModeSegments from './ModeSegments';
import PageThemePicker from './PageThemePicker';
import PercentStepper from './PercentStepper';

const FONT_SIZE_RANGE = { min: 80, max: 200, step: 10 };
const LINE_SPACINGS = ['tight', 'normal', 'wide'];

function TextSettings({ settings, isFixedLayout, onChange }) {
  const { t } = useTranslation('reader');
  const theme = useTheme();

  const pageThemePicker = (
    <PageThemePicker
      value={theme.pageTheme}
      onChange={pageTheme => onChange({ pageTheme })}
    />
  );

  if (isFixedLayout) {
    return (
      <>
        <Notice
          tone="neutral"
          icon="information-outline"
          message={t('settings.fixedLayout')}
        />
        {pageThemePicker}
      </>
    );
  }
  return (
    <>
      <PercentStepper
        value={settings.fontSize}
        range={FONT_SIZE_RANGE}
        decrease={{
          icon: 'format-font-size-decrease',
          label: t('settings.smallerText'),
        }}
        increase={{
          icon: 'format-font-size-increase',
          label: t('settings.largerText'),
        }}
        onChange={fontSize => onChange({ fontSize })}
      />
      <FontPicker
        value={settings.fontFamily}
        onChange={fontFamily => onChange({ fontFamily })}
      />
      {pageThemePicker}
      <Caption>{t('settings.lineSpacing')}</Caption>
      <Segments
        role="radio"
        label={t('settings.lineSpacing')}
        options={LINE_SPACINGS.map(value => ({
          value,
          label: t(`settings.lineSpacings.${value}`),
        }))}
        value={settings.lineSpacing}
        onChange={lineSpacing => onChange({ lineSpacing })}
      />
      <ModeSegments
        value={settings.mode}
        onChange={mode => onChange({ mode })}
      />
    </>
  );
}

export default TextSettings;
