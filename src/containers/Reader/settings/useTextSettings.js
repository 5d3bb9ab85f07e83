import { useMemo, useState } from 'react';

import { useToast } from '../../../components/useToast';
import {
  useReadingActions,
  useRemoteTextSettings,
} from '../../../store/readingState';
import { useSettings } from '../../../store/settings';

/** A stored value is null until the user changes a setting of this book. */
export function useTextSettings({
  titleId,
  storedSettings,
  isScreenReaderEnabled,
}) {
  const { defaultReadingMode } = useSettings();
  const { saveTextSettings } = useReadingActions(titleId);
  const { showError } = useToast();
  const [chosenSettings, setChosenSettings] = useState(storedSettings);
  const defaultMode = isScreenReaderEnabled ? 'scroll' : defaultReadingMode;

  useRemoteTextSettings(titleId, setChosenSettings);

  const settings = useMemo(
    () => ({
      fontSize: chosenSettings.fontSize ?? 100,
      fontFamily: chosenSettings.fontFamily ?? 'serif',
      lineSpacing: chosenSettings.lineSpacing ?? 'normal',
      mode: chosenSettings.mode ?? defaultMode,
      pageTheme: chosenSettings.pageTheme,
    }),
    [chosenSettings, defaultMode],
  );

  function updateSettings(changes) {
    const nextSettings = { ...settings, ...changes };
    setChosenSettings(nextSettings);
    saveTextSettings(nextSettings).catch(showError);
  }

  return { settings, updateSettings };
}
