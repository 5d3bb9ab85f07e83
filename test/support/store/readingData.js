import {
  findRow,
  listPendingEntries,
  listVisibleRows,
} from '../../../src/store/database/syncedRows';
import {
  createAnnotationActions,
  createBookmarkActions,
  createReadingActions,
} from '../../../src/store/sync/localWrites';

export const BOOKMARK = { locator: '2', label: 'Page 2', progress: 0.2 };
export const ANNOTATION = {
  locatorRange: '3',
  quote: 'Every ballot',
  colour: 'yellow',
  label: 'Page 3',
  progress: 0.3,
};

export function getReaderActions({ account }, title) {
  return {
    ...createReadingActions(account, title.id),
    ...createBookmarkActions(account, title.id),
    ...createAnnotationActions(account, title.id),
  };
}

export async function readReadingData({ account: { database } }, title) {
  return {
    readingState: await findRow(database, 'readingStates', {
      titleId: title.id,
    }),
    bookmarks: await listVisibleRows(database, 'bookmarks', title.id),
    annotations: await listVisibleRows(database, 'annotations', title.id),
    pendingRowCount: (await listPendingEntries(database)).length,
  };
}

export async function synchronizeInOrder(...apps) {
  for (const app of apps) {
    await app.account.sync.synchronize();
  }
}
