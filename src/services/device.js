import { Appearance } from 'react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getFreeDiskStorage } from 'react-native-device-info';

async function getFreeBytes() {
  const freeBytes = await getFreeDiskStorage('important');
  // A failed query returns -1 on Android and 0 on iOS.
  return freeBytes > 0 ? freeBytes : null;
}

function setScreenAwake(isAwake) {
  if (isAwake) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

/** Applies the appearance setting to the keyboard and the system's dialogs. */
function setAppearance(appearance) {
  Appearance.setColorScheme(
    appearance === 'system' ? 'unspecified' : appearance,
  );
}

export const device = { getFreeBytes, setAppearance, setScreenAwake };
