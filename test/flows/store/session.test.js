import { milliseconds } from 'date-fns/milliseconds';

import { getAccount } from '../../../src/api/account';
import { sessionAtom, settingsAtom } from '../../../src/store/atoms';
import {
  listPendingEntries,
  listVisibleRows,
} from '../../../src/store/database/syncedRows';
import { createAppStore } from '../../../src/store/runtime/createAppStore';
import { createBookmarkActions } from '../../../src/store/sync/localWrites';
import { createLibrary } from '../../support/createLibrary';
import { isTextStored } from '../../support/store/deviceStorage';
import { launchStore } from '../../support/store/launchStore';
import {
  buildJsonResponse,
  interceptUrl,
  recordRequests,
} from '../../support/store/responses';

let library;
let reader;
let title;
let app;

const getSession = () => app.store.get(sessionAtom);

function addBookmark() {
  return createBookmarkActions(app.account, title.id).addBookmark({
    locator: '2',
    label: 'Private label',
    progress: 0.5,
  });
}

async function listServerBookmarks() {
  return (await reader.client.post('/sync', { cursor: 0 })).data.bookmarks;
}

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ copiesTotal: 100 });
});

beforeEach(async () => {
  reader = await library.createReader();
  app = await launchStore({
    library,
    account: reader,
    notificationPermission: 'granted',
  });
  await app.borrowTitle(title);
});

describe('with an expired access token', () => {
  beforeEach(() => library.advanceClock(milliseconds({ minutes: 16 })));

  it('refreshes once and repeats all ten requests that got 401', async () => {
    const requests = recordRequests(app.device);

    const users = await Promise.all(
      Array.from({ length: 10 }, () => getAccount(app.account.client)),
    );

    expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(
      1,
    );
    expect(users.map(user => user.id)).toEqual(Array(10).fill(reader.id));
  });

  it.each([
    ['is lost', null],
    ['is a server error', buildJsonResponse(500, {})],
  ])('stays signed in when the refresh response %s', async (_, response) => {
    interceptUrl(app.device, '/auth/refresh', async (config, sendRequest) => {
      await sendRequest();
      return response;
    });
    await expect(getAccount(app.account.client)).rejects.toThrow();

    await app.relaunch();

    expect(getSession().status).toBe('signedIn');
  });
});

describe('with a revoked session', () => {
  beforeEach(async () => {
    const { refreshToken } = app.account.tokenManager.getTokens();
    await reader.client.post('/auth/logout', { refreshToken });
    await addBookmark();
    await app.relaunch();
  });

  it('reports the session as expired and keeps the user', () => {
    expect(getSession()).toMatchObject({
      status: 'expired',
      user: { email: reader.email },
    });
  });

  it('still opens a downloaded book', async () => {
    expect(await app.openBook(title)).toMatchObject({
      size: title.fileSizeBytes,
    });
  });

  it('sends the queued writes after the password is entered again', async () => {
    await app.signIn(reader);

    expect(await listServerBookmarks()).toHaveLength(1);
  });

  it('removes the account when another one signs in', async () => {
    await app.signIn(await library.createReader());

    expect(isTextStored(app.device, reader.id)).toBe(false);
  });
});

describe('sign-out', () => {
  it('sends pending changes first', async () => {
    await addBookmark();

    await app.runtime.session.signOut();

    expect(await listServerBookmarks()).toHaveLength(1);
  });

  it('removes nothing while changes cannot be sent', async () => {
    await app.setDeviceState({ isConnected: false });
    await addBookmark();

    await expect(app.runtime.session.signOut()).rejects.toMatchObject({
      code: 'unsent_changes',
      unsentChangeCount: 1,
    });

    expect(await listPendingEntries(app.account.database)).toHaveLength(1);
  });

  it('works offline when unsent changes are discarded', async () => {
    await app.setDeviceState({ isConnected: false });
    await addBookmark();

    await app.runtime.session.signOut({ discardUnsentChanges: true });

    expect(getSession()).toEqual({ status: 'signedOut', user: null });
  });

  it('ignores a second tap', async () => {
    const { signOut } = app.runtime.session;

    await Promise.all([signOut(), signOut()]);

    expect(getSession().status).toBe('signedOut');
  });

  it('keeps the device settings', async () => {
    await app.runtime.updateSettings({ highContrast: true });

    await app.runtime.session.signOut();
    await app.relaunch();

    expect(app.store.get(settingsAtom).highContrast).toBe(true);
  });

  it('leaves a second account nothing of the first', async () => {
    await addBookmark();
    await app.runtime.session.signOut();

    await app.signIn(await library.createReader());

    expect(app.store.get(app.account.loans.activeAtom)).toEqual([]);
    expect(await listVisibleRows(app.account.database, 'bookmarks')).toEqual(
      [],
    );
    expect(await app.waitForDownload(title)).toMatchObject({ status: 'none' });
  });
});

it.each(['signOut', 'deleteAccount'])(
  '%s erases the files, rows, secrets and reminders',
  async name => {
    await addBookmark();

    await app.runtime.session[name]({ password: reader.password });

    const privateTexts = [
      reader.id,
      reader.email,
      title.title,
      'Private label',
    ];
    expect(privateTexts.filter(text => isTextStored(app.device, text))).toEqual(
      [],
    );
    expect(await app.device.listFiles()).toEqual([]);
    expect(app.device.getState()).toMatchObject({
      scheduledNotifications: [],
      pushAccessToken: null,
    });
  },
);

it('keeps the session when deletion is refused for a wrong password', async () => {
  const deletion = app.runtime.session.deleteAccount({
    password: 'wrong-password',
  });

  await expect(deletion).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(getSession().status).toBe('signedIn');
});

it('discards the secrets that survive a reinstall', async () => {
  app.terminate();
  app.device.storage.delete('database:device');

  await app.relaunch();

  expect(getSession().status).toBe('signedOut');
  expect(isTextStored(app.device, reader.id)).toBe(false);
});

describe('a launch while the keychain is locked', () => {
  let appStore;

  beforeEach(async () => {
    app.terminate();
    app.device.restartProcess();
    app.device.setState({ isKeychainLocked: true });
    appStore = createAppStore({ services: app.device.services, t: key => key });
    await appStore.start();
  });

  afterEach(() => appStore.stop());

  it('fails', () => {
    expect(appStore.store.get(sessionAtom).status).toBe('failed');
  });

  it('succeeds on retry once the keychain is unlocked', async () => {
    app.device.setState({ isKeychainLocked: false });

    await appStore.start();

    expect(appStore.store.get(sessionAtom).status).toBe('signedIn');
  });
});
