import { milliseconds } from 'date-fns/milliseconds';
import WebSocket from 'ws';

import { createPushGateway } from '../../../src/api/pushGateway';
import { runBackgroundRefresh } from '../../../src/backgroundRefresh';
import { createLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';

let library;
let title;
let reader;
let app;

const listDisplayed = () => app.device.getState().displayedNotifications;

/** Returns each scheduled reminder's lead time before `deadline`, in whole hours. */
function listLeadHours(deadline) {
  const deviceDeadline = app.account.clock.convertToDeviceTime(
    Date.parse(deadline),
  );
  return app.device
    .getState()
    .scheduledNotifications.map(({ timestamp }) =>
      Math.round((deviceDeadline - timestamp) / milliseconds({ hours: 1 })),
    );
}

async function advanceClocks(duration) {
  await library.advanceClock(milliseconds(duration));
  app.device.advanceClock(milliseconds(duration));
}

/** Returns the server's notification about the ready hold. */
async function makeHoldReady() {
  const borrower = await library.createReader();
  const loan = await borrower.borrowTitle(title);
  await reader.joinQueue(title);
  await borrower.returnLoan(loan);
  return (await reader.listItems('/notifications'))[0];
}

async function emitPush(notification) {
  app.device.emitPush(notification);
  await app.waitUntilIdle();
}

async function disableToggle(name) {
  await reader.client.patch('/account', {
    pushEnabled: { ...reader.pushEnabled, [name]: false },
  });
  await app.returnToForeground();
}

beforeAll(async () => {
  library = await createLibrary();
});

beforeEach(async () => {
  title = await library.createTitle();
  reader = await library.createReader();
  app = await launchStore({
    library,
    account: reader,
    notificationPermission: 'granted',
  });
});

describe('a server notification', () => {
  it('is displayed with the data that a press needs', async () => {
    const notification = await makeHoldReady();

    await emitPush(notification);

    expect(listDisplayed()).toMatchObject([
      {
        body: expect.stringContaining(title.title),
        data: { type: 'queue', refId: notification.refId, titleId: title.id },
      },
    ]);
  });

  it('is displayed once although every channel brings it', async () => {
    const notification = await makeHoldReady();
    await emitPush(notification);
    app.device.setState({ displayedNotifications: [] });

    await emitPush(notification);
    await app.device.runBackgroundFetch();
    await app.relaunch();

    expect(listDisplayed()).toEqual([]);
  });

  it('only refetches the holds when its toggle is off', async () => {
    await disableToggle('queue');

    await emitPush(await makeHoldReady());

    expect(listDisplayed()).toEqual([]);
    expect(app.store.get(app.account.holds.activeAtom)).toMatchObject([
      { state: 'ready' },
    ]);
  });

  it('is displayed by a headless refresh while the app is closed', async () => {
    app.terminate();
    const { id } = await makeHoldReady();
    app.device.restartProcess();

    await runBackgroundRefresh(app.device.services);

    expect(listDisplayed()).toMatchObject([{ id }]);
  });

  it('is displayed after a reconnection when the push was missed', async () => {
    const { id } = await makeHoldReady();

    app.device.emitPushStatus('connected');
    await app.waitUntilIdle();

    expect(listDisplayed()).toMatchObject([{ id }]);
  });

  it('does not announce a turn that has already lapsed', async () => {
    await makeHoldReady();
    await advanceClocks({ hours: 49 });

    await app.device.runBackgroundFetch();

    expect(listDisplayed()).toMatchObject([{ data: { type: 'hold_lapsed' } }]);
  });

  it('is not displayed when it predates the sign-in', async () => {
    await app.runtime.session.signOut();
    await makeHoldReady();

    await app.signIn(reader);

    expect(listDisplayed()).toEqual([]);
  });

  it('is marked read on the server after it was read offline', async () => {
    const { id } = await makeHoldReady();
    await app.setDeviceState({ isConnected: false });
    await app.account.readMarks.markRead([id]);
    app.terminate();
    app.device.setState({ isConnected: true });

    await app.relaunch();

    expect(await reader.listItems('/notifications')).toMatchObject([
      { readAt: expect.any(String) },
    ]);
  });
});

describe('a reminder', () => {
  it('is scheduled 24 hours before a loan is due', async () => {
    const loan = await app.borrowTitle(title);

    expect(listLeadHours(loan.dueAt)).toEqual([24]);
  });

  it('is scheduled 6 hours before a ready hold lapses', async () => {
    await emitPush(await makeHoldReady());

    const [hold] = await reader.listItems('/holds');
    expect(listLeadHours(hold.expiresAt)).toEqual([6]);
  });

  it('follows a renewal', async () => {
    const loan = await app.borrowTitle(title);
    await advanceClocks({ days: 12 });

    const renewedLoan = await app.runAction('renewLoan', loan);

    expect(listLeadHours(renewedLoan.dueAt)).toEqual([24]);
  });

  it.each([
    ['the loan is returned', loan => app.runAction('returnLoan', loan)],
    ['its toggle is turned off', () => disableToggle('due')],
  ])('is cancelled when %s', async (_, cancelReminder) => {
    const loan = await app.borrowTitle(title);

    await cancelReminder(loan);

    expect(listLeadHours(loan.dueAt)).toEqual([]);
  });

  it("is not repeated by the server's notification for the same due date", async () => {
    await app.borrowTitle(title);
    await advanceClocks({ days: 13, hours: 1 });

    await emitPush((await reader.listItems('/notifications'))[0]);

    expect(listDisplayed()).toMatchObject([{ data: { type: 'due' } }]);
  });
});

describe('the PushGateway', () => {
  it('is registered with a refreshed token after it was refused', async () => {
    const refusedToken = app.device.getState().pushAccessToken;
    await advanceClocks({ minutes: 16 });

    app.device.emitPushStatus('unauthorized');
    await app.waitUntilIdle();

    const { pushAccessToken } = app.device.getState();
    expect(pushAccessToken).toBe(
      app.account.tokenManager.getTokens().accessToken,
    );
    expect(pushAccessToken).not.toBe(refusedToken);
  });

  it('receives a ready hold over the real WebSocket', async () => {
    const gateway = createPushGateway({ apiUrl: library.apiUrl, WebSocket });
    const firstMessage = new Promise(gateway.onMessage);
    gateway.register(app.account.tokenManager.getTokens().accessToken);
    await new Promise(gateway.onStatusChange);

    const notification = await makeHoldReady();

    expect(await firstMessage.finally(gateway.unregister)).toEqual({
      ...notification,
      refetchDelayMs: 0,
    });
  });
});

describe('an event push with a refetch delay of 30 s', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['keeps the saved events', 29_000, false],
    ['invalidates the saved events', 30_000, true],
  ])('%s after %i ms', async (_behaviour, elapsedMs, isInvalidated) => {
    const { queryClient } = app.account;
    queryClient.setQueryData(['events'], { pages: [], pageParams: [] });
    jest.useFakeTimers();

    app.device.emitPush({
      id: 'notification',
      type: 'event',
      refId: 'event',
      refetchDelayMs: 30_000,
    });
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(queryClient.getQueryState(['events'])).toMatchObject({
      isInvalidated,
    });
  });
});
