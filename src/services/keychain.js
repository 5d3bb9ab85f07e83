import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Resolves null only when the secret is absent. A keychain failure rejects. */
async function getSecret(name) {
  const credentials = await getGenericPassword({ service: name });
  return credentials ? credentials.password : null;
}

async function setSecret(name, value) {
  const result = await setGenericPassword(name, value, {
    service: name,
    // Background fetch reads secrets while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store secret name=${name}`);
  }
}

async function removeSecret(name) {
  await resetGenericPassword({ service: name });
}

export const keychain = { getSecret, setSecret, removeSecret };
