import { isOfflineAtom } from '../atoms';
import { findRow } from '../database/syncedRows';
import { selectTextSettings } from './mergeRows';

// A position that arrives later than this is offered instead of applied.
const SYNC_TIMEOUT_MS = 500;

function waitForSync({ tasks, sync }) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    tasks.run(sync.synchronize).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export async function loadInitialReadingState(context, titleId) {
  const { store, database, sync } = context;
  if (!store.get(isOfflineAtom)) {
    await waitForSync(context);
  }

  const row = (await findRow(database, 'readingStates', { titleId })) ?? {};
  sync.remoteChanges.clearPosition(titleId);
  sync.remoteChanges.clearSettings(titleId);
  return {
    locator: row.locator ?? null,
    progress: row.progress ?? 0,
    ...selectTextSettings(row),
  };
}
