import { buildSingleChapterBook } from '../../support/reader/bookContent.mjs';

const EPUB_TITLE = 'The Long Road to the Ballot';
const PDF_TITLE = 'A Guide to Election Law';
const LINKED_TITLE = 'Notes for Observers';
const LINKED_BODY = `<h1>Seals</h1>
  <p>Every seal has a number.<a id="reference" epub:type="noteref" href="#note">1</a>
  The forms are on the <a id="website" href="https://example.org/forms">commission's website</a>.</p>
  <aside epub:type="footnote" id="note">Observers copy the number before the box is moved.</aside>`;

async function addLinkedBook(library) {
  const account = await library.createReader();
  const file = {
    name: 'notes.epub',
    bytes: buildSingleChapterBook(LINKED_BODY),
  };
  await account.borrowTitle(
    await library.createTitle({ title: LINKED_TITLE, file }),
  );
  return account;
}

/** Sends a message to the app as the reader page does. */
function postPageMessage(app, message) {
  return app.reader.chapterFrame
    .parentFrame()
    .evaluate(
      data => window.ReactNativeWebView.postMessage(data),
      JSON.stringify(message),
    );
}

async function receiveRemotePosition(app) {
  const titleId = await app.findRowId('/admin/titles', PDF_TITLE);
  const updatedAt = new Date().toISOString();
  await app.account.client.post('/sync', {
    cursor: 0,
    readingStates: [
      { titleId, locator: '9', progress: 0.7, maxProgress: 0.7, updatedAt },
    ],
  });
  await app.device.runBackgroundFetch();
}

export const readerSheetScenes = {
  'Reader.content': app => app.readBook(EPUB_TITLE),
  'Reader.contents-sheet': app => app.pressButton('Contents'),
  'Reader.bookmarks-sheet': app => app.selectTab('Bookmarks'),
  'Reader.notes-sheet': app => app.selectTab('Notes'),
  'Reader.note-editor': app => app.pressButton(/^Edit note/),
  'Reader.text-sheet': app => app.pressButtons('Save', 'Text'),
  'Reader.menu-sheet': app => app.pressButtons('Close', 'More options'),
  'Reader.go-to-sheet': app => app.pressButton(/^Go to/),
  'Reader.search-results': async app => {
    await app.pressButtons('Close', 'Search in this book');
    await app.enterQuery('ballot');
    await app.waitForText(/\d+ results/);
  },
  'Reader.listening': app => app.pressButtons('Close', 'Listen'),
};

const epubStates = {
  name: 'ePUB states',
  isSeeded: false,
  prepareAccount: addLinkedBook,
  scenes: {
    'Reader.footnote-sheet': async app => {
      await app.readBook(LINKED_TITLE);
      await app.reader.chapterFrame.locator('#reference').click();
      await app.reader.sheet.waitFor();
    },
    'Reader.link-dialog': async app => {
      await app.pressButton('Close');
      await app.reader.chapterFrame.locator('#website').click();
      await app.waitForText('Open this link?');
    },
    'Reader.no-bookmarks': app => app.pressButtons('Cancel', 'Bookmarks'),
    'Reader.no-notes': app => app.selectTab('Notes'),
    'Reader.search-sheet': app =>
      app.pressButtons('Close', 'Search in this book'),
    'Reader.no-matches': async app => {
      await app.enterQuery('astronomy');
      await app.waitForText('Nothing found');
    },
    'Reader.citation-sheet': app =>
      app.pressButtons('Close', 'More options', 'Cite this page'),
    'Reader.sepia-page': async app => {
      await app.pressButtons('Close', 'Text');
      await app.reader.chooseOption('Sepia');
    },
    'Reader.selection': async app => {
      await app.pressButton('Close');
      await app.reader.selectText('h1');
      await app.getControl('button', 'Add note').waitFor();
    },
    'Reader.save-failed-dialog': async app => {
      await app.pressButton('Add note');
      await app.fillFields({ Note: 'Ask who keeps the spare seals.' });
      await app.device.setState({ freeBytes: 0 });
      await app.pressButton('Save');
      await app.waitForText('Your note could not be saved');
    },
    'Reader.delete-highlight-dialog': async app => {
      await app.device.setState({ freeBytes: null });
      await app.pressButtons('Keep editing', 'Delete highlight and note');
    },
    'Reader.corrupt-file': async app => {
      await app.pressButton('Delete');
      await postPageMessage(app, {
        type: 'failed',
        code: 'unreadable_book',
        message: '',
      });
      await app.waitForText('This book could not be opened');
    },
    'Reader.outdated-web-view': async app => {
      await app.readBook(LINKED_TITLE);
      await postPageMessage(app, {
        type: 'failed',
        code: 'outdated_webview',
        message: '',
      });
      await app.waitForText('This phone needs an update');
    },
  },
};

const pdfStates = {
  name: 'PDF states on Android',
  prepareAccount: library => library.createReader(),
  deviceState: { platform: 'android' },
  scenes: {
    'Reader.pdf': async app => {
      await app.openBook(PDF_TITLE, 'Borrow');
      await app.reader.slider.waitFor();
    },
    'Reader.remote-position': async app => {
      await receiveRemotePosition(app);
      await app.waitForText('on another device');
    },
    'Reader.zoom-sheet': app => app.pressButtons('Stay here', 'Zoom'),
    'Reader.pdf-text-view': async app => {
      await app.reader.chooseOption('Text view');
      await app.pressButton('Close');
      await app.reader.expectVisibleText('Page');
    },
    'Reader.screen-reader': async app => {
      await app.device.setState({ isScreenReaderEnabled: true });
      await app.getControl('button', 'Next chapter').waitFor();
    },
    'Reader.returned-elsewhere': async app => {
      const [loan] = await app.account.listItems('/loans');
      await app.account.returnLoan(loan);
      await app.device.runBackgroundFetch();
      await app.waitForText('See this book');
    },
  },
};

export const readerTours = [epubStates, pdfStates];
