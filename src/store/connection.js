import { useAtomValue } from 'jotai';

import { isOfflineAtom } from './atoms';

export function useIsOffline() {
  return useAtomValue(isOfflineAtom);
}
