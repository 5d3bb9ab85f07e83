import { connectLibrary } from './server/connectLibrary';

/** Starts an empty library on this Jest worker's server, in place of the previous one. */
export async function createLibrary() {
  return connectLibrary(await globalThis.workerServer.resetLibrary());
}
