import { Mutex } from 'async-mutex';
import { createStore } from 'jotai';

import { createEmitter } from '../../utils/emitter';
import { sessionStatusAtom, timeAtom } from '../atoms';
import { openRuntime } from './openRuntime';

/** Creates the state of one mounted App. `start` can follow a failure or `stop`. */
export function createAppStore({ services, t }) {
  const store = createStore();
  const events = createEmitter();
  const mutex = new Mutex();
  let runtime = null;

  async function startRuntime() {
    if (runtime) {
      return;
    }
    store.set(sessionStatusAtom, 'loading');
    try {
      runtime = await openRuntime({ services, t, store, events });
      runtime.start();
    } catch (error) {
      store.set(sessionStatusAtom, 'failed');
      events.emit('backgroundError', error);
    }
  }

  async function stopRuntime() {
    await runtime?.close();
    runtime = null;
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
