import { TextInput } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { version } from '../../../package.json';
import { browserComponents } from '../../fakes/components/browserComponents';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createServerPushGateway } from '../../fakes/serverPushGateway';
import { installAppearance } from './appearance';
import { installBackButton } from './backButton';
import { moveFocus, selectFile } from './browserActions';
import { openBrowserStorage } from './browserStorage';
import { installFontScaling } from './fontScaling';

const REMINDER_INTERVAL_MS = 1000;

export function createBrowserDevice(deviceName, stateChanges) {
  const { state, storage, eraseStorage } = openBrowserStorage(deviceName);
  state.update(stateChanges);

  const { services, controls } = createFakeServices({
    config: { apiUrl: `${location.origin}/api`, appVersion: version },
    state,
    storage,
    loadSqlJs: () => initSqlJs({ locateFile: () => sqlWasmUrl }),
    selectFile,
    moveFocus,
  });
  const pushGateway = createServerPushGateway({ services, state, WebSocket });

  document.documentElement.dataset.platform = services.platform;
  installAppearance(state);
  installFontScaling(state);
  // Bottom sheets call this method, which react-native-web has only under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  setInterval(controls.showDueNotifications, REMINDER_INTERVAL_MS);

  return {
    state,
    services: { ...services, ...browserComponents, pushGateway },
    controls: { ...controls, eraseStorage, pressBack: installBackButton() },
  };
}
