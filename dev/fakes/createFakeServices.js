import { cipher } from './cipher';
import { createFakeDocuments } from './documents';
import { encoding } from './encoding';
import { createFakeFiles } from './files';
import { createFakeHttpAdapter } from './httpAdapter';
import { createFakeKeychain } from './keychain';
import { createFakeNotifications } from './notifications';
import { createFakePushGateway } from './pushGateway';
import { createFakeSpeech } from './speech';
import { createFakeSql } from './sql';
import { createFakeSystem } from './system';

/**
 * Creates the services of one launch, except the components, and the controls that drive them.
 * `state` and `storage` outlive the launch. `storage` has the get, set, delete and keys methods
 * of a Map, and each may return a promise.
 */
export function createFakeServices({
  config,
  state,
  storage,
  loadSqlJs,
  selectFile,
  moveFocus,
}) {
  state.update({
    isSplashVisible: true,
    isScreenAwake: false,
    pushAccessToken: null,
    utterance: null,
  });

  const clock = { getNow: () => Date.now() + state.get().clockOffsetMs };
  const files = createFakeFiles({ storage, state });
  const httpAdapter = createFakeHttpAdapter({ state });
  const notifications = createFakeNotifications({ state, clock });
  const speech = createFakeSpeech({ state });
  const system = createFakeSystem({ state, moveFocus });
  const pushGateway = createFakePushGateway({
    state,
    clock,
    notifications: notifications.service,
  });

  const services = {
    ...system.services,
    platform: state.get().platform,
    config,
    cipher,
    clock,
    documents: createFakeDocuments({ state, selectFile }),
    encoding,
    files: files.service,
    httpAdapter: httpAdapter.service,
    keychain: createFakeKeychain({ storage, state }),
    notifications: notifications.service,
    pushGateway: pushGateway.service,
    speech: speech.service,
    sql: createFakeSql({ loadSqlJs, storage, state }),
  };
  const controls = {
    ...files.controls,
    ...httpAdapter.controls,
    ...notifications.controls,
    ...pushGateway.controls,
    ...speech.controls,
    ...system.controls,
    getState: state.get,
    setState: state.update,
    advanceClock(durationMs) {
      state.update({ clockOffsetMs: state.get().clockOffsetMs + durationMs });
      notifications.controls.showDueNotifications();
    },
  };

  return { services, controls };
}
