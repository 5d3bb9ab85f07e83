import { milliseconds } from 'date-fns/milliseconds';
import fc from 'fast-check';

import { createLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';
import {
  ANNOTATION,
  BOOKMARK,
  getReaderActions,
  readReadingData,
  synchronizeInOrder,
} from '../../support/store/readingData';
import {
  CAPTIVE_PORTAL_RESPONSE,
  interceptUrl,
} from '../../support/store/responses';

const SEED = 20270108;
const RUN_COUNT = 12;
const MAX_SKEW_MS = milliseconds({ days: 3 });

const selectRow = (rows, value) => rows[value % rows.length];

// Each edit receives the reader's actions, the device's current data and a number from 0 to 100.
const EDITS = {
  turnPage: (actions, data, value) =>
    actions.savePosition({ locator: String(value), progress: value / 100 }),
  changeTextSize: (actions, data, value) =>
    actions.saveTextSettings({ fontSize: 100 + value }),
  toggleBookmark: (actions, { bookmarks }, value) =>
    bookmarks.length > 1
      ? actions.removeBookmark(selectRow(bookmarks, value).id)
      : actions.addBookmark(BOOKMARK),
  writeNote: (actions, { annotations }, value) =>
    annotations.length > 0
      ? actions.updateAnnotation(selectRow(annotations, value).id, {
          note: `Note ${value}`,
        })
      : actions.addAnnotation(ANNOTATION),
  removeNote: (actions, { annotations }, value) =>
    annotations.length > 0 &&
    actions.removeAnnotation(selectRow(annotations, value).id),
};

// A portal's page fails a request as a network error does, but without the retry delays.
const TRANSPORTS = {
  deliver: sendRequest => sendRequest(),
  loseRequest: () => CAPTIVE_PORTAL_RESPONSE,
  loseResponse: sendRequest =>
    sendRequest().then(() => CAPTIVE_PORTAL_RESPONSE),
  repeatRequest: sendRequest => sendRequest().then(sendRequest),
};

const skewArbitrary = fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS });
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  clockJumpMs: fc.oneof(fc.constant(0), skewArbitrary),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  value: fc.nat(100),
  transportName: fc.constantFrom(...Object.keys(TRANSPORTS)),
  isEditInFlight: fc.boolean(),
  replaysEarlierRequest: fc.boolean(),
});

let library;
let title;

async function runStep({ apps, reader, requestBodies }, step) {
  const app = apps[step.deviceIndex];
  let hasEdited = false;
  async function editOnce() {
    if (!hasEdited) {
      hasEdited = true;
      await EDITS[step.editName](
        getReaderActions(app, title),
        await readReadingData(app, title),
        step.value,
      );
    }
  }
  interceptUrl(app.device, '/sync', async (config, sendRequest) => {
    requestBodies.push(JSON.parse(config.data));
    await editOnce();
    return TRANSPORTS[step.transportName](sendRequest);
  });

  app.device.advanceClock(step.clockJumpMs);
  if (!step.isEditInFlight) {
    await editOnce();
  }
  await app.account.tasks.run(app.account.sync.synchronize);
  app.device.interceptRequests(null);
  if (step.replaysEarlierRequest) {
    await reader.client.post('/sync', selectRow(requestBodies, step.value));
  }
}

async function expectConvergence(skews, steps) {
  const reader = await library.createReader();
  const apps = await Promise.all(
    skews.map(clockOffsetMs =>
      launchStore({ library, account: reader, clockOffsetMs }),
    ),
  );
  const context = { apps, reader, requestBodies: [] };

  for (const step of steps) {
    await runStep(context, step);
  }
  await synchronizeInOrder(...apps, ...apps);

  const [firstData, ...otherData] = await Promise.all(
    apps.map(app => readReadingData(app, title)),
  );
  apps.forEach(app => app.terminate());
  const pageValues = steps
    .filter(step => step.editName === 'turnPage')
    .map(step => step.value);
  expect(otherData).toEqual([firstData, firstData]);
  expect(firstData.pendingRowCount).toBe(0);
  expect(firstData.readingState?.maxProgress ?? 0).toBe(
    Math.max(0, ...pageValues) / 100,
  );
}

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle();
});

it('converges on three devices with skewed clocks and lost or repeated requests', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
      (skews, steps) => expectConvergence(skews, steps),
    ),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});
