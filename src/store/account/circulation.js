import { createHold, deleteHold } from '../../api/holds';
import { createLoan, deleteLoan, renewLoan } from '../../api/loans';
import { CIRCULATION_QUERY_ROOTS, invalidateQueryRoots } from './queryCache';

/** Refetches after a refusal too, since a refusal means that the screen is stale. */
function addRefetch({ tasks, queryClient, loans, holds }, action) {
  return async parameter => {
    try {
      return await action(parameter);
    } finally {
      tasks.run(loans.refresh);
      tasks.run(holds.refresh);
      invalidateQueryRoots(queryClient, CIRCULATION_QUERY_ROOTS);
    }
  };
}

export function createLoanActions(context) {
  const { services, client, loans, holds, downloads, reportAward } = context;

  return {
    borrowTitle: addRefetch(context, async titleId => {
      const { pointsAwarded, ...loan } = await createLoan(client, {
        id: services.cipher.createUuid(),
        titleId,
      });
      await loans.putRow(loan);
      await holds.removeRows(hold => hold.titleId === titleId);
      await downloads.startDownload(titleId);
      reportAward(pointsAwarded, 'borrow');
      return loan;
    }),
    returnLoan: addRefetch(context, async ({ id }) => {
      await deleteLoan(client, id);
      await loans.removeRows(loan => loan.id === id);
      await downloads.removeEndedDownloads();
    }),
    renewLoan: addRefetch(context, async loan => {
      const renewedLoan = await renewLoan(client, loan);
      await loans.putRow(renewedLoan);
      return renewedLoan;
    }),
  };
}

export function createHoldActions(context) {
  const { services, client, holds } = context;

  return {
    joinQueue: addRefetch(context, async titleId => {
      const hold = await createHold(client, {
        id: services.cipher.createUuid(),
        titleId,
      });
      await holds.putRow(hold);
      return hold;
    }),
    leaveQueue: addRefetch(context, async ({ id }) => {
      await deleteHold(client, id);
      await holds.removeRows(hold => hold.id === id);
    }),
  };
}
