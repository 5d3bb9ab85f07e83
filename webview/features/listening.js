import { getElementLanguage } from '../book/language';
import { sendMessage } from '../bridge';
import { findAdjacentSection } from '../navigation/destinations';
import { isElement } from '../text/ranges';
import { listSentences } from '../text/sentences';
import { getTextIndex } from '../text/TextIndex';

const STEPS = { previous: -1, current: 0, next: 1 };

export function createListening({ book, view, marks }) {
  const sentencesByDocument = new WeakMap();
  let markedSentence = null;

  function getSentences() {
    const { doc } = view.location;
    if (!sentencesByDocument.has(doc)) {
      sentencesByDocument.set(
        doc,
        listSentences(doc, getElementLanguage(doc.body)),
      );
    }
    return sentencesByDocument.get(doc);
  }

  function getVisibleSpan() {
    const { doc, visibleRange, point } = view.location;
    const textIndex = getTextIndex(doc);
    const { start, end } = textIndex.getSpan(visibleRange);
    return { start: Math.min(start, textIndex.getStart(point)), end };
  }

  function isPartlyVisible(sentence) {
    const { start, end } = getVisibleSpan();
    return sentence.end > start && sentence.start < end;
  }

  /** Opens the nearest section with text in the direction of `step`, and returns its nearest sentence. */
  async function enterAdjacentSection(step) {
    let index = findAdjacentSection(book, view.location.index, step);
    for (; index !== null; index = findAdjacentSection(book, index, step)) {
      const hasText =
        !book.sections[index].isImage &&
        getTextIndex(await book.loadDocument(index)).text.trim();
      if (hasText) {
        await view.moveTo({ index }, 'turn');
        const sentence = getSentences().at(step > 0 ? 0 : -1);
        if (sentence) {
          return sentence;
        }
      }
    }
    return null;
  }

  async function findSentence(step) {
    const sentences = getSentences();
    const markedIndex = sentences.indexOf(markedSentence);
    if (markedIndex < 0 || !isPartlyVisible(markedSentence)) {
      const offset = getTextIndex(view.location.doc).getStart(
        view.location.point,
      );
      return (
        sentences.find(sentence => sentence.end > offset) ??
        enterAdjacentSection(1)
      );
    }
    const sentence =
      sentences[markedIndex + step] ?? (await enterAdjacentSection(step));
    // Skipping back from the book's first sentence repeats it.
    return sentence ?? (step < 0 ? getSentences()[0] : null);
  }

  async function showSentence(sentence) {
    const { index, isScrolled } = view.location;
    const isCutOff = isScrolled && sentence.end > getVisibleSpan().end;
    if (isCutOff || !isPartlyVisible(sentence)) {
      await view.moveTo(
        { index, findRange: doc => getTextIndex(doc).createRange(sentence) },
        'turn',
      );
    }
  }

  function describeSentence({ text, start, end }) {
    // The element around the whole sentence decides, so a foreign first word does not change the voice.
    const range = getTextIndex(view.location.doc).createRange({
      start,
      end: end - 1,
    });
    const container = range.commonAncestorContainer;
    return {
      text,
      language: getElementLanguage(
        isElement(container) ? container : container.parentElement,
      ),
    };
  }

  function markSentence(sentence) {
    markedSentence = sentence;
    marks.setGroup('passage', []);
    marks.setGroup('sentence', sentence ? [sentence] : []);
  }

  return {
    async selectSentence(direction) {
      const sentence = await findSentence(STEPS[direction]);
      if (sentence) {
        await showSentence(sentence);
      }
      markSentence(sentence);
      sendMessage('sentenceSelected', {
        sentence: sentence ? describeSentence(sentence) : null,
      });
    },
    clearSentence: () => markSentence(null),
  };
}
