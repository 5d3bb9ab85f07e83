import { replaceEqualDeep } from '@tanstack/react-query';
import { atom } from 'jotai';

import { coalesceCalls } from '../../utils/coalesceCalls';
import { createStableAtom, timeAtom } from '../atoms';
import { readProperty, writeProperty } from '../database/properties';

/**
 * A server value that downloads and reminders depend on, so it lives outside
 * the query cache. The value is null until the first response.
 */
export async function loadSavedResource(
  { store, tasks, database },
  name,
  fetchValue,
) {
  const valueAtom = atom(await readProperty(database, name));
  const enqueueRefresh = coalesceCalls(refreshValue);
  let updateCount = 0;
  let latestRefresh = null;
  let pendingRefreshCount = 0;

  function saveValue(value) {
    store.set(valueAtom, previous => replaceEqualDeep(previous, value));
    // The server holds the value, so a full disk must not fail the action.
    return tasks.run(() => writeProperty(database, name, value));
  }

  // A response that predates a local update would undo it, so it is fetched again.
  async function refreshValue() {
    const initialUpdateCount = updateCount;
    const value = await fetchValue();
    await (updateCount === initialUpdateCount
      ? saveValue(value)
      : refreshValue());
  }

  function refresh() {
    pendingRefreshCount += 1;
    latestRefresh = enqueueRefresh().finally(() => {
      pendingRefreshCount -= 1;
    });
    return latestRefresh;
  }

  return {
    valueAtom,
    refresh,
    /** For callers that know of no change, and so can use a request in flight. */
    shareRefresh: () => (pendingRefreshCount > 0 ? latestRefresh : refresh()),
    update(getNextValue) {
      updateCount += 1;
      return saveValue(getNextValue(store.get(valueAtom)));
    },
  };
}

/** A saved resource whose value is a list with at most one row for each title. */
export async function loadSavedList(context, name, fetchRows) {
  const { valueAtom, refresh, shareRefresh, update } = await loadSavedResource(
    context,
    name,
    fetchRows,
  );

  return {
    valueAtom,
    refresh,
    shareRefresh,
    putRow: row =>
      update(rows => [
        ...(rows ?? []).filter(({ titleId }) => titleId !== row.titleId),
        row,
      ]),
    removeRows: isRemoved =>
      update(rows => (rows ?? []).filter(row => !isRemoved(row))),
    /** Derives an atom from `selectRows(rows, now)`. */
    createRowsAtom: selectRows =>
      createStableAtom(get => selectRows(get(valueAtom) ?? [], get(timeAtom))),
  };
}
