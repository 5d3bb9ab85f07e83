import { Linking } from 'react-native';

function onUrl(handler) {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    handler(url),
  );
  return () => subscription.remove();
}

export const links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl,
};
