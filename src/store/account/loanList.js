import { listLoans } from '../../api/loans';
import { fetchAllItems } from '../../api/pagination';
import { loadSavedList } from './savedResource';

export function isLoanExpired(loan, now) {
  return Date.parse(loan.dueAt) <= now;
}

/** The loans that the server last reported as active, split by the trusted clock. */
export async function loadLoanList(context) {
  const { store, client } = context;
  const list = await loadSavedList(context, 'loans', () =>
    fetchAllItems(page => listLoans(client, { ...page, state: 'active' })),
  );
  const activeAtom = list.createRowsAtom((loans, now) =>
    loans
      .filter(loan => !isLoanExpired(loan, now))
      .sort(
        (first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt),
      ),
  );

  return {
    ...list,
    activeAtom,
    expiredAtom: list.createRowsAtom((loans, now) =>
      loans.filter(loan => isLoanExpired(loan, now)),
    ),
    findActiveLoan: titleId =>
      store.get(activeAtom).find(loan => loan.titleId === titleId),
  };
}
