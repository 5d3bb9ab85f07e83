import { getTextIndex } from './TextIndex';

const UNSPOKEN_ELEMENTS = ['noteref', 'pagebreak', 'backlink']
  .map(type => `[*|type~="${type}"], [role~="doc-${type}"]`)
  .join(', ');
const ABBREVIATION_END =
  /(^|[\s.(])(\p{Lu}|Mrs?|Ms|Dr|Prof|St|Art|Sec|vs?)\.[^\S\n]*$/u;
const SPEAKABLE_CHARACTER = /[\p{L}\p{N}]/u;
// Android's speech engine refuses long texts, so a longer sentence is cut at a space.
const UTTERANCE = /\S(?:.{0,998}\S)?(?!\S)|\S{1,1000}/g;

/** Returns the chapter's indexed text, with spaces in place of hidden text, note numbers and page numbers. */
function getSpokenText(doc) {
  const { text, segments } = getTextIndex(doc);
  let spokenText = '';
  for (const { node, start } of segments) {
    const parent = node.parentElement;
    if (
      parent.closest(UNSPOKEN_ELEMENTS) ||
      parent.getClientRects().length === 0
    ) {
      spokenText +=
        text.slice(spokenText.length, start) + ' '.repeat(node.length);
    }
  }
  return spokenText + text.slice(spokenText.length);
}

function splitSentences(text, language) {
  const segmenter = new Intl.Segmenter(language ?? undefined, {
    granularity: 'sentence',
  });
  const sentences = [];
  for (const block of text.matchAll(/\S.*/g)) {
    let isAfterAbbreviation = false;
    for (const { segment, index } of segmenter.segment(block[0])) {
      if (isAfterAbbreviation) {
        sentences.at(-1).text += segment;
      } else {
        sentences.push({ text: segment, start: block.index + index });
      }
      isAfterAbbreviation = ABBREVIATION_END.test(segment);
    }
  }
  return sentences;
}

/** Returns `{ text, start, end }` for each sentence of a displayed chapter. */
export function listSentences(doc, language) {
  return splitSentences(getSpokenText(doc), language)
    .flatMap(({ text, start }) =>
      [...text.matchAll(UTTERANCE)].map(match => ({
        text: match[0].replace(/ +/g, ' '),
        start: start + match.index,
        end: start + match.index + match[0].length,
      })),
    )
    .filter(sentence => SPEAKABLE_CHARACTER.test(sentence.text));
}
