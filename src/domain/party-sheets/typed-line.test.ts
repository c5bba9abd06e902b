import { splitTypedLine } from './typed-line';

describe('splitTypedLine', () => {
  it.each([
    'Leh Stores 38AAACU5552C1ZG Regular',
    '3.Leh Stores - 38aaacu5552c1zg, Regular',
    '• *Leh Stores* : 38AAACU5552C1ZG : Regular',
    'Leh Stores Regular GST No: 38AAACU5552C1ZG',
    '38AAACU5552C1ZG Leh Stores Regular',
    'Leh Stores / 38AAACU5552C1ZG — Regular',
  ])('splits %s', (line) => {
    expect(splitTypedLine(line)).toEqual(['Leh Stores', '38AAACU5552C1ZG', 'Regular', '']);
  });

  it('separates a mobile number', () => {
    expect(splitTypedLine('Leh Mob: 98765 43210 QRMP')).toEqual(['Leh', '', 'QRMP', '98765 43210']);
  });

  it('keeps a negation with its scheme word', () => {
    expect(splitTypedLine('Leh Stores not regular')).toEqual(['Leh Stores', '', 'not regular', '']);
  });

  it('keeps a scheme word that starts the name', () => {
    expect(splitTypedLine('Regular Traders QRMP')).toEqual(['Regular Traders', '', 'QRMP', '']);
  });

  it.each([
    ['a password', 'Leh Stores Leh@2027 38AAACU5552C1ZG Regular'],
    ['a labelled password', 'Leh Stores password sunshine 38AAACU5552C1ZG Regular'],
    ['a user id', '38AAACU5552C1ZG Leh Stores lehstores38 Regular'],
    ['another cell', 'Open Sesame, Leh Stores, 38AAACU5552C1ZG, Regular'],
    ['a serial number', '1 Leh Stores 38AAACU5552C1ZG Regular'],
    ['an incomplete GSTIN', 'Leh Stores 38AAACU5552C1Z Regular'],
  ])('does not split a line with %s beside the name', (_description, line) => {
    expect(splitTypedLine(line)).toEqual([line]);
  });
});
