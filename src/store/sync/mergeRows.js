export function selectPosition({ locator, progress }) {
  return { locator, progress };
}

export function selectTextSettings({
  fontSize = null,
  fontFamily = null,
  mode = null,
  lineSpacing = null,
  pageTheme = null,
}) {
  return { fontSize, fontFamily, mode, lineSpacing, pageTheme };
}

export function parseTimestamp(timestamp) {
  return timestamp ? Date.parse(timestamp) : -Infinity;
}

// On a tie the server keeps its row, so the device must prefer that row too.
function selectLaterRow(localRow, serverRow, timestampName) {
  return parseTimestamp(localRow[timestampName]) >
    parseTimestamp(serverRow[timestampName])
    ? localRow
    : serverRow;
}

function mergeReadingStates(localRow, serverRow) {
  const positionRow = selectLaterRow(localRow, serverRow, 'updatedAt');
  const settingsRow = selectLaterRow(localRow, serverRow, 'settingsUpdatedAt');
  return {
    titleId: localRow.titleId,
    maxProgress: Math.max(
      localRow.maxProgress ?? 0,
      serverRow.maxProgress ?? 0,
    ),
    ...selectPosition(positionRow),
    updatedAt: positionRow.updatedAt,
    ...selectTextSettings(settingsRow),
    settingsUpdatedAt: settingsRow.settingsUpdatedAt,
  };
}

/**
 * Returns the row to store. Timestamps are compared only against unsent changes:
 * the server may have clamped the timestamp of a row that it has acknowledged.
 */
export function mergeRows(collection, localRow, serverRow) {
  const pendingChangeCount = localRow?.pendingChangeCount ?? 0;
  if (pendingChangeCount === 0) {
    return { ...serverRow, pendingChangeCount };
  }
  const mergedRow =
    collection === 'readingStates'
      ? mergeReadingStates(localRow, serverRow)
      : selectLaterRow(localRow, serverRow, 'updatedAt');
  return { ...mergedRow, pendingChangeCount };
}
