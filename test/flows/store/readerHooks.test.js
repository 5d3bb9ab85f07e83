import { waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { useAnnotations, useNotebook } from '../../../src/store/annotations';
import { useBook } from '../../../src/store/book';
import { useDownloadActions } from '../../../src/store/bookDownloads';
import {
  useInitialReadingState,
  useReadingActions,
  useReadingProgress,
  useRemotePosition,
  useRemoteTextSettings,
} from '../../../src/store/readingState';
import { useAccount } from '../../../src/store/StoreContext';
import { createLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';
import {
  ANNOTATION,
  getReaderActions,
  synchronizeInOrder,
} from '../../support/store/readingData';
import { renderStoreHook } from '../../support/store/renderStoreHook';
import { CAPTIVE_PORTAL_RESPONSE } from '../../support/store/responses';

const POSITION = { locator: '4', progress: 0.4 };

let library;
let title;
let reader;
let app;
let loan;

async function renderBook() {
  const { result } = await renderStoreHook(app, () => ({
    ...useBook(title.id),
    ...useDownloadActions(),
    account: useAccount(),
  }));
  await waitFor(() => expect(result.current.status).toBe('ready'));
  return result;
}

async function editOnOtherDevice(actionName, fields) {
  const otherApp = await launchStore({ library, account: reader });
  await getReaderActions(otherApp, title)[actionName](fields);
  await synchronizeInOrder(otherApp);
}

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ copiesTotal: 100 });
});

beforeEach(async () => {
  reader = await library.createReader();
  loan = await reader.borrowTitle(title);
  app = await launchStore({ library, account: reader });
});

describe('useBook', () => {
  it('downloads and opens a book that was borrowed on another device', async () => {
    const result = await renderBook();

    expect(result.current.book).toMatchObject({
      format: 'epub3',
      size: title.fileSizeBytes,
    });
  });

  it('reports noLoan for a returned title', async () => {
    await reader.returnLoan(loan);

    const { result } = await renderStoreHook(app, () => useBook(title.id));

    await waitFor(() => expect(result.current.status).toBe('noLoan'));
  });

  it('reports expired with the title when the server ends the loan of an open book', async () => {
    const result = await renderBook();

    await library.advanceClock(milliseconds({ days: 15 }));
    await result.current.account.refreshData();

    await waitFor(() =>
      expect(result.current).toMatchObject({
        status: 'expired',
        book: null,
        title: { id: title.id },
      }),
    );
  });

  describe('after reading a damaged record', () => {
    async function renderDamagedBook() {
      const result = await renderBook();
      const [path] = await app.device.listFiles();
      await app.device.services.files.writeRange(path, 20, new Uint8Array(16));
      const readError = await result.current.book
        .readRange(0, 4)
        .catch(error => error);
      await waitFor(() => expect(result.current.book).toBeNull());
      return { result, readError };
    }

    it('reports corrupt', async () => {
      const { result, readError } = await renderDamagedBook();

      expect(readError.code).toBe('corrupt_file');
      expect(result.current.status).toBe('corrupt');
    });

    it('reads the book once it is downloaded again', async () => {
      const { result } = await renderDamagedBook();

      await result.current.restartDownload(title.id);

      await waitFor(() => expect(result.current.status).toBe('ready'));
      expect(await result.current.book.readRange(0, 4)).toHaveLength(4);
    });
  });
});

describe('reading state', () => {
  async function renderReader(onSettings = () => {}) {
    const useReader = jest.fn(() => ({
      initialState: useInitialReadingState(title.id).data,
      remotePosition: useRemotePosition(title.id).position,
      progressByTitle: useReadingProgress(),
      account: useAccount(),
      ...useReadingActions(title.id),
      ...useRemoteTextSettings(title.id, onSettings),
    }));
    const { result } = await renderStoreHook(app, useReader);
    await waitFor(() => expect(result.current.initialState).toBeDefined());
    await result.current.account.tasks.waitUntilIdle();
    return { result, useReader };
  }

  it('starts from the position of the previous launch', async () => {
    await getReaderActions(app, title).savePosition(POSITION);

    const { result } = await renderReader();

    expect(result.current).toMatchObject({
      initialState: POSITION,
      remotePosition: null,
    });
  });

  it('re-renders and refetches nothing for a page turn and its sync', async () => {
    const { result, useReader } = await renderReader();
    const onQueryEvent = jest.fn();
    result.current.account.queryClient.getQueryCache().subscribe(onQueryEvent);
    useReader.mockClear();

    await result.current.savePosition(POSITION);
    await synchronizeInOrder(result.current);

    expect(useReader).not.toHaveBeenCalled();
    expect(onQueryEvent).not.toHaveBeenCalled();
  });

  it('offers a newer position from another device instead of applying it', async () => {
    const { result } = await renderReader();

    await editOnOtherDevice('savePosition', POSITION);
    await synchronizeInOrder(result.current);

    await waitFor(() =>
      expect(result.current).toMatchObject({
        remotePosition: POSITION,
        initialState: { locator: null },
      }),
    );
  });

  it('passes on newer text settings from another device', async () => {
    const onSettings = jest.fn();
    const { result } = await renderReader(onSettings);

    await editOnOtherDevice('saveTextSettings', { fontSize: 150 });
    await synchronizeInOrder(result.current);

    await waitFor(() =>
      expect(onSettings.mock.calls).toMatchObject([[{ fontSize: 150 }]]),
    );
  });
});

describe('annotations after the loan has ended', () => {
  function expectNotebookEntry(result) {
    return waitFor(() =>
      expect(result.current.items).toMatchObject([
        { title: { title: title.title }, annotations: [ANNOTATION] },
      ]),
    );
  }

  beforeEach(async () => {
    await getReaderActions(app, title).addAnnotation(ANNOTATION);
    await synchronizeInOrder(app);
    await app.runAction('returnLoan', loan);
  });

  it('are listed with their title offline', async () => {
    const { result } = await renderStoreHook(app, useNotebook, {
      interceptor: () => CAPTIVE_PORTAL_RESPONSE,
    });

    await expectNotebookEntry(result);
  });

  it('are listed with their title on a new phone', async () => {
    const newApp = await launchStore({ library, account: reader });

    const { result } = await renderStoreHook(newApp, useNotebook);

    await expectNotebookEntry(result);
  });

  it('are not listed on Android', async () => {
    const androidApp = await launchStore({
      library,
      account: reader,
      platform: 'android',
    });

    const { result } = await renderStoreHook(androidApp, () =>
      useAnnotations(title.id),
    );

    await waitFor(() =>
      expect(result.current).toMatchObject({ isLoading: false, items: [] }),
    );
  });
});
