import { Platform, Share } from 'react-native';

import { shareLink } from '@/src/lib/device/shareLink';

const LINK = 'https://offshoot.example/p/Abcde23456';

test('the system share sheet gets the link once, in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await shareLink(LINK, 'Spring launch');
  expect(share.mock.calls[0][0]).toEqual(
    Platform.select({ ios: { url: LINK }, android: { title: 'Spring launch', message: LINK } }),
  );
});
