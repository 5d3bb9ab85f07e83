import { EventEmitter, once } from 'node:events';

import { DEFAULT_SETTINGS, LABELS } from './readerPage.mjs';

const MESSAGE_TIMEOUT_MS = 20_000;

/** The app's side of docs/reader-protocol.md. `postToPage` delivers a string to the page in any browser. */
export class ReaderHost {
  messages = [];
  /** When set, requests for bytes are rejected with this message. */
  readError = null;
  #postToPage;
  #events = new EventEmitter();
  #settings = DEFAULT_SETTINGS;
  #bytes = null;
  #pageTexts = null;

  constructor(postToPage) {
    this.#postToPage = postToPage;
  }

  get position() {
    return this.listMessages('positionChanged').at(-1).position;
  }

  get book() {
    return this.listMessages('bookOpened')[0];
  }

  listMessages(type) {
    return this.messages.filter(message => message.type === type);
  }

  /** Returns the position reports that the app would save. */
  listMoves() {
    return this.listMessages('positionChanged').filter(
      ({ reason }) => reason === 'turn' || reason === 'jump',
    );
  }

  sendCommand(type, fields) {
    return this.#postToPage(JSON.stringify({ type, ...fields }));
  }

  async receiveMessage(data) {
    const message = JSON.parse(data);
    this.messages.push(message);
    this.#events.emit('message');
    if (message.type === 'bytesRequested') {
      await this.#provideBytes(message);
    } else if (message.type === 'pagesRequested') {
      const texts = this.#pageTexts.slice(
        message.firstPageNumber - 1,
        message.lastPageNumber,
      );
      await this.sendCommand('providePages', {
        requestId: message.requestId,
        texts,
      });
    }
  }

  waitForNextMessage(signal) {
    return once(this.#events, 'message', { signal });
  }

  /** Resolves with the first message from `fromIndex` on that has all of `expectedFields`. */
  async waitForMessage(expectedFields, fromIndex = 0) {
    const isExpected = message =>
      Object.entries(expectedFields).every(
        ([name, value]) => message[name] === value,
      );
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    while (!this.messages.slice(fromIndex).some(isExpected)) {
      await this.waitForNextMessage(signal).catch(cause => {
        throw new Error(
          `No message matched ${JSON.stringify(expectedFields)}; last=${JSON.stringify(this.messages.at(-1))}`,
          { cause },
        );
      });
    }
    return this.messages.slice(fromIndex).find(isExpected);
  }

  /** Runs `action` and resolves with the first matching message that follows. */
  async captureMessage(expectedFields, action) {
    const fromIndex = this.messages.length;
    await action();
    return this.waitForMessage(expectedFields, fromIndex);
  }

  async capturePosition(reason, action) {
    const { position } = await this.captureMessage(
      { type: 'positionChanged', reason },
      action,
    );
    return position;
  }

  /** Sends `openBook` without waiting for the first page. */
  sendEpub(bytes, options) {
    this.#bytes = bytes;
    return this.#sendSource({ format: 'epub', size: bytes.length }, options);
  }

  openEpub(bytes, options) {
    return this.capturePosition('open', () => this.sendEpub(bytes, options));
  }

  openText(pageTexts, { language = 'en', outline, ...options } = {}) {
    this.#pageTexts = pageTexts;
    const source = {
      format: 'text',
      pageCount: pageTexts.length,
      language,
      outline,
    };
    return this.capturePosition('open', () =>
      this.#sendSource(source, options),
    );
  }

  applySettings(changes) {
    this.#settings = { ...this.#settings, ...changes };
    return this.sendCommand('applySettings', { settings: this.#settings });
  }

  goTo(target) {
    return this.capturePosition('jump', () =>
      this.sendCommand('goTo', { target }),
    );
  }

  turnPage(direction = 'next') {
    return this.capturePosition('turn', () =>
      this.sendCommand('turnPage', { direction }),
    );
  }

  turnChapter(direction) {
    return this.capturePosition('jump', () =>
      this.sendCommand('turnChapter', { direction }),
    );
  }

  /** Resolves with the ids of the visible bookmarks. */
  async setBookmarks(bookmarks) {
    const { bookmarkIds } = await this.captureMessage(
      { type: 'visibleBookmarksChanged' },
      () => this.sendCommand('setBookmarks', { bookmarks }),
    );
    return bookmarkIds;
  }

  async selectSentence(direction) {
    const { sentence } = await this.captureMessage(
      { type: 'sentenceSelected' },
      () => this.sendCommand('selectSentence', { direction }),
    );
    return sentence;
  }

  async searchBook(query) {
    await this.sendCommand('startSearch', { searchId: query, query });
    await this.waitForMessage({ searchId: query, isDone: true });
    return this.messages
      .filter(message => message.searchId === query)
      .flatMap(message => message.results);
  }

  #sendSource(source, { settings, target } = {}) {
    this.#settings = { ...DEFAULT_SETTINGS, ...settings };
    return this.sendCommand('openBook', {
      source,
      settings: this.#settings,
      labels: LABELS,
      target,
    });
  }

  #provideBytes({ requestId, offset, length }) {
    if (this.readError) {
      return this.sendCommand('rejectRequest', {
        requestId,
        message: this.readError,
      });
    }
    const base64 = Buffer.from(
      this.#bytes.subarray(offset, offset + length),
    ).toString('base64');
    return this.sendCommand('provideBytes', { requestId, base64 });
  }
}
