import { Share } from 'react-native';

import { share } from '../../../src/services/share';

it('passes the title under the key of each platform', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const content = { title: 'Know Your Rights', message: 'A citation' };

  await share.shareText(content);

  expect(Share.share).toHaveBeenCalledWith(content, { subject: content.title });
});
