import { getAccount } from '../../api/account';
import { createClient, createRequestMethods } from '../../api/client';
import { createDownloadManager } from '../downloads/downloadManager';
import { loadDownloadStorage } from '../downloads/downloadStorage';
import { createNotificationDelivery } from '../notifications/delivery';
import { loadReadMarks } from '../notifications/readMarks';
import { createReminderScheduler } from '../notifications/reminders';
import { createBackgroundTasks } from '../runtime/backgroundTasks';
import { createSyncEngine } from '../sync/syncEngine';
import { createAccountLifecycle } from './accountLifecycle';
import { loadBookKey, openAccountDatabase } from './accountStorage';
import { loadHoldList } from './holdList';
import { loadLoanList } from './loanList';
import {
  createQueryClient,
  createResponsePersister,
  invalidateQueryRoots,
} from './queryCache';
import { createRewardActions } from './redemption';
import { loadSavedResource } from './savedResource';
import { createTokenManager } from './tokenManager';

function createAuthorizedClient(httpClient, tokenManager) {
  const methods = createRequestMethods(config =>
    tokenManager.authorizeRequest(headers =>
      httpClient.request({
        ...config,
        headers: { ...config.headers, ...headers },
      }),
    ),
  );
  return { ...methods, close: httpClient.close };
}

function createAwardReporter({ events, tasks, queryClient, user }) {
  return (points, reason) => {
    if (points > 0) {
      events.emit('pointsAward', { points, reason });
      tasks.run(user.refresh);
      invalidateQueryRoots(queryClient, ['points']);
    }
  };
}

// Each module depends only on those above it.
async function addModules(account) {
  account.persister = createResponsePersister(account);
  account.user = await loadSavedResource(
    { ...account, database: account.deviceDatabase },
    'user',
    () => getAccount(account.client),
  );
  account.loans = await loadLoanList(account);
  account.holds = await loadHoldList(account);
  account.reportAward = createAwardReporter(account);
  account.rewardActions = createRewardActions(account);
  account.sync = createSyncEngine(account);
  account.downloadStorage = await loadDownloadStorage(account);
  account.downloads = createDownloadManager(account);
  account.updateReminders = createReminderScheduler(account);
  account.delivery = createNotificationDelivery(account);
  account.readMarks = await loadReadMarks(account);
}

/** Opens the database, key and files of one account, without a network request. */
export async function openAccount(deviceContext, userId, tokens) {
  const { services, events, connection } = deviceContext;
  const httpClient = createClient(services, connection.recordReachability);
  const tokenManager = createTokenManager(deviceContext, httpClient, tokens);
  const account = {
    ...deviceContext,
    userId,
    tokenManager,
    client: createAuthorizedClient(httpClient, tokenManager),
    queryClient: createQueryClient(),
    tasks: createBackgroundTasks(events),
    bookKey: await loadBookKey(services, userId),
    database: await openAccountDatabase(services, userId),
  };

  try {
    await addModules(account);
  } catch (error) {
    await account.database.close();
    throw error;
  }
  await account.tasks.run(account.downloads.removeEndedDownloads);
  return { ...account, ...createAccountLifecycle(account) };
}
