import { atom } from 'jotai';

import { selectPosition, selectTextSettings } from './mergeRows';

function hasEqualSettings(firstRow, secondRow) {
  return (
    JSON.stringify(selectTextSettings(firstRow)) ===
    JSON.stringify(selectTextSettings(secondRow))
  );
}

/** Holds `{position, settings}` by title id, as another device wrote them, for the open Reader. */
export function createRemoteChanges(store) {
  const valueAtom = atom({});

  function updateTitle(titleId, changes) {
    store.set(valueAtom, value => ({
      ...value,
      [titleId]: { ...value[titleId], ...changes },
    }));
  }

  return {
    valueAtom,
    recordReadingState({ previousRow = {}, row }) {
      if (row.locator !== null && row.locator !== previousRow.locator) {
        updateTitle(row.titleId, { position: selectPosition(row) });
      }
      if (!hasEqualSettings(row, previousRow)) {
        updateTitle(row.titleId, { settings: selectTextSettings(row) });
      }
    },
    clearPosition: titleId => updateTitle(titleId, { position: null }),
    clearSettings: titleId => updateTitle(titleId, { settings: null }),
  };
}
