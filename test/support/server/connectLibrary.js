import { setTimeout as delay } from 'node:timers/promises';

import { createAccount, createApiClient } from './accounts';
import { createCatalogHelpers } from './catalog';

const MAIL_TIMEOUT_MS = 30_000;
const MAIL_POLL_INTERVAL_MS = 20;

/** Returns the helpers for a library that startTestServer's `resetLibrary` has started. */
export function connectLibrary({ apiUrl, receivedMail }) {
  const publicClient = createApiClient(apiUrl);
  let accountCount = 0;
  let clockOffsetMs = 0;
  let defaultLibrarian = null;

  function createReader(fields) {
    accountCount += 1;
    return createAccount(
      apiUrl,
      {
        email: `user${accountCount}@example.org`,
        password: 'test-password',
        displayName: `Reader ${accountCount}`,
        ...fields,
      },
      () => clockOffsetMs,
    );
  }

  async function createLibrarian(fields) {
    const account = await createReader({ displayName: 'Librarian', ...fields });
    await publicClient.post(`/test/users/${account.id}/promote`);
    return { ...account, role: 'librarian' };
  }

  async function getAdminClient() {
    defaultLibrarian ??= createLibrarian();
    return (await defaultLibrarian).client;
  }

  async function grantPoints(account, points) {
    await publicClient.post(`/test/users/${account.id}/points?delta=${points}`);
  }

  /** Moves the server clock, then runs every scheduled job. */
  async function advanceClock(durationMs) {
    const { data } = await publicClient.post('/dev/clock/advance', {
      durationMs,
    });
    clockOffsetMs = data.offsetMs;
  }

  async function waitForMail(email) {
    const findMail = () => receivedMail.findLast(({ to }) => to === email);
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    while (!findMail()) {
      if (Date.now() > deadline) {
        throw new Error(`No mail to email=${email} in ${MAIL_TIMEOUT_MS} ms`);
      }
      await delay(MAIL_POLL_INTERVAL_MS);
    }
    return findMail();
  }

  return {
    ...createCatalogHelpers({
      getAdminClient,
      getNow: () => Date.now() + clockOffsetMs,
    }),
    apiUrl,
    advanceClock,
    createBackup: () => publicClient.post('/test/backup'),
    createLibrarian,
    createReader,
    getAdminClient,
    grantPoints,
    waitForMail,
  };
}
