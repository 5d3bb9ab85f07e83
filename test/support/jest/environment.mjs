import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

// Jest loads this module once per worker, so the server is shared by the worker's test files.
let workerServer = null;

async function resetLibrary() {
  const { startTestServer } = await import('../server/startTestServer.mjs');
  workerServer ??= await startTestServer();
  return workerServer.resetLibrary();
}

export default class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.workerServer = {
      resetLibrary,
      restoreLibrary: () => workerServer.restoreLibrary(),
    };
  }
}
