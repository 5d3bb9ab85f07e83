import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import Segments from '../../../components/Segments';
import Sheet from '../../../components/Sheet';
import { useReader } from '../ReaderContext';
import ModeSegments from './ModeSegments';
import PercentStepper from './PercentStepper';
import TextSettings from './TextSettings';

const ZOOM_RANGE = { min: 100, max: 300, step: 25 };

function SettingsSheet({ onClose }) {
  const { t } = useTranslation('reader');
  const reader = useReader();
  const { settings, updateSettings, isPdf, isScan, isPdfPageView } = reader;

  return (
    <Sheet
      title={t(isPdfPageView ? 'toolbar.zoom' : 'toolbar.text')}
      isBackdropClear
      onClose={onClose}>
      {isPdfPageView ? (
        <>
          <PercentStepper
            value={reader.zoom}
            range={ZOOM_RANGE}
            decrease={{ icon: 'minus', label: t('settings.zoomOut') }}
            increase={{ icon: 'plus', label: t('settings.zoomIn') }}
            onChange={reader.setZoom}
          />
          <ModeSegments
            value={settings.mode}
            onChange={mode => updateSettings({ mode })}
          />
        </>
      ) : (
        <TextSettings
          settings={settings}
          isFixedLayout={reader.publication.isFixedLayout}
          onChange={updateSettings}
        />
      )}
      {isPdf && !isScan && (
        <Segments
          role="radio"
          label={t('settings.pdfView')}
          options={[
            { value: false, label: t('settings.originalPages') },
            { value: true, label: t('settings.textView') },
          ]}
          value={reader.isTextView}
          onChange={reader.setIsTextView}
        />
      )}
      {isScan && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={t('settings.scan')}
        />
      )}
    </Sheet>
  );
}

export default SettingsSheet;
