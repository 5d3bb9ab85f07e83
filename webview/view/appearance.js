import { addReaderFonts, getFontStack } from './fonts';

// Body text is 18px at a textScale of 1; the engine's default is 16px.
const BASE_TEXT_SCALE = 18 / 16;
const LINE_HEIGHTS = { tight: 1.3, normal: 1.55, wide: 1.9 };

function setProperties(element, properties) {
  for (const [name, value] of Object.entries(properties)) {
    element.style.setProperty(name, value);
  }
}

/** Styles the page around the chapter frame, where the margins and the marks are drawn. */
export function applyPageAppearance({ colors, isDark }) {
  setProperties(document.documentElement, {
    '--reader-background': colors.background,
    '--reader-text': colors.text,
    '--reader-mark': colors.mark,
    '--overlayer-highlight-opacity': isDark ? 0.3 : 0.6,
    '--overlayer-highlight-blend-mode': isDark ? 'screen' : 'multiply',
  });
}

export function applyTouchBehavior(doc, isSelectable) {
  setProperties(doc.documentElement, {
    '-webkit-user-select': isSelectable ? 'text' : 'none',
    // A long press on a link would load its preview from the network.
    '-webkit-touch-callout': 'none',
    '-webkit-tap-highlight-color': 'transparent',
    'touch-action': 'manipulation',
  });
}

/** Sets the variables that chapter.css reads. */
export function applyChapterAppearance(
  doc,
  { textScale, fontFamily, lineSpacing, mode, colors, isDark },
) {
  addReaderFonts(doc, fontFamily);
  setProperties(doc.documentElement, {
    '--reader-text-scale': textScale * BASE_TEXT_SCALE,
    '--reader-font-family': getFontStack(doc, fontFamily),
    '--reader-line-height': LINE_HEIGHTS[lineSpacing],
    '--reader-background': colors.background,
    '--reader-text': colors.text,
    '--reader-page-height': mode === 'paged' ? '100vh' : 'none',
    '--reader-link': colors.link,
    '--reader-image-background': isDark ? colors.text : 'none',
    '--reader-image-filter': isDark ? 'invert(0.87)' : 'none',
    '--reader-image-text': isDark ? colors.background : colors.text,
  });
}
