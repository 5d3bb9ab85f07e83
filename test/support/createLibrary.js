import { connectLibrary } from './server/connectLibrary';

/** Starts an empty library on this Jest worker's server, in place of the previous one. */
export async function createLibrary() {
  return connectLibrary(await globalThis.workerServer.resetLibrary());
}

/** Replaces the library with the backup that its `createBackup` wrote, at a new `apiUrl`. */
export async function restoreLibrary() {
  return connectLibrary(await globalThis.workerServer.restoreLibrary());
}
