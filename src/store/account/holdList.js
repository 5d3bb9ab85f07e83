import { listHolds } from '../../api/holds';
import { fetchAllItems } from '../../api/pagination';
import { loadSavedList } from './savedResource';

function isHoldLapsed(hold, now) {
  return hold.state === 'ready' && Date.parse(hold.expiresAt) <= now;
}

export async function loadHoldList(context) {
  const list = await loadSavedList(context, 'holds', () =>
    fetchAllItems(page => listHolds(context.client, page)),
  );

  return {
    ...list,
    activeAtom: list.createRowsAtom((holds, now) =>
      holds.filter(hold => !isHoldLapsed(hold, now)),
    ),
  };
}
