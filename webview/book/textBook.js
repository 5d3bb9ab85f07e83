import { sendRequest } from '../bridge';
import { getStartElement, selectContents } from '../text/ranges';
import { cacheResults } from './cache';
import { getLanguageDirection, parseLanguage } from './language';
import {
  appendElement,
  createEmptyChapter,
  XHTML_MEDIA_TYPE,
} from './parseChapter';
import stylesheet from './textBook.css';

const PAGES_PER_SECTION = 10;
const CACHED_SECTION_COUNT = 2;
const INVALID_XML_CHARACTERS = /(?![\t\r\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

const getSectionIndex = pageNumber =>
  Math.floor((pageNumber - 1) / PAGES_PER_SECTION);

function getPageNumber(range) {
  const element = getStartElement(range);
  return Number((element.closest('section') ?? element.firstChild).id);
}

async function loadPages(firstPageNumber, lastPageNumber, pageLabel) {
  const { texts } = await sendRequest('pagesRequested', {
    firstPageNumber,
    lastPageNumber,
  });
  const doc = createEmptyChapter();
  appendElement(doc.head, 'style', { textContent: stylesheet });
  texts.forEach((text, index) => {
    const pageNumber = firstPageNumber + index;
    const page = appendElement(doc.body, 'section', { id: pageNumber });
    appendElement(page, 'h2', {
      textContent: pageLabel.replace('%d', pageNumber),
    });
    const paragraphs = text.replace(INVALID_XML_CHARACTERS, '').split('\n\n');
    for (const paragraph of paragraphs.filter(Boolean)) {
      appendElement(page, 'p', { textContent: paragraph, dir: 'auto' });
    }
  });
  return doc;
}

function createSection(loadDocument) {
  let url = null;
  return {
    async load() {
      const xhtml = new XMLSerializer().serializeToString(await loadDocument());
      url = URL.createObjectURL(new Blob([xhtml], { type: XHTML_MEDIA_TYPE }));
      return url;
    },
    unload: () => URL.revokeObjectURL(url),
    size: PAGES_PER_SECTION,
  };
}

/** Presents the page texts of a PDF through the book interface that docs/reader-page.md describes. */
export function createTextBook({ pageCount, language, outline }, labels) {
  const hasPage = pageNumber =>
    Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;

  const loadDocument = cacheResults(index => {
    const lastPageNumber = Math.min((index + 1) * PAGES_PER_SECTION, pageCount);
    return loadPages(
      index * PAGES_PER_SECTION + 1,
      lastPageNumber,
      labels.page,
    );
  }, CACHED_SECTION_COUNT);

  function createEntry({ label, pageNumber, depth }) {
    const href = `${getSectionIndex(pageNumber)}#${pageNumber}`;
    return { label, depth, href, progress: pageNumber / pageCount };
  }

  function resolvePage(pageNumber) {
    const findRange = doc => selectContents(doc.getElementById(pageNumber));
    return hasPage(pageNumber)
      ? { index: getSectionIndex(pageNumber), findRange }
      : null;
  }

  return {
    sections: Array.from(
      { length: getSectionIndex(pageCount) + 1 },
      (_, index) => createSection(() => loadDocument(index)),
    ),
    isFixedLayout: false,
    language: parseLanguage(language),
    dir: getLanguageDirection(language),
    toc: (outline ?? [])
      .filter(entry => hasPage(entry.pageNumber))
      .map(createEntry),
    pageList: Array.from({ length: pageCount }, (_, index) =>
      createEntry({ label: String(index + 1), pageNumber: index + 1 }),
    ),
    loadDocument,
    findSectionIndex: Number,
    createLocator: (_index, range) => String(getPageNumber(range)),
    resolveLocator: locator => resolvePage(Number(locator)),
    getProgress: (_index, range) => getPageNumber(range) / pageCount,
    resolveProgress: progress =>
      resolvePage(Math.max(1, Math.round(progress * pageCount))),
  };
}
