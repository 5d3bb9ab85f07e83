import { Mutex } from 'async-mutex';

import { deleteAccount } from '../../api/account';
import { createAccount, createSession, revokeSession } from '../../api/auth';
import { CodedError } from '../../api/errors';
import { accountAtom, pendingPressAtom, sessionStatusAtom } from '../atoms';
import {
  deleteProperty,
  readProperty,
  writeProperty,
} from '../database/properties';
import {
  readSession,
  removeAccountStorage,
  writeSession,
} from './accountStorage';
import { openAccount } from './openAccount';

/** Opens and removes the one account that the device holds at a time. */
export function createSessionManager(context) {
  const { services, store, events, tasks, deviceDatabase, publicClient } =
    context;
  let account = null;

  async function loadAccount(userId, tokens) {
    account = await openAccount(context, userId, tokens);
    store.set(accountAtom, account);
    store.set(sessionStatusAtom, tokens ? 'signedIn' : 'expired');
  }

  async function closeAccount() {
    const closingAccount = account;
    account = null;
    await closingAccount?.close();
  }

  async function restoreSession() {
    const user = await readProperty(deviceDatabase, 'user');
    const session = await readSession(services);
    if (user) {
      await loadAccount(user.id, session);
      return;
    }
    // The iOS keychain survives a reinstall, and a sign-out can be interrupted.
    if (session) {
      await removeAccountStorage(services, session.userId);
    }
    store.set(sessionStatusAtom, 'signedOut');
  }

  async function removeAccount() {
    const { userId } = account;
    try {
      await closeAccount();
      await deleteProperty(deviceDatabase, 'user');
      await removeAccountStorage(services, userId);
    } finally {
      store.set(pendingPressAtom, null);
      store.set(sessionStatusAtom, 'signedOut');
    }
  }

  async function startSession(session) {
    // The email of an expired session can belong to a newer account.
    if (account && account.userId !== session.user.id) {
      await removeAccount();
    }
    await writeSession(services, session);
    if (account) {
      account.tokenManager.setTokens(session);
      store.set(sessionStatusAtom, 'signedIn');
      events.emit('resume');
    } else {
      await writeProperty(deviceDatabase, 'user', session.user);
      await loadAccount(session.user.id, session);
      account.start();
    }
  }

  async function signOut({ discardUnsentChanges = false } = {}) {
    const unsentChangeCount = discardUnsentChanges
      ? 0
      : await account.sync.flushChanges();
    if (unsentChangeCount > 0) {
      throw new CodedError(
        'unsent_changes',
        `unsentChangeCount=${unsentChangeCount}`,
        { unsentChangeCount },
      );
    }
    const tokens = account.tokenManager.getTokens();
    if (tokens) {
      tasks.run(() => revokeSession(publicClient, tokens.refreshToken));
    }
    await removeAccount();
  }

  async function eraseAccount({ password }) {
    await deleteAccount(account.client, { password });
    await removeAccount();
  }

  // A double tap must not open or remove the account twice.
  const mutex = new Mutex();
  const startExclusively = session =>
    mutex.runExclusive(() => startSession(session));
  const endExclusively = endSession =>
    mutex.runExclusive(() => account && endSession());

  return {
    restoreSession,
    closeAccount,
    getAccount: () => account,
    signIn: credentials =>
      createSession(publicClient, credentials).then(startExclusively),
    signUp: form => createAccount(publicClient, form).then(startExclusively),
    signOut: options => endExclusively(() => signOut(options)),
    deleteAccount: form => endExclusively(() => eraseAccount(form)),
  };
}
