import { signInDevice } from '../../../dev/signInDevice';
import { runBackgroundRefresh } from '../../../src/backgroundRefresh';
import { createI18n } from '../../../src/i18n';
import { createAppStore } from '../../../src/store/runtime/createAppStore';
import { createLibrary } from '../../support/createLibrary';
import { createTestDevice } from '../../support/createTestDevice';
import { interceptUrl } from '../../support/store/responses';

let library;
let device;
let services;
let databaseEvents;
let appStores;

/** Records when the device database opens and closes. */
async function openDatabase(name) {
  const connection = await device.services.sql.openDatabase(name);
  if (name !== 'device') {
    return connection;
  }
  databaseEvents.push('open');
  return {
    ...connection,
    close: () => connection.close().then(() => databaseEvents.push('close')),
  };
}

async function startAppStore() {
  const appStore = createAppStore({ services, t: createI18n().t });
  appStores.push(appStore);
  await appStore.start();
  return appStore;
}

/** Resolves when a request for `url` is sent. It gets no response until it is aborted. */
function stallRequest(url) {
  return new Promise(resolve => {
    interceptUrl(device, url, ({ signal }) => {
      resolve();
      return new Promise(resolveResponse => {
        signal.addEventListener('abort', () => resolveResponse(null));
      });
    });
  });
}

beforeAll(async () => {
  library = await createLibrary();
});

beforeEach(async () => {
  device = createTestDevice({ apiUrl: library.apiUrl });
  await signInDevice(device.services, await library.createReader());
  services = { ...device.services, sql: { openDatabase } };
  databaseEvents = [];
  appStores = [];
});

afterEach(() => Promise.all(appStores.map(appStore => appStore.stop())));

it('cancels a stalled headless refresh before a launch opens the database', async () => {
  const stalledRequest = stallRequest('/sync');
  const refresh = runBackgroundRefresh(services);
  await stalledRequest;

  await startAppStore();

  expect(databaseEvents).toEqual(['open', 'close', 'open']);
  await expect(refresh).resolves.toBeUndefined();
});

it('skips a headless refresh while the App is mounted', async () => {
  await startAppStore();

  await runBackgroundRefresh(services);

  expect(databaseEvents).toEqual(['open']);
});

it('runs a headless refresh after the App has unmounted', async () => {
  const appStore = await startAppStore();
  await appStore.stop();

  await runBackgroundRefresh(services);

  expect(databaseEvents).toEqual(['open', 'close', 'open', 'close']);
});

it('waits for the store of a destroyed activity to close', async () => {
  const destroyedStore = await startAppStore();

  destroyedStore.stop();
  await startAppStore();

  expect(databaseEvents).toEqual(['open', 'close', 'open']);
});
