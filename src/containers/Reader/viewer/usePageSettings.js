import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../../ServicesContext';
import { HIGHLIGHT_COLORS } from '../../../theme';
import { useReader } from '../ReaderContext';

/** Returns the protocol's `settings`; the object changes only with its values. */
export function usePageSettings() {
  const { useFontScale } = useServices().accessibility;
  const { settings, isAnnotationEnabled, isScreenReaderEnabled } = useReader();
  const theme = useTheme();
  const fontScale = useFontScale();
  const isMotionReduced = useReducedMotion();

  return useMemo(
    () => ({
      textScale: (settings.fontSize / 100) * fontScale,
      fontFamily: settings.fontFamily,
      lineSpacing: settings.lineSpacing,
      mode: settings.mode,
      colors: {
        background: theme.colors.page,
        text: theme.colors.onPage,
        link: theme.colors.primary,
        mark: theme.colors.accent,
        highlights: HIGHLIGHT_COLORS,
      },
      isDark: theme.dark,
      isAnnotationEnabled,
      isScreenReaderEnabled,
      isMotionReduced,
    }),
    [
      settings,
      fontScale,
      theme,
      isAnnotationEnabled,
      isScreenReaderEnabled,
      isMotionReduced,
    ],
  );
}
