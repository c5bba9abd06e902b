import { Linking, Platform, Share } from 'react-native';

import type { LinkOpener } from '../ports/link-opener';

export const nativeLinkOpener: LinkOpener = {
  smsBodySeparator: Platform.OS === 'ios' ? '&' : '?',

  // `canOpenURL` needs each scheme in the manifest; `openURL` rejects when no app handles the URL.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.sharedAction;
  },
};
