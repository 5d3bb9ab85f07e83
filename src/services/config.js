import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';

export function readConfig() {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set. Copy .env.example to .env and rebuild the app.',
    );
  }
  return {
    apiUrl: Config.API_URL.replace(/\/$/, ''),
    appVersion: getVersion(),
  };
}
