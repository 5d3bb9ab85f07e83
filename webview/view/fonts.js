const FONT_STACKS = {
  system: { preferred: 'system-ui', generic: 'sans-serif' },
  serif: { preferred: 'reader-serif', generic: 'serif' },
  sans: {
    preferred: '"Helvetica Neue", source-sans-pro, Arial',
    generic: 'sans-serif',
  },
  dyslexic: {
    preferred: 'reader-dyslexic',
    generic: 'sans-serif',
    sizeAdjust: '85%',
  },
};

const fontFaces = new Map();

function getFontFace(element) {
  if (!fontFaces.has(element)) {
    const { fontFamily, weight, style, unicodeRange } = element.dataset;
    const bytes = Uint8Array.fromBase64(element.textContent);
    const { preferred, sizeAdjust } = FONT_STACKS[fontFamily];
    fontFaces.set(
      element,
      new FontFace(preferred, bytes, {
        weight,
        style,
        unicodeRange,
        sizeAdjust,
      }),
    );
  }
  return fontFaces.get(element);
}

function hasCharacterInRange(text, unicodeRange) {
  const characterClass = unicodeRange
    .replace(/U\+|,/g, '')
    .replace(/[0-9A-F]{4}/g, '\\u$&');
  return new RegExp(`[${characterClass}]`).test(text);
}

/**
 * Adds the faces that build.mjs embeds in the page, for the scripts that the chapter uses.
 * A face made from bytes is ready at once, so the chapter is laid out only once.
 */
export function addReaderFonts(doc, fontFamily) {
  const text = doc.body.textContent;
  const fontElements = document.querySelectorAll(
    `[data-font-family="${fontFamily}"]`,
  );
  for (const element of fontElements) {
    if (hasCharacterInRange(text, element.dataset.unicodeRange)) {
      doc.fonts.add(getFontFace(element));
    }
  }
}

/** The book's embedded fonts follow the chosen one, to supply the glyphs that it lacks. */
export function getFontStack(doc, fontFamily) {
  const { preferred, generic } = FONT_STACKS[fontFamily];
  const readerFaces = new Set(fontFaces.values());
  const embeddedFamilies = [...doc.fonts]
    .filter(face => !readerFaces.has(face))
    .map(face => CSS.escape(face.family.replaceAll('"', '')));
  return [preferred, ...new Set(embeddedFamilies), generic].join(', ');
}
