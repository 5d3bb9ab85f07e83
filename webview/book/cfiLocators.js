import * as CFI from 'foliate-js/epubcfi.js';

/** Captures the step that selects the spine item: 8 in `epubcfi(/6/8!/4/2)`. */
const SPINE_STEP = /^epubcfi\(\/\d+(?:\[[^\]]*\])?\/(\d+)/;

function getSpineStep(cfi) {
  return SPINE_STEP.exec(cfi)?.[1];
}

function findCfiRange(doc, cfi) {
  const parts = CFI.parse(cfi);
  (parts.parent ?? parts).shift();
  try {
    return CFI.toRange(doc, parts);
  } catch {
    // foliate-js throws when a step or an offset is absent, as after the book's file is replaced.
    return null;
  }
}

export function createCfiLocators(sections) {
  return {
    createLocator: (index, range) =>
      CFI.joinIndir(sections[index].cfi, CFI.fromRange(range)),

    resolveLocator(locator) {
      const spineStep = getSpineStep(locator);
      const index = sections.findIndex(
        section => getSpineStep(section.cfi) === spineStep,
      );
      return index < 0
        ? null
        : { index, findRange: doc => findCfiRange(doc, locator) };
    },
  };
}
