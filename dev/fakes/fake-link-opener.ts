import type { LinkOpener } from '../../src/ports/link-opener';

export type FakeLinkOpener = LinkOpener & {
  openedUrls: string[];
  sharedTexts: string[];
  /** The schemes that no installed app handles, such as `whatsapp`. */
  unsupportedSchemes: string[];
  /** Makes `shareText` report a dismissal, as iOS does. */
  isShareDismissed: boolean;
};

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    openedUrls: [],
    sharedTexts: [],
    unsupportedSchemes: [],
    isShareDismissed: false,
    smsBodySeparator: '?',
    async openUrl(url) {
      if (linkOpener.unsupportedSchemes.some((scheme) => url.startsWith(`${scheme}:`)))
        return false;
      linkOpener.openedUrls.push(url);
      return true;
    },
    async shareText(text) {
      if (linkOpener.isShareDismissed) return false;
      linkOpener.sharedTexts.push(text);
      return true;
    },
  };
  return linkOpener;
}
