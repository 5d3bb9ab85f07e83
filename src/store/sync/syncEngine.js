import { exchangeChanges } from '../../api/sync';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { invalidateQueryRoots } from '../account/queryCache';
import { listPendingEntries } from '../database/syncedRows';
import {
  applyResponse,
  readCheckpoint,
  resetCheckpoint,
} from './applyResponse';
import { buildRequest, splitIntoBatches } from './batches';
import { createRemoteChanges } from './remoteChanges';

const SYNC_DELAY_MS = 2000;

export function createSyncEngine({
  store,
  database,
  client,
  queryClient,
  clock,
  tasks,
  reportAward,
}) {
  const remoteChanges = createRemoteChanges(store);
  let syncTimer = null;

  function publishChanges(changes) {
    changes
      .filter(change => change.collection === 'readingStates')
      .forEach(remoteChanges.recordReadingState);
    invalidateQueryRoots(
      queryClient,
      changes.map(change => change.collection),
    );
  }

  async function exchangeAllChanges() {
    const batches = splitIntoBatches(await listPendingEntries(database));
    let hasMore = true;
    while (hasMore || batches.length > 0) {
      const batch = batches.shift() ?? [];
      const { cursor, databaseId } = await readCheckpoint(database);
      const response = await exchangeChanges(
        client,
        buildRequest(cursor, batch),
      );
      clock.setServerTime(Date.parse(response.serverTime));
      reportAward(response.pointsAwarded, 'finish');

      if (databaseId !== null && databaseId !== response.databaseId) {
        await resetCheckpoint(database, response.databaseId);
        await exchangeAllChanges();
        return;
      }
      publishChanges(await applyResponse(database, batch, response));
      hasMore = response.hasMore;
    }
  }

  const synchronize = coalesceCalls(exchangeAllChanges);

  function cancelScheduledSync() {
    clearTimeout(syncTimer);
    syncTimer = null;
  }

  /** Writes within the delay share one request. */
  function scheduleSync() {
    syncTimer ??= setTimeout(() => {
      syncTimer = null;
      tasks.run(flushChanges);
    }, SYNC_DELAY_MS);
  }

  /** Tries to send the pending rows, and returns the number that remain unsent. */
  async function flushChanges() {
    const countPendingRows = async () =>
      (await listPendingEntries(database)).length;
    if ((await countPendingRows()) === 0) {
      return 0;
    }
    await tasks.run(synchronize);
    return countPendingRows();
  }

  return {
    remoteChanges,
    synchronize,
    flushChanges,
    scheduleSync,
    cancelScheduledSync,
  };
}
