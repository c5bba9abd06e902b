import type { Message } from './message-templates';

const COUNTRY_CODE = '91';

/** The character before `body=` in an `sms:` URL. */
export type SmsBodySeparator = '?' | '&';

/** Without `mobileNumber`, WhatsApp asks for the recipient. */
export function buildWhatsAppUrl(mobileNumber: string | null, { body }: Message): string {
  const phoneParameter = mobileNumber === null ? '' : `phone=${COUNTRY_CODE}${mobileNumber}&`;
  return `whatsapp://send?${phoneParameter}text=${encodeURIComponent(body)}`;
}

export function buildSmsUrl(
  mobileNumber: string | null,
  { body }: Message,
  separator: SmsBodySeparator,
): string {
  const recipient = mobileNumber === null ? '' : `+${COUNTRY_CODE}${mobileNumber}`;
  return `sms:${recipient}${separator}body=${encodeURIComponent(body)}`;
}

/** RFC 6068 requires a literal `@` in the address and CRLF line breaks in the body. */
export function buildEmailUrl(email: string | null, { subject, body }: Message): string {
  const recipient = encodeURIComponent(email ?? '').replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export function buildCallUrl(mobileNumber: string): string {
  return `tel:+${COUNTRY_CODE}${mobileNumber}`;
}
