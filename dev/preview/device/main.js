// The dev entry: what index.js is to a phone. Query parameters:
//   name         selects the device's storage
//   state        JSON with changes to the device state
//   credentials  JSON with the email and password to sign in with before the app starts
import { createRoot } from 'react-dom/client';

import App from '../../../src/App';
import { DeviceContext } from '../../fakes/components/DeviceContext';
import { signInDevice } from '../../signInDevice';
import { createBrowserDevice } from './createBrowserDevice';
import { loadFonts } from './fonts';
import './device.css';

const {
  name = '1',
  state = '{}',
  credentials,
} = Object.fromEntries(new URLSearchParams(location.search));
// A reload relaunches the app, and must not apply `state` or `credentials` again.
history.replaceState(null, '', `?${new URLSearchParams({ name })}`);

const device = createBrowserDevice(name, JSON.parse(state));
// The control panel and the Chromium tests drive the device through this global.
window.fakeDevice = device;

if (credentials) {
  await signInDevice(device.services, JSON.parse(credentials)).catch(
    reportError,
  );
}
await loadFonts();

createRoot(document.getElementById('root')).render(
  <DeviceContext value={device}>
    <App services={device.services} />
  </DeviceContext>,
);
