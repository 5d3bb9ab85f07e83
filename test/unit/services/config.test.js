import Config from 'react-native-config';

import { readConfig } from '../../../src/services/config';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));

it.each(['https://library.example', 'https://library.example/'])(
  'reads API_URL=%s without a trailing slash',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readConfig()).toEqual({
      apiUrl: 'https://library.example',
      appVersion: '1.2.3',
    });
  },
);

it('throws when the build has no API_URL', () => {
  delete Config.API_URL;

  expect(readConfig).toThrow('API_URL is not set');
});
