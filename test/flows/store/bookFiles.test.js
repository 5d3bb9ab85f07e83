import { milliseconds } from 'date-fns/milliseconds';

import { isOfflineAtom } from '../../../src/store/atoms';
import { listVisibleRows } from '../../../src/store/database/syncedRows';
import { createLibrary } from '../../support/createLibrary';
import { buildSamplePdf } from '../../support/sampleBooks';
import { getChecksum, isTextStored } from '../../support/store/deviceStorage';
import { launchStore } from '../../support/store/launchStore';
import { ANNOTATION, getReaderActions } from '../../support/store/readingData';
import {
  buildJsonResponse,
  CAPTIVE_PORTAL_RESPONSE,
  interceptUrl,
} from '../../support/store/responses';

const PAGE_TEXT = 'The ballot is secret.';
const FILE = buildSamplePdf({ pageTexts: Array(101).fill(PAGE_TEXT) });
const LOAN_PERIOD_MS = milliseconds({ days: 14, minutes: 1 });

let library;
let title;
let reader;
let app;
let loan;

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ file: FILE, copiesTotal: 100 });
});

beforeEach(async () => {
  reader = await library.createReader();
  app = await launchStore({ library, account: reader });
  loan = await app.borrowTitle(title);
});

describe('encryption', () => {
  it('stores no plaintext of a PDF, its page texts or an open EPUB', async () => {
    const epubTitle = await library.createTitle();
    await app.borrowTitle(epubTitle);

    await app.openBook(epubTitle);

    const plaintexts = ['%PDF', PAGE_TEXT, 'META-INF/container.xml'];
    expect(await app.device.listFiles()).toHaveLength(3);
    expect(plaintexts.filter(text => isTextStored(app.device, text))).toEqual(
      [],
    );
  });

  it('decrypts an open PDF to a temporary file', async () => {
    const { pdfUri } = await app.openBook(title);

    expect(getChecksum(await app.device.readFile(pdfUri))).toBe(
      getChecksum(FILE.bytes),
    );
  });

  it.each([
    ['the book is closed', book => book.close()],
    ['the app relaunches after a crash', () => app.relaunch()],
    ['the loan is returned', () => app.runAction('returnLoan', loan)],
    ['the user signs out', () => app.runtime.session.signOut()],
  ])('deletes the temporary PDF when %s', async (_, endReading) => {
    const book = await app.openBook(title);

    await endReading(book);

    expect(isTextStored(app.device, '%PDF')).toBe(false);
  });

  it('refuses to open a PDF without space for the temporary file', async () => {
    app.device.setState({ freeBytes: 100 });

    await expect(app.openBook(title)).rejects.toMatchObject({
      code: 'insufficient_space',
      megabytesToFree: 1,
    });
  });

  it('reads the text of every page offline', async () => {
    await app.setDeviceState({ isConnected: false });

    const pageTexts = await (await app.openBook(title)).readPageTexts();

    expect(pageTexts).toHaveLength(101);
    expect(pageTexts.at(-1)).toEqual({ pageNumber: 101, text: PAGE_TEXT });
  });
});

describe('the end of a loan', () => {
  it('deletes the file after a return on another device', async () => {
    await reader.returnLoan(loan);

    await app.returnToForeground();

    expect(await app.device.listFiles()).toEqual([]);
  });

  it.each([
    ['503', buildJsonResponse(503, { code: 'unavailable' })],
    ['200 with HTML', CAPTIVE_PORTAL_RESPONSE],
  ])('is not inferred when /loans answers %s', async (_, response) => {
    const paths = await app.device.listFiles();
    interceptUrl(app.device, '/loans', () => response);

    await app.account.tasks.run(app.account.loans.refresh);
    await app.waitUntilIdle();

    expect(app.store.get(isOfflineAtom)).toBe(true);
    expect(app.account.loans.findActiveLoan(title.id)).toMatchObject({
      id: loan.id,
    });
    expect(await app.device.listFiles()).toEqual(paths);
  });

  it('deletes an expired file at an offline launch', async () => {
    app.terminate();
    app.device.setState({ isConnected: false });
    app.device.advanceClock(LOAN_PERIOD_MS);

    await app.relaunch();

    expect(await app.waitForDownload(title)).toMatchObject({
      status: 'expired',
    });
    expect(await app.device.listFiles()).toEqual([]);
  });

  it('keeps the book locked when the clock is set back', async () => {
    app.device.interceptRequests(() => CAPTIVE_PORTAL_RESPONSE);
    app.device.advanceClock(LOAN_PERIOD_MS);
    await app.returnToForeground();

    app.device.advanceClock(-LOAN_PERIOD_MS);
    await app.relaunch({ interceptor: () => CAPTIVE_PORTAL_RESPONSE });

    await expect(app.openBook(title)).rejects.toMatchObject({
      code: 'loan_required',
    });
  });

  it('restores the loan when server contact shows that the device clock was ahead', async () => {
    app.device.advanceClock(LOAN_PERIOD_MS);

    await app.returnToForeground();

    expect(app.account.loans.findActiveLoan(title.id)).toMatchObject({
      id: loan.id,
    });
  });

  it('saves a note that was being typed when dueAt passed offline', async () => {
    await app.setDeviceState({ isConnected: false });
    await app.openBook(title);
    app.device.advanceClock(LOAN_PERIOD_MS);
    app.account.clock.publishTime();
    await app.waitUntilIdle();

    const annotation = { ...ANNOTATION, note: 'Since when?' };
    await getReaderActions(app, title).addAnnotation(annotation);

    expect(
      await listVisibleRows(app.account.database, 'annotations'),
    ).toMatchObject([annotation]);
    expect(await app.device.listFiles()).toEqual([]);
  });
});
