import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectTab } from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { WINDOW_SIZE } from '../support/jest/addLayout';
import { renderApp } from '../support/renderApp';
import {
  buildJsonResponse,
  interceptUrl,
  recordRequests,
} from '../support/store/responses';

const TITLE_COUNT = 10_000;
const MAX_MOUNTED_ROW_COUNT = 50;
const CONTENT_SIZE = { width: WINDOW_SIZE.width, height: 600_000 };

function findMountedRows() {
  return screen.findAllByLabelText(/^Volume \d+,/, {
    includeHiddenElements: true,
  });
}

/** One response holds every title, as the list does once its last page has loaded. */
async function openLongCategory() {
  const library = await createLibrary();
  const title = await library.createTitle();
  const items = Array.from({ length: TITLE_COUNT }, (_, index) => ({
    ...title,
    id: `title-${index}`,
    title: `Volume ${index}`,
  }));
  const device = await renderApp({
    library,
    account: await library.createReader(),
  });
  interceptUrl(device, '/titles', ({ params }, sendRequest) =>
    params.categoryId
      ? buildJsonResponse(200, { items, nextCursor: null })
      : sendRequest(),
  );

  await selectTab('Browse');
  await pressButton(/^Democracy basics/);
  await findMountedRows();
  return device;
}

async function scrollToMiddle() {
  const [firstRow] = await findMountedRows();
  fireEvent.scroll(firstRow, {
    nativeEvent: {
      contentOffset: { x: 0, y: CONTENT_SIZE.height / 2 },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: WINDOW_SIZE,
    },
  });
  await screen.findAllByLabelText(/^Volume \d{4},/);
}

it('mounts a bounded number of rows at the start of 10,000 titles', async () => {
  await openLongCategory();

  expect((await findMountedRows()).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('keeps the number of rows bounded after a scroll past thousands of titles', async () => {
  await openLongCategory();

  await scrollToMiddle();

  expect((await findMountedRows()).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('does not fetch the loans for rows that scroll into view', async () => {
  const requests = recordRequests(await openLongCategory());

  await scrollToMiddle();

  expect(requests.map(({ url }) => url)).not.toContain('/loans');
});
