import { createStore } from 'jotai';

import { createI18n } from '../../../src/i18n';
import {
  createHoldActions,
  createLoanActions,
} from '../../../src/store/account/circulation';
import { createDownloadStateAtom } from '../../../src/store/downloads/downloadState';
import { openBook } from '../../../src/store/downloads/openBook';
import { openRuntime } from '../../../src/store/runtime/openRuntime';
import { createEmitter } from '../../../src/utils/emitter';
import { createTestDevice } from '../createTestDevice';

const runningApps = [];

afterEach(() => {
  const apps = runningApps.splice(0);
  apps.forEach(app => app.terminate());
  const [unexpectedError] = apps.flatMap(app => app.backgroundErrors);
  if (unexpectedError) {
    throw unexpectedError;
  }
});

export function waitForAtom(store, atom, isExpected) {
  return new Promise(resolve => {
    const unsubscribe = store.sub(atom, checkValue);
    function checkValue() {
      if (isExpected(store.get(atom))) {
        resolve(store.get(atom));
        unsubscribe();
      }
    }
    checkValue();
  });
}

/** The store of one device without React. Each method resolves once the store is idle. */
class StoreDriver {
  /** A test that expects a background error removes it from this list. */
  backgroundErrors = [];

  constructor(device) {
    this.device = device;
  }

  get account() {
    return this.runtime.session.getAccount();
  }

  /** `close` only stops the timers here, because a terminated process completes nothing. */
  terminate() {
    this.device.terminateProcess();
    this.runtime?.close();
    this.runtime = null;
  }

  async relaunch({ interceptor = null } = {}) {
    this.terminate();
    this.device.restartProcess();
    this.device.interceptRequests(interceptor);
    this.store = createStore();
    this.events = createEmitter();
    this.events.subscribe('backgroundError', error =>
      this.backgroundErrors.push(error),
    );
    const { store, events } = this;
    this.runtime = await openRuntime({
      services: this.device.services,
      t: createI18n().t,
      store,
      events,
    });
    this.runtime.start();
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    await this.account?.tasks.waitUntilIdle();
  }

  async signIn({ email, password }) {
    await this.runtime.session.signIn({ email, password });
    await this.waitUntilIdle();
  }

  async setDeviceState(changes) {
    this.device.setState(changes);
    await this.waitUntilIdle();
  }

  async returnToForeground() {
    this.device.setState({ isAppActive: false });
    await this.setDeviceState({ isAppActive: true });
  }

  /** Runs a loan or hold action by name. */
  async runAction(name, parameter) {
    const actions = {
      ...createLoanActions(this.account),
      ...createHoldActions(this.account),
    };
    const result = await actions[name](parameter);
    await this.waitUntilIdle();
    return result;
  }

  /** Borrows and waits until the download has completed or stopped. */
  async borrowTitle(title) {
    const loan = await this.runAction('borrowTitle', title.id);
    await this.waitForDownload(title);
    return loan;
  }

  /** Resolves with the download state once no transfer is running. */
  async waitForDownload({ id }) {
    const { account, store } = this;
    await waitForAtom(
      store,
      account.downloads.transferStatesAtom,
      states => states[id]?.status !== 'downloading',
    );
    return store.get(createDownloadStateAtom(account, id));
  }

  openBook({ id }) {
    return openBook(this.account, id, new AbortController().signal);
  }
}

/** Launches the store on a new device, signed in when `account` is given. */
export async function launchStore({ library, account, ...deviceState } = {}) {
  const app = new StoreDriver(
    createTestDevice({ apiUrl: library?.apiUrl, ...deviceState }),
  );
  runningApps.push(app);
  await app.relaunch();
  if (account) {
    await app.signIn(account);
  }
  return app;
}
