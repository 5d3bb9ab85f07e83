import { openDatabase, removeDatabase } from '../database/openDatabase';

const SESSION_SECRET_NAME = 'session';
const BOOK_KEY_LENGTH = 32;

export const TEMPORARY_DIRECTORY = 'cache/open-books';

const getDatabaseName = userId => `account-${userId}`;
const getBookKeyName = userId => `book-key-${userId}`;

export function getBooksDirectory(userId) {
  return `documents/books/${userId}`;
}

export function openAccountDatabase({ sql }, userId) {
  return openDatabase(sql, getDatabaseName(userId));
}

/** Returns `{userId, accessToken, refreshToken}`, or null. */
export async function readSession({ keychain }) {
  const secret = await keychain.getSecret(SESSION_SECRET_NAME);
  return secret === null ? null : JSON.parse(secret);
}

export function writeSession(
  { keychain },
  { user, accessToken, refreshToken },
) {
  return keychain.setSecret(
    SESSION_SECRET_NAME,
    JSON.stringify({ userId: user.id, accessToken, refreshToken }),
  );
}

/** A keychain failure propagates: replacing the key would make every download unreadable. */
export async function loadBookKey({ keychain, cipher, encoding }, userId) {
  const secret = await keychain.getSecret(getBookKeyName(userId));
  if (secret !== null) {
    return encoding.decodeBase64(secret);
  }
  const key = cipher.createRandomBytes(BOOK_KEY_LENGTH);
  await keychain.setSecret(getBookKeyName(userId), encoding.encodeBase64(key));
  return key;
}

/** The session goes last, so that the next launch can finish an interrupted removal. */
export async function removeAccountStorage(services, userId) {
  const { files, imageCache, keychain, notifications, sql } = services;
  await notifications.cancelAll();
  await files.remove(TEMPORARY_DIRECTORY);
  await files.remove(getBooksDirectory(userId));
  await removeDatabase(sql, getDatabaseName(userId));
  await imageCache.clear();
  await keychain.removeSecret(getBookKeyName(userId));
  await keychain.removeSecret(SESSION_SECRET_NAME);
}
