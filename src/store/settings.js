import { useMemo } from 'react';
import { useAtomValue } from 'jotai';

import { settingsAtom } from './atoms';
import { useAppStore } from './StoreContext';

export function useSettings() {
  return useAtomValue(settingsAtom);
}

export function useSettingsActions() {
  const { getRuntime } = useAppStore();
  return useMemo(
    () => ({ updateSettings: changes => getRuntime().updateSettings(changes) }),
    [getRuntime],
  );
}
