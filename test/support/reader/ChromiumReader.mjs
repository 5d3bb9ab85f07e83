import { serveHtml } from './loopback.mjs';
import { readMarks, readVisibleText, selectElements } from './pageQueries.mjs';
import { ReaderHost } from './ReaderHost.mjs';
import { readReaderPage } from './readerPage.mjs';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 760 },
  hasTouch: true,
};

const SWIPE_STEP_COUNT = 6;

/** Drives the reader page in a Playwright page. */
export class ChromiumReader extends ReaderHost {
  page;
  pageErrors = [];
  requestedUrls = [];
  #pageUrl;

  constructor(page) {
    // Android's web view dispatches the app's messages on document.
    super(data =>
      page.evaluate(
        text =>
          void document.dispatchEvent(
            new MessageEvent('message', { data: text }),
          ),
        data,
      ),
    );
    this.page = page;
  }

  async connectBridge() {
    const { page } = this;
    page.on('pageerror', error => this.pageErrors.push(error.stack));
    this.#pageUrl = `${await serveHtml(readReaderPage())}/`;
    await page.route(
      ({ href }) => href.startsWith('http') && href !== this.#pageUrl,
      route => {
        this.requestedUrls.push(route.request().url());
        return route.abort();
      },
    );
    await page.exposeFunction('postToApp', data => this.receiveMessage(data));
    await page.addInitScript(() => {
      window.ReactNativeWebView = { postMessage: window.postToApp };
    });
  }

  /** Mounts a new page, as the app does for each opening of a book. */
  async loadPage() {
    await this.page.goto('about:blank');
    this.messages = [];
    this.readError = null;
    await this.captureMessage({}, () => this.page.goto(this.#pageUrl));
  }

  get chapterFrames() {
    return this.page
      .mainFrame()
      .childFrames()
      .filter(frame => frame.url().startsWith('blob:'));
  }

  get frame() {
    return this.chapterFrames[0];
  }

  async getVisibleText() {
    const texts = await Promise.all(
      this.chapterFrames.map(frame => frame.evaluate(readVisibleText)),
    );
    return texts.join(' ').trim();
  }

  listMarks() {
    return this.frame.evaluate(readMarks);
  }

  async listMarkedTexts() {
    return (await this.listMarks()).map(mark => mark.text);
  }

  /** Taps at a fraction of the screen's width. */
  tapScreen(widthFraction) {
    const { width, height } = this.page.viewportSize();
    return this.page.touchscreen.tap(width * widthFraction, height / 2);
  }

  /** Drags one finger through the centre of the screen. */
  async swipeScreen({ deltaX = 0, deltaY = 0 }) {
    const { width, height } = this.page.viewportSize();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      const fraction = step / SWIPE_STEP_COUNT - 0.5;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {
            x: width / 2 + deltaX * fraction,
            y: height / 2 + deltaY * fraction,
          },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }

  /** Selects from the start of one element to the end of another, and resolves with the reported selection. */
  async selectText(firstSelector, lastSelector = firstSelector) {
    const { selection } = await this.captureMessage(
      { type: 'selectionChanged' },
      () => this.frame.evaluate(selectElements, [firstSelector, lastSelector]),
    );
    return selection;
  }
}
