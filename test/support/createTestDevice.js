import initSqlJs from 'sql.js';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDeviceState } from '../../dev/fakes/deviceState';
import { version } from '../../package.json';
import { bindToProcess } from './device/bindToProcess';

/**
 * Creates a fake phone for Jest: `services` (without components) plus the controls of
 * createFakeServices. The other options are the initial values of dev/fakes/deviceState.js.
 */
export function createTestDevice({
  apiUrl = 'http://api.invalid',
  ...initialState
} = {}) {
  const state = createDeviceState(initialState);
  const storage = new Map();
  let appProcess = new AbortController();
  let pickedFile = null;

  function restartProcess() {
    appProcess.abort();
    appProcess = new AbortController();
    const { services, controls } = createFakeServices({
      config: { apiUrl, appVersion: version },
      state,
      storage,
      loadSqlJs: initSqlJs,
      selectFile: () => pickedFile,
      moveFocus: hostInstance => device.focusedElements.push(hostInstance),
    });
    Object.assign(device, controls, {
      services: bindToProcess(services, appProcess.signal),
    });
  }

  const device = {
    state,
    storage,
    focusedElements: [],
    loadWebViewPage: () => null,
    restartProcess,
    terminateProcess: () => appProcess.abort(),
    /** Sets the result of the file picker: `{name, type, bytes}`, or null to cancel. */
    setPickedFile(file) {
      pickedFile =
        file && new File([file.bytes], file.name, { type: file.type });
    },
    /** `loadPage(postToApp)` runs at each WebView mount and returns the page's message handler. */
    setWebViewPage(loadPage) {
      device.loadWebViewPage = loadPage;
    },
  };
  restartProcess();
  return device;
}
