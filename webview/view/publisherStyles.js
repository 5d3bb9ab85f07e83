const KEYWORD_SIZES = {
  'xx-small': '9px',
  'x-small': '10px',
  small: '13px',
  medium: '16px',
  initial: '16px',
  large: '18px',
  'x-large': '24px',
  'xx-large': '32px',
  'xxx-large': '48px',
};
const ABSOLUTE_LENGTH = /[\d.]+(px|pt|pc|in|cm|mm|q)\b/gi;
const REMOVED_PROPERTIES = ['color', '-webkit-text-fill-color', 'text-shadow'];
const OVERRIDDEN_PROPERTIES = [
  'background-color',
  'background-image',
  'font-family',
  'line-height',
  'filter',
];
const INDENT_PROPERTIES = ['margin-left', 'margin-right', 'text-indent'];
const LENGTH_OF_TWO_OR_MORE = /^-?([2-9]|\d{2,})(\.\d+)?[a-z]+$/;

/** An indent that suits a desktop can leave no room for the text on a phone. */
function limitIndents(style) {
  for (const property of INDENT_PROPERTIES) {
    const value = style.getPropertyValue(property);
    if (LENGTH_OF_TWO_OR_MORE.test(value)) {
      style.setProperty(
        property,
        `clamp(-15%, ${value}, 15%)`,
        style.getPropertyPriority(property),
      );
    }
  }
}

function scaleLengths(value) {
  return value.replace(
    ABSOLUTE_LENGTH,
    'calc($& * var(--reader-text-scale, 1))',
  );
}

function adaptDeclarations(style) {
  const fontSize = scaleLengths(
    KEYWORD_SIZES[style.fontSize] ?? style.fontSize,
  );
  if (fontSize !== style.fontSize) {
    style.setProperty(
      'font-size',
      fontSize,
      style.getPropertyPriority('font-size'),
    );
  }
  // On a phone's short lines, justified text leaves wide gaps between words.
  if (style.textAlign === 'justify') {
    style.textAlign = 'start';
  }
  limitIndents(style);
  REMOVED_PROPERTIES.forEach(property => style.removeProperty(property));
  for (const property of OVERRIDDEN_PROPERTIES) {
    if (style.getPropertyPriority(property)) {
      style.setProperty(property, style.getPropertyValue(property));
    }
  }
}

/** A chapter's frame is as wide as all its pages together, so media queries are evaluated against the screen. */
function resolveMediaQuery({ media }) {
  if (media?.mediaText) {
    media.mediaText = window.matchMedia(media.mediaText).matches
      ? 'all'
      : 'not all';
  }
}

function adaptRules(rules) {
  for (const rule of rules) {
    resolveMediaQuery(rule);
    if (rule.selectorText && rule.style) {
      adaptDeclarations(rule.style);
    }
    if (rule.styleSheet) {
      adaptStylesheet(rule.styleSheet);
    }
    adaptRules(rule.cssRules ?? []);
  }
}

function adaptStylesheet(stylesheet) {
  resolveMediaQuery(stylesheet);
  // Reading the rules of a blocked remote stylesheet throws.
  if (!stylesheet.href || stylesheet.href.startsWith('blob:')) {
    adaptRules(stylesheet.cssRules);
  }
}

/** Makes the book's absolute font sizes follow the text size, and lets chapter.css override its colours and fonts. */
export function adaptPublisherStyles(doc) {
  // These sizes derive from the engine's default of 16px, even when they are written as relative.
  const computedSizes = [
    doc.documentElement,
    ...doc.querySelectorAll('font[size]'),
  ].map(element => [
    element,
    doc.defaultView.getComputedStyle(element).fontSize,
  ]);
  [...doc.styleSheets].forEach(adaptStylesheet);
  for (const element of doc.querySelectorAll('[style]:not(svg *)')) {
    // An element of an unknown namespace has no `style` property.
    if (element.style) {
      adaptDeclarations(element.style);
    }
  }
  for (const [element, fontSize] of computedSizes) {
    element.style.setProperty('font-size', scaleLengths(fontSize), 'important');
  }
}
