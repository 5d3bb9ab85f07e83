import { sha1 } from '@noble/hashes/legacy.js';
import { EPUB } from 'foliate-js/epub.js';

import { normalizePath, openArchive } from './archive';
import { cacheResults } from './cache';
import { createCfiLocators } from './cfiLocators';
import { createEpubProgress } from './epubProgress';
import { getLanguageDirection, parseLanguage } from './language';
import { deferLargeMedia } from './largeMedia';
import { expandMathFences } from './mathml';
import {
  createImageChapter,
  parseChapter,
  XHTML_MEDIA_TYPE,
} from './parseChapter';
import { sanitizeChapter } from './sanitizeChapter';

const RASTER_IMAGE_TYPE = /^image\/(?!svg)/;
const CACHED_DOCUMENT_COUNT = 2;
// Books label a print page "3", "Page 3" or "[Pg 3]".
const PAGE_LABEL_DECORATION = /[[\]{}]|\b(page|pg|p)\b\.?/gi;

/** Declares every spine item as XHTML, so that foliate-js reads it through `loadText` and none skips the sanitiser. */
function prepareSections(epub) {
  const items = new Map(epub.resources.manifest.map(item => [item.href, item]));
  const hasLinearSection = epub.sections.some(
    section => section.linear !== 'no',
  );
  const sections = epub.sections.map(section => {
    const { mediaType } = items.get(section.id);
    const linear = hasLinearSection ? section.linear : 'yes';
    return {
      ...section,
      mediaType,
      linear,
      isImage: RASTER_IMAGE_TYPE.test(mediaType),
    };
  });
  const sectionPaths = new Set(sections.map(section => section.id));
  const spineItems = epub.resources.manifest.filter(({ href }) =>
    sectionPaths.has(href),
  );
  for (const item of spineItems) {
    item.mediaType = XHTML_MEDIA_TYPE;
  }
  return sections;
}

async function readChapter(archive, section, isFixedLayout) {
  if (section.isImage) {
    return createImageChapter(
      await archive.loadBlob(section.id, section.mediaType),
    );
  }
  const doc = parseChapter(await archive.loadText(section.id));
  sanitizeChapter(doc);
  expandMathFences(doc);
  if (!isFixedLayout) {
    deferLargeMedia(doc, section, archive);
  }
  return doc;
}

function createBook(epub, archive) {
  const sections = prepareSections(epub);
  const sectionIndexes = new Map(
    sections.map((section, index) => [normalizePath(section.id), index]),
  );
  const isFixedLayout = epub.rendition.layout === 'pre-paginated';
  const language = parseLanguage([epub.metadata.language].flat()[0]);

  return {
    sections,
    isFixedLayout,
    language,
    dir: ['ltr', 'rtl'].includes(epub.dir)
      ? epub.dir
      : getLanguageDirection(language),
    rendition: epub.rendition,
    transformTarget: epub.transformTarget,
    toc: epub.toc ?? [],
    pageList: (epub.pageList ?? []).map(page => ({
      ...page,
      label: page.label?.replace(PAGE_LABEL_DECORATION, ''),
    })),
    ...createCfiLocators(sections),
    ...createEpubProgress(sections, isFixedLayout),
    findSectionIndex: path => sectionIndexes.get(normalizePath(path)) ?? null,
    loadMedia: path =>
      archive.loadBlob(path, epub.resources.getItemByHref(path)?.mediaType),
    loadDocument: cacheResults(
      index => readChapter(archive, sections[index], isFixedLayout),
      CACHED_DOCUMENT_COUNT,
    ),
  };
}

/** Returns the book interface that docs/reader-page.md describes. */
export async function openEpubBook({ size }) {
  const archive = await openArchive(size);
  let book = null;

  async function loadText(path) {
    // `book` is null while foliate-js reads the package and navigation documents.
    const index = book?.findSectionIndex(path) ?? null;
    return index === null
      ? archive.loadText(path)
      : new XMLSerializer().serializeToString(await book.loadDocument(index));
  }

  const epub = new EPUB({
    loadText,
    loadBlob: archive.loadBlob,
    getSize: archive.getSize,
    // The default is crypto.subtle, which a page loaded from a string may lack.
    sha1: text => sha1(new TextEncoder().encode(text)),
  });
  book = createBook(await epub.init(), archive);
  return book;
}
