import { openEpubBook } from './book/epubBook';
import { createTextBook } from './book/textBook';
import { sendFailure, sendMessage } from './bridge';
import { createAnnotations } from './features/annotations';
import { createBookmarks } from './features/bookmarks';
import { enableChapterContinuation } from './features/chapterContinuation';
import { enableDeferredMedia } from './features/deferredMedia';
import { createListening } from './features/listening';
import { enableScreenReaderSupport } from './features/screenReader';
import { createSearch } from './features/search';
import { createSelection } from './features/selection';
import { enableTapsAndKeys } from './features/tapsAndKeys';
import { Navigation } from './navigation/Navigation';
import { Outline } from './navigation/Outline';
import { reportPositions } from './navigation/position';
import { BookView } from './view/BookView';
import { Marks } from './view/Marks';

function describeBook({ book, contents, pages }) {
  return {
    isFixedLayout: book.isFixedLayout,
    isRightToLeft: book.dir === 'rtl',
    language: book.language,
    pageRange: pages.getLabelRange(),
    contents: contents.listEntries(),
  };
}

/** Shows the book of an `openBook` command and returns the handlers of all other commands. */
export async function openSession({ source, settings, labels, target }) {
  const book =
    source.format === 'text'
      ? createTextBook(source, labels)
      : await openEpubBook(source);
  const contents = new Outline(book, book.toc);
  const pages = new Outline(book, book.pageList);
  const view = new BookView(book, settings, labels.bookTitle);
  const marks = new Marks(view);
  const navigation = new Navigation({ book, contents, pages, view, marks });
  const session = { book, contents, pages, view, marks, navigation, labels };

  const annotations = createAnnotations(session);
  const bookmarks = createBookmarks(session);
  const listening = createListening(session);
  const search = createSearch(session);
  const selection = createSelection(session);
  enableChapterContinuation(session);
  enableDeferredMedia(session);
  enableScreenReaderSupport(session);
  enableTapsAndKeys(session);
  reportPositions(session);

  sendMessage('bookOpened', describeBook(session));
  await navigation.openAt(target);

  async function sendMeasuredContents() {
    await contents.measureEntries();
    sendMessage('contentsMeasured', { contents: contents.listEntries() });
  }

  return {
    applySettings: command => view.applySettings(command.settings),
    goTo: command => navigation.goTo(command.target),
    turnPage: command => view.turnPage(command.direction),
    turnChapter: command => navigation.turnChapter(command.direction),
    setBookmarks: command => bookmarks.setBookmarks(command.bookmarks),
    setAnnotations: command => annotations.setAnnotations(command.annotations),
    clearSelection: selection.clearSelection,
    selectSentence: command => listening.selectSentence(command.direction),
    clearSentence: listening.clearSentence,
    cancelSearch: search.cancelSearch,
    // These two read the whole book, so they return no promise for the task queue to wait on.
    startSearch(command) {
      search.startSearch(command).catch(sendFailure);
    },
    measureContents() {
      sendMeasuredContents().catch(sendFailure);
    },
  };
}
