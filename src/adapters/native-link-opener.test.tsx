import { Linking, Share } from 'react-native';

import { nativeLinkOpener } from './native-link-opener';

describe('openUrl', () => {
  it('resolves to true when an app opens the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await expect(nativeLinkOpener.openUrl('whatsapp://send?text=Hello')).resolves.toBe(true);
  });

  it('resolves to false when no app handles the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));

    await expect(nativeLinkOpener.openUrl('whatsapp://send?text=Hello')).resolves.toBe(false);
  });
});

describe('shareText', () => {
  it.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ])('for %s resolves to %s', async (action, expectedResult) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    await expect(nativeLinkOpener.shareText('Hello')).resolves.toBe(expectedResult);
  });
});
