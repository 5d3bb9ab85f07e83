import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';

/** The padding of a screen's scrolling content: gutters and the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();

  return {
    paddingHorizontal: SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}
