import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from '../../../src/services/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  ['secret', { service: 'tokens', username: 'tokens', password: 'secret' }],
  [null, false],
])(
  'returns %p when the keychain resolves %j',
  async (expected, credentials) => {
    getGenericPassword.mockResolvedValue(credentials);

    expect(await keychain.getSecret('tokens')).toBe(expected);
  },
);

it('does not report a read failure as an absent secret', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('User interaction is not allowed.'),
  );

  await expect(keychain.getSecret('tokens')).rejects.toThrow('not allowed');
});

it('stores a device-bound secret that needs no user authentication', async () => {
  setGenericPassword.mockResolvedValue({
    service: 'tokens',
    storage: 'keychain',
  });

  await keychain.setSecret('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the secret is not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setSecret('tokens', 'secret')).rejects.toThrow(
    'name=tokens',
  );
});

it('removes only the named secret', async () => {
  await keychain.removeSecret('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'tokens' });
});
