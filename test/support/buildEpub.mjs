import { zipSync } from 'fflate';

const MEDIA_TYPES = {
  bmp: 'image/bmp',
  css: 'text/css',
  js: 'text/javascript',
  svg: 'image/svg+xml',
  woff2: 'font/woff2',
  xhtml: 'application/xhtml+xml',
  xml: 'application/xml',
};
const CONTAINER =
  '<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles><rootfile full-path="package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>';

function escapeXml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildXhtml({ head = '', body }) {
  return `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>Chapter</title>${head}</head><body>${body}</body></html>`;
}

function buildList(entries) {
  const items = entries.map(({ label, href, children }) => {
    const link = href
      ? `<a href="${href}">${label}</a>`
      : `<span>${label}</span>`;
    return `<li>${link}${children ? buildList(children) : ''}</li>`;
  });
  return `<ol>${items.join('')}</ol>`;
}

function buildPackage(
  paths,
  chapters,
  {
    title = 'Sample Book',
    author = 'Voter Education Office',
    language = 'en',
    direction = 'default',
    isFixedLayout = false,
  },
) {
  const items = paths.map((path, index) => {
    const mediaType =
      MEDIA_TYPES[path.split('.').at(-1)] ?? 'application/octet-stream';
    return `<item id="item-${index}" href="${encodeURI(path)}" media-type="${mediaType}"/>`;
  });
  const itemReferences = chapters.map(
    ({ linear = 'yes' }, index) =>
      `<itemref idref="item-${index}" linear="${linear}"/>`,
  );
  return `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
    <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:identifier id="id">sample</dc:identifier>
      <dc:title>${escapeXml(title)}</dc:title>
      <dc:creator>${escapeXml(author)}</dc:creator>
      <dc:language>${language}</dc:language>
      <meta property="rendition:layout">${isFixedLayout ? 'pre-paginated' : 'reflowable'}</meta>
    </metadata>
    <manifest><item id="nav" href="nav/toc.xhtml" media-type="application/xhtml+xml" properties="nav"/>${items.join('')}</manifest>
    <spine page-progression-direction="${direction}">${itemReferences.join('')}</spine>
  </package>`;
}

/**
 * Returns the bytes of an EPUB 3 book.
 * - `chapters`: `{ body, head?, path?, linear? }`, or `{ path, content }` for a whole file. The default path is `chapter-N.xhtml`.
 * - `contents`, `pageList`: `{ label, href, children? }`, with hrefs relative to `nav/toc.xhtml`.
 * - `files`: other resources by path. Strings are compressed and bytes are stored.
 */
export function buildEpub({
  chapters,
  contents,
  pageList,
  files,
  ...metadata
}) {
  const chapterFiles = chapters.map((chapter, index) => [
    chapter.path ?? `chapter-${index + 1}.xhtml`,
    chapter.content ?? buildXhtml(chapter),
  ]);
  const resources = { ...Object.fromEntries(chapterFiles), ...files };
  const defaultContents = chapterFiles.map(([path], index) => ({
    label: `Chapter ${index + 1}`,
    href: `../${encodeURI(path)}`,
  }));
  const pageNavigation = pageList
    ? `<nav epub:type="page-list">${buildList(pageList)}</nav>`
    : '';
  const entries = Object.entries({
    mimetype: Buffer.from('application/epub+zip'),
    'META-INF/container.xml': CONTAINER,
    'package.opf': buildPackage(Object.keys(resources), chapters, metadata),
    'nav/toc.xhtml': buildXhtml({
      body: `<nav epub:type="toc">${buildList(contents ?? defaultContents)}</nav>${pageNavigation}`,
    }),
    ...resources,
  }).map(([path, content]) => [
    path,
    typeof content === 'string'
      ? Buffer.from(content)
      : [content, { level: 0 }],
  ]);
  return zipSync(Object.fromEntries(entries));
}
