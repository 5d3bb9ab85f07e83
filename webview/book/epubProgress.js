import { SectionProgress } from 'foliate-js/progress.js';

import { selectContents } from '../text/ranges';
import { getTextIndex } from '../text/TextIndex';

// At exactly 0 and 1, SectionProgress returns the outermost section even when it is non-linear.
const PROGRESS_MARGIN = 1e-9;
const MAX_WORD_LENGTH = 30;

function findWordStart(text, offset) {
  const precedingText = text.slice(
    Math.max(0, offset - MAX_WORD_LENGTH),
    offset,
  );
  return offset - /\S*$/.exec(precedingText)[0].length;
}

/** Weighs sections by file size and positions within one by text offset, so progress does not depend on layout. */
export function createEpubProgress(sections, isFixedLayout) {
  const sectionProgress = new SectionProgress(
    sections.map(({ linear, size }) => ({
      linear,
      size: isFixedLayout ? 1 : Math.max(size, 1),
    })),
  );

  return {
    getProgress(index, range) {
      const fraction = range
        ? getTextIndex(range.startContainer.ownerDocument).getFraction(range)
        : 0;
      return sectionProgress.getProgress(index, fraction).fraction;
    },

    resolveProgress(progress) {
      const [index, fraction] = sectionProgress.getSection(
        Math.min(Math.max(progress, PROGRESS_MARGIN), 1 - PROGRESS_MARGIN),
      );
      function findRange(doc) {
        const textIndex = getTextIndex(doc);
        const offset = findWordStart(
          textIndex.text,
          Math.round(fraction * textIndex.text.length),
        );
        return offset === 0
          ? selectContents(doc.body)
          : textIndex.createRange({ start: offset, end: offset });
      }
      return { index, findRange };
    },
  };
}
