import { waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import {
  useCategories,
  usePassageSearch,
  useTitle,
  useTitles,
} from '../../../src/store/catalog';
import { useNotificationPress } from '../../../src/store/inbox';
import { usePointsBalance } from '../../../src/store/points';
import { useRewardActions } from '../../../src/store/rewards';
import { useAccount } from '../../../src/store/StoreContext';
import { useFileUpload } from '../../../src/store/upload';
import { createLibrary } from '../../support/createLibrary';
import { buildSamplePdf } from '../../support/sampleBooks';
import { isTextStored } from '../../support/store/deviceStorage';
import { launchStore } from '../../support/store/launchStore';
import { renderStoreHook } from '../../support/store/renderStoreHook';
import {
  CAPTIVE_PORTAL_RESPONSE,
  interceptUrl,
} from '../../support/store/responses';

let library;
let title;
let reader;
let app;

/** Loads the title list in one launch, so that the next launch has a saved copy. */
async function saveTitleList() {
  const { result, unmount } = await renderStoreHook(app, () => ({
    ...useTitles(),
    account: useAccount(),
  }));
  await waitFor(() => expect(result.current.items).toHaveLength(2));
  await result.current.account.tasks.waitUntilIdle();
  unmount();
}

beforeAll(async () => {
  library = await createLibrary();
  title = await library.createTitle({ copiesTotal: 100 });
  await library.createTitle();
});

beforeEach(async () => {
  reader = await library.createReader();
  app = await launchStore({
    library,
    account: reader,
    notificationPermission: 'granted',
  });
});

it('shows a saved list before any request returns', async () => {
  await saveTitleList();

  const { result } = await renderStoreHook(app, () => useTitles(), {
    interceptor: () => new Promise(() => {}),
  });

  await waitFor(() => expect(result.current.items).toHaveLength(2));
  expect(result.current.isLoading).toBe(false);
});

it('keeps a saved list without an error when its refresh fails', async () => {
  await saveTitleList();
  const { result } = await renderStoreHook(app, () => useTitles(), {
    interceptor: () => CAPTIVE_PORTAL_RESPONSE,
  });

  await result.current.refetch();

  await waitFor(() => expect(result.current.items).toHaveLength(2));
  expect(result.current.error).toBeNull();
});

it.each([
  ['title', query => useTitles({ query })],
  ['passage', usePassageSearch],
])('does not save a %s search', async (_, useSearch) => {
  const { result } = await renderStoreHook(app, () => ({
    ...useSearch('gerrymandering'),
    account: useAccount(),
  }));

  await result.current.refetch();
  await result.current.account.tasks.waitUntilIdle();

  expect(isTextStored(app.device, 'gerrymandering')).toBe(false);
});

it('reports the error of a list that has no saved copy', async () => {
  const { result } = await renderStoreHook(app, () => useCategories(), {
    interceptor: () => CAPTIVE_PORTAL_RESPONSE,
  });

  await waitFor(() =>
    expect(result.current).toMatchObject({
      items: [],
      isLoading: false,
      error: { code: 'offline' },
    }),
  );
});

it('appends the next page', async () => {
  const { result } = await renderStoreHook(app, () => useTitles({ limit: 1 }));
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  await result.current.fetchNextPage();

  await waitFor(() => expect(result.current.items).toHaveLength(2));
});

it("shows a borrowed title offline from its loan's copy", async () => {
  await app.borrowTitle(title);

  const { result } = await renderStoreHook(app, () => useTitle(title.id), {
    interceptor: () => CAPTIVE_PORTAL_RESPONSE,
  });

  expect(result.current.data).toMatchObject({ id: title.id });
});

it('charges once when a redemption is repeated after a lost response', async () => {
  const reward = await library.createReward({ cost: 50 });
  await library.grantPoints(reader, 120);
  const { result } = await renderStoreHook(app, () => ({
    ...usePointsBalance(),
    ...useRewardActions(),
  }));
  interceptUrl(app.device, '/redemptions', (config, sendRequest) =>
    sendRequest().then(() => CAPTIVE_PORTAL_RESPONSE),
  );
  await expect(result.current.redeemReward(reward.id)).rejects.toMatchObject({
    code: 'offline',
  });
  app.device.interceptRequests(null);

  await result.current.redeemReward(reward.id);

  expect(await reader.listItems('/redemptions')).toHaveLength(1);
  await waitFor(() => expect(result.current.balance).toBe(70));
});

it('delivers a notification press from before the launch once', async () => {
  app.device.emitPush({ id: 'notification', type: 'event', refId: 'event' });
  await app.waitUntilIdle();
  const handler = jest.fn();

  const rendering = renderStoreHook(app, () => useNotificationPress(handler));
  app.device.pressNotification('notification');
  await rendering;

  await waitFor(() =>
    expect(handler.mock.calls).toEqual([
      [{ type: 'event', refId: 'event', titleId: null }],
    ]),
  );
});

it('uploads a file with an expired access token', async () => {
  const librarian = await library.createLibrarian();
  const { data: draft } = await librarian.client.post('/admin/titles', {});
  const librarianApp = await launchStore({ library, account: librarian });
  const { result } = await renderStoreHook(librarianApp, useFileUpload);
  librarianApp.device.setPickedFile(buildSamplePdf({ title: 'Polling Guide' }));
  const file = await librarianApp.device.services.documents.pickFile('book');
  await library.advanceClock(milliseconds({ minutes: 16 }));

  const uploadedTitle = await result.current({
    path: `/admin/titles/${draft.id}/file`,
    file,
    onProgress: jest.fn(),
  });

  expect(uploadedTitle).toMatchObject({ title: 'Polling Guide' });
});
