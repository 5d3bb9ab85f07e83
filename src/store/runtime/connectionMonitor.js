import { createClient } from '../../api/client';
import { getHealth } from '../../api/health';
import { isServerReachableAtom, networkAtom } from '../atoms';

const PROBE_DELAY_MS = 10_000;

/** Tracks the network and the server's reachability, and emits `resume` on recovery. */
export function createConnectionMonitor({ services, store, events, tasks }) {
  const probeClient = createClient(services, recordReachability);
  let probeTimer = null;

  async function probeServer() {
    probeTimer = null;
    if (services.appState.isActive() && store.get(networkAtom).isConnected) {
      await getHealth(probeClient);
      events.emit('resume');
    }
  }

  // A later success leaves the probe scheduled, so that the failed work is retried.
  function recordReachability(isReachable) {
    store.set(isServerReachableAtom, isReachable);
    if (!isReachable) {
      probeTimer ??= setTimeout(() => tasks.run(probeServer), PROBE_DELAY_MS);
    }
  }

  function recordNetwork(network) {
    const previous = store.get(networkAtom);
    store.set(networkAtom, network);
    if (
      network.isConnected &&
      (!previous.isConnected || network.isWifi !== previous.isWifi)
    ) {
      store.set(isServerReachableAtom, true);
      events.emit('resume');
    }
  }

  function close() {
    probeClient.close();
    clearTimeout(probeTimer);
  }

  return { recordReachability, recordNetwork, close };
}
