import { useHold } from '../../store/holds';
import { useLoan } from '../../store/loans';

function getStatus(title, loan, hold) {
  if (loan) {
    return 'onLoan';
  }
  if (hold) {
    return hold.state;
  }
  if (!title.active) {
    return 'withdrawn';
  }
  return title.copiesAvailable > 0 ? 'available' : 'unavailable';
}

/**
 * `status` is 'onLoan', 'ready', 'waiting', 'withdrawn', 'available' or
 * 'unavailable', as the signed-in user sees the title.
 */
export function useBookStatus(title) {
  const loan = useLoan(title.id);
  const hold = useHold(title.id);

  return { status: getStatus(title, loan, hold), loan, hold };
}
