import { CodedError } from '../../api/errors';
import { truncateText } from '../../utils/truncateText';
import { invalidateQueryRoots } from '../account/queryCache';
import { findRow, upsertRow } from '../database/syncedRows';
import { parseTimestamp, selectTextSettings } from './mergeRows';

const MAX_LABEL_LENGTH = 1000;
const MAX_PASSAGE_LENGTH = 10_000;

/**
 * Applies `getChanges(storedRow)` and queues the row for sync. The timestamp
 * exceeds the stored one, so an edit always beats the version that it replaces.
 */
async function writeRow(
  { database, clock, sync },
  { collection, key, timestampName = 'updatedAt' },
  getChanges,
) {
  const row = await database.runTransaction(async transaction => {
    const storedRow = (await findRow(transaction, collection, key)) ?? {
      ...key,
      pendingChangeCount: 0,
    };
    const time = Math.max(
      clock.getNow(),
      parseTimestamp(storedRow[timestampName]) + 1,
    );
    return upsertRow(transaction, collection, {
      ...storedRow,
      ...getChanges(storedRow),
      [timestampName]: new Date(time).toISOString(),
      pendingChangeCount: storedRow.pendingChangeCount + 1,
    });
  });
  sync.scheduleSync();
  return row;
}

/** Shortens the book's text to the server's limits, but never the user's note. */
function applyLengthLimits({ label, quote, ...fields }) {
  if (fields.note?.length > MAX_PASSAGE_LENGTH) {
    throw new CodedError(
      'validation_error',
      `note.length=${fields.note.length}, limit=${MAX_PASSAGE_LENGTH}`,
    );
  }
  return {
    ...fields,
    ...(typeof label === 'string' && {
      label: truncateText(label, MAX_LABEL_LENGTH),
    }),
    ...(typeof quote === 'string' && {
      quote: truncateText(quote, MAX_PASSAGE_LENGTH),
    }),
  };
}

async function writeListedRow(context, collection, id, fields) {
  const changes = applyLengthLimits(fields);
  const row = await writeRow(
    context,
    { collection, key: { id } },
    () => changes,
  );
  await invalidateQueryRoots(context.queryClient, [collection]);
  return row;
}

/** These actions invalidate no query, so a page turn re-renders nothing. */
export function createReadingActions(context, titleId) {
  const target = { collection: 'readingStates', key: { titleId } };

  return {
    async savePosition({ locator, progress }) {
      await writeRow(context, target, ({ maxProgress }) => ({
        locator,
        progress,
        maxProgress: Math.max(maxProgress ?? 0, progress),
      }));
    },
    async saveTextSettings(settings) {
      await writeRow(
        context,
        { ...target, timestampName: 'settingsUpdatedAt' },
        () => selectTextSettings(settings),
      );
    },
  };
}

export function createBookmarkActions(context, titleId) {
  const { services, clock } = context;
  const writeBookmark = (id, changes) =>
    writeListedRow(context, 'bookmarks', id, changes);

  return {
    addBookmark: ({ locator, label, progress }) =>
      writeBookmark(services.cipher.createUuid(), {
        titleId,
        locator,
        label,
        progress,
        createdAt: new Date(clock.getNow()).toISOString(),
      }),
    removeBookmark: id => writeBookmark(id, { deleted: true }),
  };
}

export function createAnnotationActions(context, titleId) {
  const writeAnnotation = (id, changes) =>
    writeListedRow(context, 'annotations', id, changes);

  return {
    addAnnotation: fields =>
      writeAnnotation(context.services.cipher.createUuid(), {
        ...fields,
        titleId,
      }),
    // Restores a row that another device deleted while its note was being typed.
    updateAnnotation: (id, changes) =>
      writeAnnotation(id, { ...changes, deleted: false }),
    removeAnnotation: id => writeAnnotation(id, { deleted: true }),
  };
}
