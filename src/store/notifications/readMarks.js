import { atom } from 'jotai';

import { markNotificationsRead } from '../../api/notifications';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { invalidateQueryRoots } from '../account/queryCache';
import { readProperty, writeProperty } from '../database/properties';

const UNSENT_IDS_PROPERTY = 'unsentReadIds';
const MAX_IDS_PER_REQUEST = 100;

/** Marks notifications as read on the device first, and queues the marks for the server. */
export async function loadReadMarks({
  store,
  database,
  client,
  queryClient,
  tasks,
}) {
  const unsentIds = new Set(await readProperty(database, UNSENT_IDS_PROPERTY));
  const readIdsAtom = atom([...unsentIds]);
  const saveUnsentIds = () =>
    writeProperty(database, UNSENT_IDS_PROPERTY, [...unsentIds]);

  const sendMarks = coalesceCalls(async () => {
    while (unsentIds.size > 0) {
      const ids = [...unsentIds].slice(0, MAX_IDS_PER_REQUEST);
      await markNotificationsRead(client, ids);
      ids.forEach(id => unsentIds.delete(id));
      await saveUnsentIds();
      invalidateQueryRoots(queryClient, ['notifications']);
    }
  });

  async function markRead(ids) {
    if (ids.length === 0) {
      return;
    }
    ids.forEach(id => unsentIds.add(id));
    store.set(readIdsAtom, readIds => [...readIds, ...ids]);
    await saveUnsentIds();
    tasks.run(sendMarks);
  }

  return { readIdsAtom, markRead, sendMarks };
}
