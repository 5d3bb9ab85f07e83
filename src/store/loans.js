import { useMemo } from 'react';
import { useAtomValue } from 'jotai';

import { listLoans } from '../api/loans';
import { createLoanActions } from './account/circulation';
import { useListQuery, useSavedList } from './queries';
import { useAccount } from './StoreContext';

export function useLoans() {
  return useSavedList(['loans'], useAccount().loans);
}

/** Sends no request, because every row of a list of titles calls it. */
export function useLoan(titleId) {
  const loans = useAtomValue(useAccount().loans.activeAtom);
  return loans.find(loan => loan.titleId === titleId) ?? null;
}

/** Loans that passed `dueAt` on this device and that the server has not yet reported as ended. */
export function useExpiredLoans() {
  return useAtomValue(useAccount().loans.expiredAtom);
}

export function useLoanHistory() {
  return useListQuery({
    queryKey: ['loanHistory'],
    fetchPage: (client, cursor) =>
      listLoans(client, { state: 'ended', cursor }),
  });
}

export function useLoanActions() {
  const account = useAccount();
  return useMemo(() => createLoanActions(account), [account]);
}

/** For list rows: unlike `useLoan`, it sends no request when it mounts. */
export function useIsOnLoan(titleId) {
  const loans = useAtomValue(useAccount().loans.activeAtom);
  return loans.some(loan => loan.titleId === titleId);
}
