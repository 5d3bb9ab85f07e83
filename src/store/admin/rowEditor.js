import { useState } from 'react';

import { useRowQuery } from '../queries';
import { useAccount } from '../StoreContext';
import { invalidateScope } from './invalidation';

function selectChanges(row, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(row[name]),
    ),
  );
}

/**
 * Loads and changes one row of `resource`. Without `rowId` the row is new:
 * `query.data` is undefined until it has been created.
 */
export function useRowEditor(resource, rowId) {
  const { client, queryClient, services } = useAccount();
  // Every attempt sends the same id, so a lost response creates no second row.
  const [id] = useState(() => rowId ?? services.cipher.createUuid());
  const queryKey = ['adminRow', id];
  const query = useRowQuery({
    queryKey,
    fetchRow: () => resource.getRow(client, id),
    findLoadedRow: () =>
      resource.listLoadedRows(queryClient).find(row => row.id === rowId),
    enabled: Boolean(rowId),
    // The saved list is refreshed after a change; a saved row would not be.
    isSaved: false,
  });

  /** Replaces `query.data` with `row`, the server's response to a change. */
  async function storeRow(row) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, row);
    invalidateScope(queryClient, resource.scope);
    return row;
  }

  async function updateRow(changes) {
    return storeRow(await resource.updateRow(client, id, changes));
  }

  /**
   * Sends only the changed fields, because the others may have changed on the
   * server. A repeated creation returns the first attempt's row, so a new row
   * is updated too.
   */
  async function saveRow(fields) {
    const row =
      query.data ?? (await resource.createRow(client, { id, ...fields }));
    return updateRow(selectChanges(row, fields));
  }

  async function deleteRow() {
    await resource.deleteRow(client, id);
    invalidateScope(queryClient, resource.scope);
  }

  return { id, query, storeRow, updateRow, saveRow, deleteRow };
}
