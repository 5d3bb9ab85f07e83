import { expect } from '@playwright/test';

import { readMarks, readVisibleText } from '../reader/pageQueries.mjs';

/** Runs in the browser. The page reports a turn when its animation has ended. */
function watchPageTurn() {
  const { promise, resolve } = Promise.withResolvers();
  addEventListener('message', ({ data }) => {
    if (String(data).includes('"reason":"turn"')) {
      resolve();
    }
  });
  return { promise };
}

/** Drives the Reader screen of a device from the `openDevice` fixture. */
export class ReaderDriver {
  constructor(device) {
    this.device = device;
    this.page = device.page;
    this.slider = this.page.getByRole('slider', { includeHidden: true });
    this.webView = this.page.getByTestId('web-view');
    this.sheet = this.page.getByRole('dialog').last();
  }

  get chapterFrame() {
    return this.page.frames().find(frame => frame.url().startsWith('blob:'));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Opens one of Home's new arrivals. `actionLabel` is "Read" or "Borrow". */
  async openBook(title, actionLabel = 'Read') {
    await this.pressButton(`${title.title}, ${title.author}`);
    await this.pressButton(actionLabel);
    await expect(this.slider).toBeAttached();
  }

  /** Goes back through Book Detail to Home. */
  async closeBook() {
    await this.pressButton('Back');
    await expect(this.slider).not.toBeAttached();
    await this.pressButton('Back');
  }

  /** Opens the last book read, from Home. */
  async continueReading() {
    await this.page.getByRole('button', { name: 'Continue reading' }).click();
    await expect(this.slider).toBeAttached();
  }

  async openSearchResult(query) {
    await this.pressButton('Search in this book');
    await this.sheet.getByRole('searchbox').fill(query);
    await this.sheet.getByRole('button', { name: query }).click();
  }

  async openNoteList() {
    await this.pressButton('Contents');
    await this.sheet.getByRole('tab', { name: 'Notes' }).click();
  }

  async openChapter(label) {
    await this.pressButton('Contents');
    await this.sheet.getByRole('button', { name: label }).click();
    await this.expectPosition(label);
  }

  async turnPage() {
    const positionChange = await this.page.evaluateHandle(watchPageTurn);
    await this.pressButton('Next page');
    await positionChange.evaluate(({ promise }) => promise);
  }

  selectText(selector) {
    return this.chapterFrame
      .locator(selector)
      .evaluate(element => getSelection().selectAllChildren(element));
  }

  async typeNote(selector, note) {
    await this.selectText(selector);
    await this.pressButton('Add note');
    await this.sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  }

  async getProgress() {
    return Number(await this.slider.getAttribute('aria-valuenow')) / 100;
  }

  getVisibleText() {
    return this.chapterFrame.evaluate(readVisibleText);
  }

  async listMarkedTexts() {
    const marks = await this.chapterFrame.evaluate(readMarks);
    return marks.map(mark => mark.text);
  }

  expectPosition(text) {
    return expect
      .poll(() => this.slider.getAttribute('aria-valuetext'))
      .toContain(text);
  }

  /** Retries errors too, because a chapter's frame is replaced during a jump. */
  expectVisibleText(text) {
    return expect(async () => {
      expect(await this.getVisibleText()).toContain(text);
    }).toPass({ timeout: 20_000 });
  }
}
