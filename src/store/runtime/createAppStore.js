import { Mutex } from 'async-mutex';
import { createStore } from 'jotai';

import { createEmitter } from '../../utils/emitter';
import { sessionStatusAtom, timeAtom } from '../atoms';
import { openRuntime } from './openRuntime';
import { getStorageLock } from './storageLock';

/** Creates the state of one mounted App. `start` can follow a failure or `stop`. */
export function createAppStore({ services, t }) {
  const store = createStore();
  const events = createEmitter();
  const mutex = new Mutex();
  let heldLock = null;
  let runtime = null;

  async function startRuntime() {
    if (runtime) {
      return;
    }
    store.set(sessionStatusAtom, 'loading');
    heldLock ??= await getStorageLock(services).acquire();
    try {
      runtime = await openRuntime({ services, t, store, events });
      runtime.start();
    } catch (error) {
      store.set(sessionStatusAtom, 'failed');
      events.emit('backgroundError', error);
    }
  }

  async function stopRuntime() {
    try {
      await runtime?.close();
    } finally {
      heldLock?.release();
      heldLock = null;
      runtime = null;
    }
  }

  store.set(timeAtom, services.clock.getNow());

  return {
    store,
    events,
    start: () => mutex.runExclusive(startRuntime),
    stop: () => mutex.runExclusive(stopRuntime),
    getRuntime: () => runtime,
  };
}
