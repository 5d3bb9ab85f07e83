import { useMemo } from 'react';

import { createHoldActions } from './account/circulation';
import { useSavedList } from './queries';
import { useAccount } from './StoreContext';

export function useHolds() {
  return useSavedList(['holds'], useAccount().holds);
}

export function useHold(titleId) {
  return useHolds().items.find(hold => hold.titleId === titleId) ?? null;
}

export function useHoldActions() {
  const account = useAccount();
  return useMemo(() => createHoldActions(account), [account]);
}
