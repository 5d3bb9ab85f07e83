import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme';

/** The style of scrolling content: a width cap, gutters and the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();

  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}
