import {
  listAdminRedemptions,
  updateRedemption,
} from '../../api/admin/redemptions';
import { useListQuery } from '../queries';
import { useAccount } from '../StoreContext';
import { invalidateScope } from './invalidation';

export function useAdminRedemptions(state) {
  return useListQuery({
    queryKey: ['adminRedemptions', state],
    fetchPage: (client, cursor) =>
      listAdminRedemptions(client, { state, cursor }),
    // A saved copy would keep a reader's name after their account is deleted.
    isSaved: false,
  });
}

export function useRedemptionActions() {
  const { client, queryClient } = useAccount();

  async function decideRedemption(redemptionId, state) {
    try {
      await updateRedemption(client, redemptionId, { state });
    } finally {
      // After a refusal the list is stale too: another librarian has decided.
      invalidateScope(queryClient, 'rewards');
    }
  }

  return { decideRedemption };
}
