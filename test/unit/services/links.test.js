import { Linking } from 'react-native';

import { links } from '../../../src/services/links';

it('passes the URL of a link event to the handler', () => {
  const handler = jest.fn();
  links.onUrl(handler);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'civicshelf://shelf' });

  expect(handler).toHaveBeenCalledWith('civicshelf://shelf');
});

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('civicshelf://shelf');

  expect(await links.getInitialUrl()).toBe('civicshelf://shelf');
});
