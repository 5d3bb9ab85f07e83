import { Appearance } from 'react-native';

/** Makes the colour scheme follow the device state instead of the browser. */
export function installAppearance(state) {
  Appearance.getColorScheme = () => state.get().colorScheme;
  Appearance.addChangeListener = listener => ({
    remove: state.subscribeToKeys(['colorScheme'], listener),
  });
}
