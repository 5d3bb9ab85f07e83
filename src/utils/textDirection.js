// Hebrew, Arabic, Syriac, Thaana and N'Ko letters, after any digits and punctuation.
const RIGHT_TO_LEFT_PATTERN = /^[\s\d"'«“‘([.,:-]*[\u0590-\u08ff]/;

/** React Native aligns text by the app's language, not by the text's script. */
export function getParagraphAlignment(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? 'right' : 'left';
}
