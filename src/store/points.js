import { useAtomValue } from 'jotai';

import { listPointEntries } from '../api/points';
import { useListQuery, useResourceRefresh } from './queries';
import { useAccount, useStoreEvent } from './StoreContext';

export function usePointsBalance() {
  const { user } = useAccount();
  const query = useResourceRefresh(['account'], user);
  const balance = useAtomValue(user.valueAtom).pointsBalance;
  return { balance, refetch: () => query.refetch() };
}

export function usePointEntries() {
  return useListQuery({
    queryKey: ['points', 'entries'],
    fetchPage: (client, cursor) => listPointEntries(client, { cursor }),
  });
}

/** Calls `handler({points, reason})` when the server awards points. */
export function usePointsAward(handler) {
  useStoreEvent('pointsAward', handler);
}
