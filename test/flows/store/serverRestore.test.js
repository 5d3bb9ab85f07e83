import { createLibrary, restoreLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';
import {
  ANNOTATION,
  BOOKMARK,
  getReaderActions,
  readReadingData,
  synchronizeInOrder,
} from '../../support/store/readingData';

let library;
let title;
let phoneA;
let phoneB;

/** A real restore keeps the server's address, so the phones follow the new port. */
async function restoreServer() {
  const { apiUrl } = await restoreLibrary();
  for (const { device } of [phoneA, phoneB]) {
    device.interceptRequests((config, sendRequest) => {
      config.baseURL = apiUrl;
      return sendRequest();
    });
  }
}

beforeEach(async () => {
  library = await createLibrary();
  title = await library.createTitle();
  const account = await library.createReader();
  phoneA = await launchStore({ library, account });
  phoneB = await launchStore({ library, account });
});

it('sends a row again that the server acknowledged after its backup', async () => {
  await library.createBackup();
  await getReaderActions(phoneA, title).addBookmark(BOOKMARK);
  await synchronizeInOrder(phoneA);

  await restoreServer();
  await synchronizeInOrder(phoneA, phoneB);

  expect(await readReadingData(phoneB, title)).toMatchObject({
    bookmarks: [BOOKMARK],
  });
});

it('receives a row whose revision the restored server has reused', async () => {
  await library.createBackup();
  await getReaderActions(phoneA, title).addBookmark(BOOKMARK);
  await synchronizeInOrder(phoneA);

  await restoreServer();
  await getReaderActions(phoneB, title).addAnnotation(ANNOTATION);
  await synchronizeInOrder(phoneB, phoneA);

  expect(await readReadingData(phoneA, title)).toMatchObject({
    annotations: [ANNOTATION],
  });
});

it('deletes a row again that the backup brought back', async () => {
  const actions = getReaderActions(phoneA, title);
  const { id } = await actions.addBookmark(BOOKMARK);
  await synchronizeInOrder(phoneA, phoneB);
  await library.createBackup();
  await actions.removeBookmark(id);
  await synchronizeInOrder(phoneA);

  await restoreServer();
  await synchronizeInOrder(phoneB, phoneA, phoneB);

  expect((await readReadingData(phoneB, title)).bookmarks).toEqual([]);
});

it('keeps the download of a loan that the backup contains', async () => {
  await phoneA.borrowTitle(title);
  await library.createBackup();

  await restoreServer();
  await phoneA.returnToForeground();

  expect(await phoneA.waitForDownload(title)).toMatchObject({
    status: 'complete',
  });
});

it('deletes the download of a loan that the backup lacks', async () => {
  await library.createBackup();
  await phoneA.borrowTitle(title);

  await restoreServer();
  await phoneA.returnToForeground();

  expect(await phoneA.device.listFiles()).toEqual([]);
});
