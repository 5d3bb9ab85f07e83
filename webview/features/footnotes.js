import { findFragment } from '../navigation/destinations';
import { selectContents } from '../text/ranges';
import { BLOCK_SELECTOR, TextIndex } from '../text/TextIndex';

const NOTE_REFERENCE = '[*|type~="noteref"], [role~="doc-noteref"]';
const BACKLINK = '[*|type~="backlink"], [role~="doc-backlink"]';
// A number, a letter, or asterisks, daggers and section signs, with optional brackets.
const NOTE_MARKER = /^[[(]?(\d{1,4}|[a-z]|[*\u2020\u2021\u00a7]+)[\])]?$/i;

/** EPUB 2 has no markup for note references, so a raised or bracketed marker is taken as one. */
function hasNoteMarker(link) {
  const label = link.textContent.trim();
  const isRaised = [link, link.parentElement, ...link.children].some(
    element =>
      link.ownerDocument.defaultView.getComputedStyle(element).verticalAlign ===
      'super',
  );
  return NOTE_MARKER.test(label) && (isRaised || /^\W/.test(label));
}

/** A note starts with its marker, whereas a link back from the note lands inside a paragraph. */
function isAtBlockStart(element, block) {
  const range = selectContents(block);
  range.setEnd(element, 0);
  return range.toString().trim() === '';
}

function findNoteBlock(element) {
  const block = element.closest(BLOCK_SELECTOR);
  return block?.matches('body, section, h1, h2, h3, h4, h5, h6') ? null : block;
}

/** Returns the text of the note that `link` refers to, or null when it is an ordinary link. */
export async function readFootnote(book, link, { index, fragment }) {
  const isDeclared = link.matches(NOTE_REFERENCE);
  if (!fragment || !(isDeclared || hasNoteMarker(link))) {
    return null;
  }
  const element = findFragment(await book.loadDocument(index), fragment);
  const block = element && findNoteBlock(element);
  if (!block || !(isDeclared || isAtBlockStart(element, block))) {
    return null;
  }
  const note = block.cloneNode(true);
  note.querySelectorAll(BACKLINK).forEach(backlink => backlink.remove());
  const textIndex = new TextIndex(note);
  return (
    textIndex.getText({ start: 0, end: textIndex.text.length }, '\n\n') || null
  );
}
