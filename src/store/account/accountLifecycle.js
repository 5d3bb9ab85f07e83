import { notificationPermissionAtom, settingsAtom } from '../atoms';
import { writeBorrowedTitle } from '../database/borrowedTitles';
import { pruneSavedResponses } from '../database/savedResponses';
import { connectPushGateway } from '../notifications/pushConnection';

// The notebook needs a title's metadata after its loan has ended.
async function saveBorrowedTitles({ store, database, loans }) {
  for (const loan of store.get(loans.activeAtom)) {
    await writeBorrowedTitle(database, loan.title);
  }
}

/** Returns the functions that end the subscriptions. */
function subscribeToState(account) {
  const { store, tasks, user, loans, holds, downloads, updateReminders } =
    account;
  const runOnChange = (stateAtom, task) =>
    store.sub(stateAtom, () => tasks.run(task));

  return [
    runOnChange(loans.activeAtom, downloads.removeEndedDownloads),
    runOnChange(loans.activeAtom, downloads.resumeDownloads),
    runOnChange(loans.activeAtom, () => saveBorrowedTitles(account)),
    runOnChange(settingsAtom, downloads.resumeDownloads),
    runOnChange(loans.activeAtom, updateReminders),
    runOnChange(holds.activeAtom, updateReminders),
    runOnChange(user.valueAtom, updateReminders),
    runOnChange(notificationPermissionAtom, updateReminders),
  ];
}

/** Decides when the modules of an open account run. */
export function createAccountLifecycle(account) {
  const { events, tasks, database, client, queryClient, sync, downloads } =
    account;
  const runAll = taskList => Promise.all(taskList.map(tasks.run));
  let subscriptions = [];

  /** The work that is short enough for a background fetch; never rejects. */
  async function refreshData() {
    await runAll([
      sync.synchronize,
      account.user.refresh,
      account.loans.refresh,
      account.holds.refresh,
      account.readMarks.sendMarks,
      account.delivery.deliverMissed,
    ]);
    await runAll([downloads.removeEndedDownloads, account.updateReminders]);
  }

  function resumeWork() {
    tasks.run(refreshData);
    tasks.run(downloads.resumeDownloads);
    queryClient.invalidateQueries();
  }

  function start() {
    subscriptions = [
      ...subscribeToState(account),
      ...connectPushGateway(account),
      events.subscribe('resume', resumeWork),
      events.subscribe('suspend', () => tasks.run(sync.flushChanges)),
    ];
    tasks.run(() => pruneSavedResponses(database));
    resumeWork();
  }

  async function close() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    client.close();
    sync.cancelScheduledSync();
    await downloads.close();
    await tasks.waitUntilIdle();
    await database.close();
  }

  return { start, close, refreshData };
}
