import type { SmsBodySeparator } from '../domain/document-requests/contact-links';

export type LinkOpener = {
  smsBodySeparator: SmsBodySeparator;
  /** Resolves to `false` when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  /** Opens the share sheet. Resolves to `false` on a reported dismissal, which only iOS reports. */
  shareText: (text: string) => Promise<boolean>;
};
