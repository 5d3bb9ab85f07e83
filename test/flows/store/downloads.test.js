import { milliseconds } from 'date-fns/milliseconds';

import { RECORD_SIZE } from '../../../src/store/downloads/encryptedFile';
import { createLibrary } from '../../support/createLibrary';
import { buildSampleEpub } from '../../support/sampleBooks';
import {
  getChecksum,
  readBookChecksum,
} from '../../support/store/deviceStorage';
import { launchStore, waitForAtom } from '../../support/store/launchStore';
import {
  CAPTIVE_PORTAL_RESPONSE,
  interceptUrl,
  recordRequests,
} from '../../support/store/responses';

// Five records.
const FILE = buildSampleEpub({ paddingBytes: 5 * RECORD_SIZE - 20_000 });
const REPLACEMENT_FILE = buildSampleEpub({ title: 'Second Edition' });

let library;
let title;
let app;

function getRangeStart(config) {
  return Number(/bytes=(\d+)/.exec(config.headers.Range ?? '')?.[1]);
}

/** Answers the ranges from `position` on with `response` and sends all other requests. */
function createRangeInterceptor(position, response) {
  return (config, sendRequest) =>
    getRangeStart(config) >= position ? response : sendRequest();
}

async function borrowAndInterrupt(borrowedTitle) {
  app.device.interceptRequests(
    createRangeInterceptor(RECORD_SIZE, CAPTIVE_PORTAL_RESPONSE),
  );
  await app.borrowTitle(borrowedTitle);
  app.device.interceptRequests(null);
}

async function expectBookContent(borrowedTitle, file) {
  expect(await app.waitForDownload(borrowedTitle)).toMatchObject({
    status: 'complete',
  });
  expect(await readBookChecksum(await app.openBook(borrowedTitle))).toBe(
    getChecksum(file.bytes),
  );
}

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ file: FILE, copiesTotal: 100 });
});

beforeEach(async () => {
  app = await launchStore({ library, account: await library.createReader() });
});

it('downloads a borrowed book', async () => {
  await app.borrowTitle(title);

  await expectBookContent(title, FILE);
});

it('refreshes an expired token and fetches only the remainder of a download that stopped at 60%', async () => {
  // With a constant clock the ranges are one, two and two records long.
  jest.spyOn(app.device.services.clock, 'getNow').mockReturnValue(Date.now());
  app.device.interceptRequests(createRangeInterceptor(3 * RECORD_SIZE, null));
  await app.borrowTitle(title);
  await library.advanceClock(milliseconds({ minutes: 16 }));
  const requests = recordRequests(app.device);

  await app.account.downloads.startDownload(title.id);

  await expectBookContent(title, FILE);
  expect(
    requests.map(config =>
      config.headers.Range ? getRangeStart(config) : config.url,
    ),
  ).toEqual([
    3 * RECORD_SIZE,
    '/auth/refresh',
    3 * RECORD_SIZE,
    4 * RECORD_SIZE,
  ]);
});

describe('after three terminations during one download', () => {
  beforeEach(async () => {
    for (const recordCount of [1, 2, 3]) {
      const position = recordCount * RECORD_SIZE;
      await app.relaunch({
        interceptor: createRangeInterceptor(position, new Promise(() => {})),
      });
      if (recordCount === 1) {
        await app.runAction('borrowTitle', title.id);
      }
      const { summariesAtom } = app.account.downloadStorage;
      await waitForAtom(
        app.store,
        summariesAtom,
        summaries => summaries[title.id]?.byteCount > position,
      );
    }
    await app.relaunch({
      interceptor: createRangeInterceptor(0, CAPTIVE_PORTAL_RESPONSE),
    });
  });

  it('counts one partial file under storage used', async () => {
    const paths = await app.device.listFiles();
    const summaries = app.store.get(app.account.downloadStorage.summariesAtom);

    expect(paths).toHaveLength(1);
    expect(await app.device.readFile(paths[0])).toHaveLength(
      summaries[title.id].byteCount,
    );
  });

  it('can remove the partial file', async () => {
    await app.account.downloads.removeAllDownloads();

    expect(await app.device.listFiles()).toEqual([]);
  });
});

it('waits for the network when a captive portal answers a range', async () => {
  await borrowAndInterrupt(title);

  expect(await app.waitForDownload(title)).toMatchObject({
    status: 'waitingForNetwork',
    progress: expect.closeTo(0.2, 1),
  });
});

it('resumes by itself when the network returns', async () => {
  await borrowAndInterrupt(title);

  await app.setDeviceState({ isConnected: false });
  await app.setDeviceState({ isConnected: true });

  await expectBookContent(title, FILE);
});

it('keeps a paused download paused across a relaunch', async () => {
  await borrowAndInterrupt(title);

  await app.account.downloads.pauseDownload(title.id);
  await app.relaunch();

  expect(await app.waitForDownload(title)).toMatchObject({ status: 'paused' });
});

describe('on mobile data with Wi-Fi only', () => {
  beforeEach(async () => {
    await app.runtime.updateSettings({ wifiOnly: true });
    await app.setDeviceState({ isWifi: false });
    await app.borrowTitle(title);
  });

  it('waits for Wi-Fi', async () => {
    expect(await app.waitForDownload(title)).toMatchObject({
      status: 'waitingForWifi',
      progress: 0,
    });
  });

  it.each([
    ['Wi-Fi connects', () => app.setDeviceState({ isWifi: true })],
    [
      'the setting is turned off',
      () => app.runtime.updateSettings({ wifiOnly: false }),
    ],
    [
      'mobile data is allowed once',
      () =>
        app.account.downloads.startDownload(title.id, { allowCellular: true }),
    ],
  ])('downloads when %s', async (_, allowDownload) => {
    await allowDownload();
    await app.waitUntilIdle();

    expect(await app.waitForDownload(title)).toMatchObject({
      status: 'complete',
    });
  });
});

describe('with too little space', () => {
  it('keeps the loan and names the megabytes to free', async () => {
    app.device.setState({ freeBytes: 1000 });

    await app.borrowTitle(title);

    expect(await app.waitForDownload(title)).toMatchObject({
      status: 'insufficientSpace',
      megabytesToFree: 2,
    });
    expect(app.account.loans.findActiveLoan(title.id)).toBeDefined();
  });

  it('keeps the partial file when the disk fills during the download', async () => {
    interceptUrl(
      app.device,
      `/titles/${title.id}/file`,
      (config, sendRequest) => {
        app.device.setState({
          freeBytes: getRangeStart(config) === 0 ? 2 * RECORD_SIZE : 1000,
        });
        return sendRequest();
      },
    );

    await app.borrowTitle(title);

    expect(await app.waitForDownload(title)).toMatchObject({
      status: 'insufficientSpace',
      progress: expect.closeTo(0.2, 1),
    });
  });

  it('launches and opens a downloaded book on a full disk', async () => {
    await app.borrowTitle(title);
    app.device.setState({ freeBytes: 0 });

    await app.relaunch();

    await expectBookContent(title, FILE);
    expect(app.backgroundErrors.splice(0)).toContainEqual(
      expect.objectContaining({ code: 'device_storage_full' }),
    );
  });
});

describe('when the file is replaced', () => {
  let replacedTitle;

  const replaceFile = () =>
    library.uploadTitleFile(replacedTitle, REPLACEMENT_FILE);

  beforeEach(async () => {
    replacedTitle = await library.createTitle({ file: FILE });
  });

  it('restarts a partial download with the new file', async () => {
    await borrowAndInterrupt(replacedTitle);
    await replaceFile();

    await app.account.downloads.startDownload(replacedTitle.id);

    await expectBookContent(replacedTitle, REPLACEMENT_FILE);
    expect(await app.device.listFiles()).toHaveLength(1);
  });

  it('replaces a complete download', async () => {
    await app.borrowTitle(replacedTitle);
    await replaceFile();

    await app.returnToForeground();

    await expectBookContent(replacedTitle, REPLACEMENT_FILE);
    expect(await app.device.listFiles()).toHaveLength(1);
  });

  it('keeps the previous version until the new one is complete', async () => {
    await app.borrowTitle(replacedTitle);
    await replaceFile();

    await app.relaunch({
      interceptor: createRangeInterceptor(0, CAPTIVE_PORTAL_RESPONSE),
    });

    await expectBookContent(replacedTitle, FILE);
  });

  it('keeps an open book readable until it is closed', async () => {
    await app.borrowTitle(replacedTitle);
    const book = await app.openBook(replacedTitle);
    await replaceFile();
    await app.returnToForeground();
    await app.waitForDownload(replacedTitle);

    const checksum = await readBookChecksum(book);
    await book.close();

    expect(checksum).toBe(getChecksum(FILE.bytes));
    expect(await app.device.listFiles()).toHaveLength(1);
  });
});
