import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import {
  BOOK_SCRIPT,
  buildRemoteMarkup,
  SCRIPTED_MARKUP,
  startRemoteHost,
} from '../support/reader/activeContent.mjs';
import {
  buildBook,
  buildChapter,
  buildSingleChapterBook,
} from '../support/reader/bookContent.mjs';
import {
  readMarks,
  readVisibleText,
  selectElements,
} from '../support/reader/pageQueries.mjs';
import { WebKitReader } from '../support/reader/WebKitReader.mjs';

describe('the reader page in WebKitGTK', () => {
  const reader = new WebKitReader();
  const getVisibleText = () => reader.evaluateInChapter(readVisibleText);

  before(() => reader.startBrowser());
  beforeEach(() => reader.loadPage());
  after(() => reader.stopBrowser());

  it('turns a page', async () => {
    await reader.openEpub(buildBook(), {
      settings: { isMotionReduced: false },
    });

    const { excerpt, progress } = await reader.turnPage();

    assert.ok(progress > 0);
    assert.ok((await getVisibleText()).startsWith(excerpt));
  });

  it('keeps a saved position through a change of size and mode', async () => {
    await reader.openEpub(buildBook(), {
      target: { locator: 'epubcfi(/6/4!/4/62[p30]/1:0)' },
    });

    await reader.capturePosition('reflow', () =>
      reader.applySettings({ textScale: 2, mode: 'scroll' }),
    );

    assert.match(await getVisibleText(), /Paragraph 30 of chapter 2/);
  });

  it('scales relative and absolute font sizes', async () => {
    const body =
      '<style>html { font-size: 62.5% } b { font-size: 16px }</style><p>Relative <b>absolute</b></p>';
    await reader.openEpub(buildSingleChapterBook(body), {
      settings: { textScale: 2 },
    });

    const fontSizes = await reader.evaluateInChapter(() =>
      [...document.querySelectorAll('p, b')].map(
        element => window.getComputedStyle(element).fontSize,
      ),
    );

    assert.deepEqual(fontSizes, ['22.5px', '36px']);
  });

  it('loads the embedded font in each chapter', async () => {
    await reader.openEpub(buildBook(), {
      settings: { fontFamily: 'dyslexic' },
    });

    await reader.turnChapter('next');

    const statuses = await reader.evaluateInChapter(() =>
      [...document.fonts].map(face => face.status),
    );
    assert.deepEqual(statuses, ['loaded', 'loaded']);
  });

  it('highlights a selection', async () => {
    await reader.openEpub(buildBook());
    const { selection } = await reader.captureMessage(
      { type: 'selectionChanged' },
      () => reader.evaluateInChapter(selectElements, ['h1', 'h1']),
    );

    await reader.sendCommand('setAnnotations', {
      annotations: [{ ...selection, id: 'heading', colour: 'blue' }],
    });

    assert.deepEqual(await reader.evaluateInChapter(readMarks), [
      { color: '#96C8F2', text: 'Chapter 1' },
    ]);
  });

  it('speaks from a search result', async () => {
    await reader.openEpub(buildBook());
    await reader.goTo((await reader.searchBook('45 of chapter 3'))[0]);

    const sentence = await reader.selectSentence('current');

    assert.deepEqual(sentence, {
      text: 'Paragraph 45 of chapter 3.',
      language: 'en',
    });
  });

  it('turns a fixed-layout page', async () => {
    const head = '<meta name="viewport" content="width=600, height=800"/>';
    const chapters = [
      { head, body: '<p>Front</p>' },
      { head, body: '<p>Back</p>' },
    ];
    await reader.openEpub(buildBook({ isFixedLayout: true, chapters }));

    await reader.turnPage();

    assert.equal(await getVisibleText(), 'Back');
  });

  it('shows the text of a PDF', async () => {
    await reader.openText(['First.', 'Second.']);

    assert.equal(await getVisibleText(), 'Page 1 First. Page 2 Second.');
  });

  it("runs none of the book's scripts", async () => {
    const chapters = [{ body: SCRIPTED_MARKUP }, buildChapter(2)];

    await reader.openEpub(
      buildBook({ chapters, files: { 'book.js': BOOK_SCRIPT } }),
    );
    await reader.turnChapter('next');

    assert.deepEqual(reader.listMessages('scriptRan'), []);
  });

  it('opens no connection for remote resources', async () => {
    const remoteHost = await startRemoteHost();

    await reader.openEpub(
      buildBook({
        chapters: [
          { body: buildRemoteMarkup(remoteHost.url) },
          buildChapter(2),
        ],
      }),
    );
    await reader.turnChapter('next');

    assert.equal(remoteHost.connectionCount, 0);
  });
});
