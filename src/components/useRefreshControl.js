import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useAsyncAction } from './useAsyncAction';

/** Returns the `refreshControl` element, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { run, isBusy } = useAsyncAction(onRefresh);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
