import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createPushGateway } from './src/api/pushGateway';
import App from './src/App';
import { runBackgroundRefresh } from './src/backgroundRefresh';
import { createNativeServices } from './src/services';
import { registerHeadlessTask } from './src/services/backgroundFetch';

const nativeServices = createNativeServices();
const pushGateway = createPushGateway({
  apiUrl: nativeServices.config.apiUrl,
  WebSocket,
  notifications: nativeServices.notifications,
});
const services = { ...nativeServices, pushGateway };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundRefresh(services));
