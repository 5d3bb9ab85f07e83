export const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
export const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';

const SELF_CLOSING_TAG = /<(?!br\b)([\w:-]+)(\s[^<>]*)?\/>/gi;

export function createEmptyChapter() {
  return new DOMParser().parseFromString(
    `<html xmlns="${XHTML_NAMESPACE}"><head/><body/></html>`,
    XHTML_MEDIA_TYPE,
  );
}

export function appendElement(parent, tagName, properties) {
  const element = parent.ownerDocument.createElementNS(
    XHTML_NAMESPACE,
    tagName,
  );
  parent.append(Object.assign(element, properties));
  return element;
}

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function createImageChapter(imageBlob) {
  const doc = createEmptyChapter();
  doc.body.style.margin = '0';
  appendElement(doc.body, 'img', {
    src: await readAsDataUrl(imageBlob),
    alt: '',
  });
  return doc;
}

function getSvgSize(svg) {
  const viewBox = svg.getAttribute('viewBox') ?? '';
  const [width, height] = viewBox
    .trim()
    .split(/[\s,]+/)
    .slice(2);
  return {
    width: width ?? svg.getAttribute('width'),
    height: height ?? svg.getAttribute('height'),
  };
}

function createSvgChapter(svgDocument) {
  const svg = svgDocument.documentElement;
  const { width, height } = getSvgSize(svg);
  const stylesheetInstructions = [...svgDocument.childNodes].filter(
    node => node.nodeType === Node.PROCESSING_INSTRUCTION_NODE,
  );
  svg.setAttribute('width', width);
  svg.setAttribute('height', height);

  const doc = createEmptyChapter();
  doc.prepend(...stylesheetInstructions);
  appendElement(doc.head, 'meta', {
    name: 'viewport',
    content: `width=${width},height=${height}`,
  });
  doc.body.style.margin = '0';
  doc.body.append(svg);
  return doc;
}

function parseAsHtml(source) {
  // To the HTML parser <title/> is a start tag, so the whole chapter would become its content.
  const html = source.replace(SELF_CLOSING_TAG, '<$1$2></$1>');
  const doc = new DOMParser().parseFromString(html, 'text/html');
  // Comments are serialised unescaped, so markup in one could pass the sanitiser and be parsed later.
  const comments = doc.createNodeIterator(doc, NodeFilter.SHOW_COMMENT);
  while (comments.nextNode()) {
    comments.referenceNode.remove();
  }
  return doc;
}

/** Returns a document with a head and a body, from XHTML, SVG or malformed markup. */
export function parseChapter(source) {
  const doc = new DOMParser().parseFromString(source, XHTML_MEDIA_TYPE);
  if (doc.querySelector('parsererror')) {
    return parseAsHtml(source);
  }
  if (doc.documentElement.localName === 'svg') {
    return createSvgChapter(doc);
  }
  return doc.head && doc.body ? doc : parseAsHtml(source);
}
