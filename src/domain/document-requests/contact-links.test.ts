import { parseMobileNumber } from '../parties/mobile-number';
import { buildEmailUrl, buildSmsUrl, buildWhatsAppUrl } from './contact-links';

const MESSAGE = { subject: 'GST bills', body: 'Send bills' };

describe('buildWhatsAppUrl', () => {
  it.each(['098765 43210', '+91-98765-43210', 9876543210, 919876543210])(
    'gives the same link for the cell value %j',
    (cellValue) => {
      const url = buildWhatsAppUrl(parseMobileNumber(String(cellValue)), MESSAGE);

      expect(url).toBe('whatsapp://send?phone=919876543210&text=Send%20bills');
    },
  );

  it.each(['Shah & Sons', 'Shop #4', 'श्री गणेश ट्रेडर्स', '18% + cess?\n=1'])(
    'preserves %j in the text',
    (body) => {
      const url = buildWhatsAppUrl('9876543210', { ...MESSAGE, body });

      expect(new URL(url).searchParams.get('text')).toBe(body);
    },
  );

  it('omits the phone parameter without a number', () => {
    expect(buildWhatsAppUrl(null, MESSAGE)).toBe('whatsapp://send?text=Send%20bills');
  });
});

describe('buildSmsUrl', () => {
  it.each([
    ['9876543210', '?', 'sms:+919876543210?body=Send%20bills'],
    ['9876543210', '&', 'sms:+919876543210&body=Send%20bills'],
    [null, '?', 'sms:?body=Send%20bills'],
  ])('for %j with separator %s returns %s', (mobileNumber, separator, expectedUrl) => {
    expect(buildSmsUrl(mobileNumber, MESSAGE, separator)).toBe(expectedUrl);
  });
});

describe('buildEmailUrl', () => {
  it('encodes line breaks as CRLF', () => {
    const url = buildEmailUrl('gst@shah.example', { subject: 'GST bills', body: 'A\nB' });

    expect(url).toBe('mailto:gst@shah.example?subject=GST%20bills&body=A%0D%0AB');
  });

  it('encodes reserved characters in the address', () => {
    const url = buildEmailUrl('r&d?cc=x@shah.example', MESSAGE);

    expect(url).toBe('mailto:r%26d%3Fcc%3Dx@shah.example?subject=GST%20bills&body=Send%20bills');
  });
});
