import { expect } from '@playwright/test';

import { ReaderDriver } from './ReaderDriver.mjs';

/** A reader with one title on loan: three chapters, unless `titleFields` has a `file`. */
export async function createLoan(library, titleFields) {
  const title = await library.createTitle(titleFields);
  const account = await library.createReader();
  await account.borrowTitle(title);
  return { title, account };
}

/** Opens the loan's book on a new device. */
export async function openReader(openDevice, { title, account }, deviceState) {
  const reader = new ReaderDriver(
    await openDevice({ account, ...deviceState }),
  );
  await reader.openBook(title);
  return reader;
}

/** Waits until the server's reading data of `account` matches `expectedRows`. */
export function waitForSync(account, expectedRows) {
  return expect
    .poll(async () => (await account.client.post('/sync', { cursor: 0 })).data)
    .toMatchObject(expectedRows);
}
