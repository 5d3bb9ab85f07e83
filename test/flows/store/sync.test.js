import { randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import { createLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';
import {
  ANNOTATION,
  BOOKMARK,
  getReaderActions,
  readReadingData,
  synchronizeInOrder,
} from '../../support/store/readingData';
import { interceptUrl } from '../../support/store/responses';

let library;
let title;
let reader;
let phoneA;
let phoneB;

const getActions = app => getReaderActions(app, title);
const readData = app => readReadingData(app, title);

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ copiesTotal: 100 });
});

beforeEach(async () => {
  reader = await library.createReader();
  await reader.borrowTitle(title);
  phoneA = await launchStore({ library, account: reader });
  phoneB = await launchStore({
    library,
    account: reader,
    clockOffsetMs: -milliseconds({ days: 3 }),
  });
});

it("ends at A's position with B's font after B changed the font offline", async () => {
  await getActions(phoneB).savePosition({ locator: '1', progress: 0.1 });
  await synchronizeInOrder(phoneB, phoneA);
  await phoneB.setDeviceState({ isConnected: false });
  await getActions(phoneA).savePosition({ locator: '4', progress: 0.4 });
  await synchronizeInOrder(phoneA);

  await getActions(phoneB).saveTextSettings({ fontFamily: 'serif' });
  await phoneB.setDeviceState({ isConnected: true });
  await synchronizeInOrder(phoneA);

  const expectedData = { readingState: { progress: 0.4, fontFamily: 'serif' } };
  expect(await readData(phoneA)).toMatchObject(expectedData);
  expect(await readData(phoneB)).toMatchObject(expectedData);
});

it('keeps a deleted highlight and bookmark deleted when a device that has them syncs', async () => {
  const actions = getActions(phoneA);
  const bookmark = await actions.addBookmark(BOOKMARK);
  const annotation = await actions.addAnnotation(ANNOTATION);
  await synchronizeInOrder(phoneA, phoneB);

  await actions.removeBookmark(bookmark.id);
  await actions.removeAnnotation(annotation.id);
  await synchronizeInOrder(phoneA, phoneB, phoneA);

  expect(await readData(phoneA)).toMatchObject({
    bookmarks: [],
    annotations: [],
  });
  expect(await readData(phoneB)).toMatchObject({
    bookmarks: [],
    annotations: [],
  });
});

it('sends a bookmark change made during a request with the next sync', async () => {
  const actions = getActions(phoneA);
  const bookmark = await actions.addBookmark(BOOKMARK);
  interceptUrl(phoneA.device, '/sync', async (config, sendRequest) => {
    phoneA.device.interceptRequests(null);
    await actions.removeBookmark(bookmark.id);
    return sendRequest();
  });

  await synchronizeInOrder(phoneA, phoneA, phoneB);

  expect(await readData(phoneB)).toMatchObject({ bookmarks: [] });
});

it('sends the writes of an earlier launch', async () => {
  await phoneA.setDeviceState({ isConnected: false });
  await getActions(phoneA).addAnnotation(ANNOTATION);
  phoneA.terminate();
  phoneA.device.setState({ isConnected: true });

  await phoneA.relaunch();
  await synchronizeInOrder(phoneB);

  expect(await readData(phoneB)).toMatchObject({ annotations: [ANNOTATION] });
});

it('lets the later edit win although its device clock is three days behind', async () => {
  await getActions(phoneA).savePosition({ locator: '1', progress: 0.1 });
  await synchronizeInOrder(phoneA);
  await library.advanceClock(milliseconds({ minutes: 1 }));
  phoneB.device.advanceClock(milliseconds({ minutes: 1 }));

  await getActions(phoneB).savePosition({ locator: '2', progress: 0.2 });
  await synchronizeInOrder(phoneB, phoneA);

  expect(await readData(phoneA)).toMatchObject({
    readingState: { locator: '2' },
  });
});

it('syncs by itself after a page turn', async () => {
  const award = new Promise(resolve =>
    phoneA.events.subscribe('pointsAward', resolve),
  );

  await getActions(phoneA).savePosition({ locator: '10', progress: 0.96 });

  expect(await award).toEqual({ points: 20, reason: 'finish' });
});

it('earns the finish award after paging back', async () => {
  await getActions(phoneA).savePosition({ locator: '10', progress: 0.96 });
  await getActions(phoneA).savePosition({ locator: '1', progress: 0.1 });

  await synchronizeInOrder(phoneA);

  expect(await reader.listItems('/points')).toContainEqual(
    expect.objectContaining({ reason: 'finish', delta: 20 }),
  );
});

it('keeps a rejected row pending without blocking the others', async () => {
  await getReaderActions(phoneA, { id: randomUUID() }).addBookmark(BOOKMARK);
  await getActions(phoneA).addBookmark(BOOKMARK);

  await synchronizeInOrder(phoneA, phoneB);

  expect(await readData(phoneA)).toMatchObject({ pendingRowCount: 1 });
  expect(await readData(phoneB)).toMatchObject({ bookmarks: [BOOKMARK] });
});

it('shortens a quote to the length that the server accepts', async () => {
  await getActions(phoneA).addAnnotation({
    ...ANNOTATION,
    quote: `a${'🗳'.repeat(10_000)}`,
  });

  await synchronizeInOrder(phoneA, phoneB);

  expect(await readData(phoneB)).toMatchObject({
    annotations: [{ quote: `a${'🗳'.repeat(9998)}…` }],
  });
});

it('pulls more rows than one response holds', async () => {
  const updatedAt = new Date().toISOString();
  for (const rowCount of [500, 1]) {
    const bookmarks = Array.from({ length: rowCount }, () => ({
      ...BOOKMARK,
      id: randomUUID(),
      titleId: title.id,
      updatedAt,
    }));
    await reader.client.post('/sync', { cursor: 0, bookmarks });
  }

  await synchronizeInOrder(phoneA);

  expect((await readData(phoneA)).bookmarks).toHaveLength(501);
});
