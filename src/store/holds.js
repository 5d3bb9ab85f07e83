import { useMemo } from 'react';
import { useAtomValue } from 'jotai';

import { createHoldActions } from './account/circulation';
import { useSavedList } from './queries';
import { useAccount } from './StoreContext';

export function useHolds() {
  return useSavedList(['holds'], useAccount().holds);
}

export function useHold(titleId) {
  const holds = useAtomValue(useAccount().holds.activeAtom);
  return holds.find(hold => hold.titleId === titleId) ?? null;
}

export function useHoldActions() {
  const account = useAccount();
  return useMemo(() => createHoldActions(account), [account]);
}
