import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

// Jest loads this module once per worker, so the server is shared by the worker's test files.
let workerServer = null;

async function resetLibrary() {
  const { startTestServer } = await import('../server/startTestServer.mjs');
  workerServer ??= await startTestServer();
  return workerServer.resetLibrary();
}

export default class Environment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = this.#recordTimers(setTimeout);
    this.global.setInterval = this.#recordTimers(setInterval);
    this.global.workerServer = {
      resetLibrary,
      restoreLibrary: () => workerServer.restoreLibrary(),
    };
  }

  // A pending timer, such as the query cache's, would keep every module of the file in memory.
  async teardown() {
    this.#timers.splice(0).forEach(timer => clearTimeout(timer));
    await super.teardown();
  }

  #recordTimers(startTimer) {
    return (...parameters) => {
      const timer = startTimer(...parameters);
      this.#timers.push(timer);
      return timer;
    };
  }
}
