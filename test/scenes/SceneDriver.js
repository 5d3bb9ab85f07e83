import { expect } from '@playwright/test';

import { ReaderDriver } from '../support/playwright/ReaderDriver.mjs';
import { ROUTE_STEPS } from './routeSteps';

const API_URL_PATTERN = '**/api/**';

/** Runs in the browser. Animations change the DOM in every frame. */
async function waitForStableDom() {
  const requiredFrameCount = 4;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
  // Paper's browser build fades background colors with CSS transitions.
  document
    .getAnimations()
    .filter(animation => animation instanceof CSSTransition)
    .forEach(transition => transition.finish());
}

/**
 * Runs in the browser. Closes overlays and screens down to the screen with
 * `heading`, or to the root, and returns whether it found that screen.
 */
async function popToHeading(heading) {
  function listVisibleElements(selector) {
    return [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  }

  // An inactive tab stays laid out, under aria-hidden.
  function isHeadingShown() {
    return listVisibleElements('h1:not([aria-hidden="true"] *)').some(
      element => element.textContent === heading,
    );
  }

  // In a browser the system Back button closes only overlays.
  while (window.fakeDevice.controls.pressBack()) {
    await new Promise(requestIdleCallback);
  }
  while (!isHeadingShown()) {
    const [backButton] = listVisibleElements('[aria-label="Back"]');
    if (!backButton) {
      return false;
    }
    backButton.click();
    await new Promise(requestIdleCallback);
  }
  return true;
}

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', request => {
    if (request.url().includes('/api/')) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  // A relaunch drops its requests without an event.
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

/** Operates a device from the `openDevice` fixture by roles and labels. */
export class SceneDriver {
  constructor({ library, account, device }) {
    this.account = account;
    this.library = library;
    this.device = device;
    this.page = device.page;
    this.reader = new ReaderDriver(device);
    this.skeletons = this.page.getByRole('progressbar', { name: 'Loading' });
    this.pendingRequests = trackPendingRequests(this.page);
    this.isIntercepting = false;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.pressButton(name);
    }
  }

  selectTab(name) {
    return this.getControl('tab', name).click();
  }

  /** `values` maps each field's label to its text. */
  async fillFields(values) {
    for (const [label, text] of Object.entries(values)) {
      await this.getControl('textbox', label).fill(text);
    }
  }

  enterQuery(query) {
    return this.page.getByRole('searchbox').fill(query);
  }

  async pickFile(buttonName, { name, type, bytes }) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    const file = { name, mimeType: type, buffer: Buffer.from(bytes) };
    await (await chooser).setFiles(file);
  }

  waitForText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async waitUntilRendered({ isLoading }) {
    if (!this.isIntercepting) {
      await expect
        .poll(() => this.pendingRequests.size, { intervals: [20] })
        .toBe(0);
    }
    await expect(this.skeletons.first()).toBeVisible({ visible: isLoading });
    await this.page.evaluate(waitForStableDom);
  }

  popToRoot() {
    return this.page.evaluate(popToHeading, null);
  }

  async openParentRoute(routeName) {
    const { parent } = ROUTE_STEPS[routeName];
    const isOpen = await this.page.evaluate(
      popToHeading,
      ROUTE_STEPS[parent]?.heading,
    );
    if (parent && !isOpen) {
      await this.openRoute(parent);
    }
  }

  /** Opens `routeName` from its parent, then presses each of `buttonNames`. */
  async openRoute(routeName, ...buttonNames) {
    await this.openParentRoute(routeName);
    await ROUTE_STEPS[routeName].open(this);
    await this.pressButtons(...buttonNames);
  }

  async findRowId(path, title) {
    const client = await this.library.getAdminClient();
    const { data } = await client.get(path, { params: { limit: 100 } });
    return data.items.find(row => row.title === title).id;
  }

  async openBook(title, ...buttonNames) {
    const titleId = await this.findRowId('/admin/titles', title);
    await this.popToRoot();
    await this.device.openDeepLink(`civicshelf://books/${titleId}`);
    await this.pressButtons(...buttonNames);
  }

  async readBook(title) {
    await this.openBook(title, 'Read');
    await this.reader.slider.waitFor();
  }

  async openEvent(title) {
    const eventId = await this.findRowId('/admin/events', title);
    await this.popToRoot();
    await this.device.openDeepLink(`civicshelf://events/${eventId}`);
  }

  async signIn({ email, password }) {
    await this.openRoute('SignIn');
    await this.fillFields({ Email: email, Password: password });
    await this.pressButton('Sign in');
  }

  /** Passes the Playwright route of each API request but sign-in to `handler`. */
  interceptRequests(handler) {
    this.isIntercepting = true;
    return this.page.route(API_URL_PATTERN, route =>
      route.request().url().endsWith('/auth/login')
        ? route.continue()
        : handler(route),
    );
  }

  restoreRequests() {
    this.isIntercepting = false;
    return this.page.unroute(API_URL_PATTERN);
  }
}
