import { formatRowMessages, previewSheet } from '../../../test/party-sheets';
import { buildPartyValues } from '../../../test/factories';
import { buildWorkbook } from '../../../test/workbooks';

const HEADER = 'Name,GSTIN,Dealer Type';
const KAVERI = 'Kaveri Medicals,27AAPFU0939F1ZV,Regular';

/** Previews a one-party sheet. `cells` are keyed by column label. */
function previewRow(cells, options) {
  const row = { Name: 'Leh Stores', 'Dealer type': 'Regular', ...cells };
  return previewSheet(`${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`, options);
}

describe('ready rows', () => {
  it.each([
    [{ Name: ' Leh\u00A0 Stores ' }, { name: 'Leh Stores' }],
    [{ Name: 'Total' }, { name: 'Total' }],
    [{ Name: 'NA', 'Legal name': 'Ravi Shah' }, { name: 'Ravi Shah' }],
    [{ GSTIN: '38-aaacu 5552c-1zg' }, { gstin: '38AAACU5552C1ZG', stateCode: '38' }],
    [{ GSTIN: 'GSTIN: 38AAACU5552C1ZG' }, { gstin: '38AAACU5552C1ZG' }],
    [{ GSTIN: 'N.A.' }, { gstin: null }],
    [{ GSTIN: '-' }, { gstin: null }],
    [{ GSTIN: 'URP' }, { gstin: null }],
    [{ GSTIN: '06DELI09652G1DA', 'Dealer type': 'TDS' }, { dealerType: 'TDS' }],
    [
      { Frequency: 'Q', State: '7' },
      { filingFrequency: 'QUARTERLY', stateCode: '07' },
    ],
    [{ 'QRMP (Y/N)': 'Y', State: 'Goa' }, { filingFrequency: 'QUARTERLY' }],
    [{ 'QRMP (Y/N)': 'N' }, { filingFrequency: 'MONTHLY' }],
    [{ 'Dealer type': 'Comp', Frequency: 'Quarterly' }, { filingFrequency: null }],
    [
      { Mobile: 'Nil', Email: '-' },
      { mobileNumber: null, email: null },
    ],
    [{ Remarks: 'Nil' }, { notes: 'Nil' }],
    [{ Active: '' }, { active: true }],
    [{ Active: 'TRUE' }, { active: true }],
    [{ Active: 'N' }, { active: false }],
    [{ Inactive: 'Yes' }, { active: false }],
    [{ Active: '0' }, { active: false }],
    [{ Active: 'Cancelled suo-moto' }, { active: false }],
  ])('reads %j as %j', async (cells, expectedValues) => {
    expect((await previewRow(cells)).readyRows).toMatchObject([{ values: expectedValues }]);
  });

  it.each([
    [{ GSTIN: '27ABCDE1234F1Z5' }, 'the GSTIN’s last character does not match the rest'],
    [{ GSTIN: '45AAPFU0939F1ZX' }, 'the GSTIN does not start with a state code'],
    [{ GSTIN: '38AAACU5552C1ZG', State: 'Goa' }, 'state is Ladakh, from the GSTIN, not “Goa”'],
    [
      { GSTIN: '38AAACU5552C1ZG', 'GSTIN 2': '27AAPFU0939F1ZV' },
      'another GSTIN, in column D, is not imported',
    ],
    [{ Mobile: '080-23456789' }, 'the landline number “080-23456789” is left out'],
    [{ Mobile: '9876543210 / 9822012345' }, 'only the first mobile number is kept'],
  ])('warns about %j', async (cells, warning) => {
    expect((await previewRow(cells)).readyRows).toMatchObject([{ messages: [warning] }]);
  });

  it('gives the default dealer type only to rows without one', async () => {
    const text = `${HEADER}\n${KAVERI}\nLeh Stores,38AAACU5552C1ZG,`;

    const { readyRows } = await previewSheet(text, { defaultDealerType: 'COMPOSITION' });

    expect(readyRows.map(({ values }) => values.dealerType)).toEqual(['REGULAR', 'COMPOSITION']);
  });

  it('omits an invalid mobile number on request', async () => {
    const { readyRows } = await previewRow({ Mobile: '12345' }, { isInvalidContactOmitted: true });

    expect(readyRows).toMatchObject([{ values: { mobileNumber: null } }]);
  });
});

describe('a scheme that is stated outside the row', () => {
  const LEH = 'Leh Stores,38AAACU5552C1ZG';
  const COMPOSITION_ROW = 'Kaveri Medicals,,Composition';

  it.each([
    ['a section heading', `Name,GSTIN\nComposition dealers\n${LEH}`, 'COMPOSITION'],
    ['a title', `List of Regular clients\nFY 2027-28\nName,GSTIN\n${LEH}`, 'REGULAR'],
    ['a ditto mark', `${HEADER}\n${COMPOSITION_ROW}\n${LEH},-do-`, 'COMPOSITION'],
    ['No under the label Composition', `Name,GSTIN,Composition (Y/N)\n${LEH},N`, 'REGULAR'],
    [
      'Registered beside Composition',
      `${HEADER}\n${LEH},Registered\n${COMPOSITION_ROW}`,
      'REGULAR',
    ],
  ])('takes the dealer type from %s', async (_description, text, dealerType) => {
    const { readyRows } = await previewSheet(text);

    expect(readyRows.map(({ values }) => values)).toContainEqual(
      expect.objectContaining({ name: 'Leh Stores', dealerType }),
    );
  });

  it.each([
    ['an earlier section', `Name,GSTIN\nComposition\nOthers\n${LEH}`],
    ['a heading, for a row without a GSTIN', 'Name,GSTIN,Date\nRegular\nChecked by Pooja,,8 Jan'],
    ['an index letter', `Name,GSTIN\nC\n${LEH}`],
    ['a title, when the sheet has a column for it', `Regular\n${HEADER}\n${LEH},`],
    ['Registered alone', `${HEADER}\n${LEH},Registered`],
    ['Registered beside Regular', `${HEADER}\n${COMPOSITION_ROW}\n${KAVERI}\n${LEH},Registered`],
  ])('takes no dealer type from %s', async (_description, text) => {
    expect((await previewSheet(text)).invalidRows.at(-1).messages).toEqual([
      'dealer type is empty',
    ]);
  });

  it('takes the frequency from a section heading', async () => {
    const { readyRows } = await previewSheet(`${HEADER}\nQUARTERLY\n${KAVERI}`);

    expect(readyRows).toMatchObject([{ values: { filingFrequency: 'QUARTERLY' } }]);
  });

  it('takes the frequency from the name of the sheet', async () => {
    const { readyRows } = await previewSheet(await buildWorkbook({ QRMP: [KAVERI.split(',')] }));

    expect(readyRows).toMatchObject([{ values: { filingFrequency: 'QUARTERLY' } }]);
  });
});

describe('rows to check', () => {
  it.each([
    [{ Name: '' }, 'name is empty'],
    [{ Name: 'A'.repeat(81) }, 'name is longer than 80 characters'],
    [{ Name: '???? ????' }, 'name has lost characters; save the original as .xlsx or CSV UTF-8'],
    [
      { Name: 'Leh 38AAACU5552C1ZG' },
      'name contains a GSTIN; type one party a line, with commas between details',
    ],
    [{ Name: 'Leh Stores Leh@2027' }, 'name seems to contain a password'],
    [{ GSTIN: '38AAACU5552C1Z' }, 'GSTIN has 14 characters'],
    [{ GSTIN: '06DELI09652G1DA' }, 'GSTIN is in the TDS format, but the dealer type is Regular'],
    [{ 'Dealer type': '' }, 'dealer type is empty'],
    [{ 'Dealer type': '', Frequency: 'Monthly' }, 'dealer type is empty'],
    [{ 'Dealer type': 'Casual' }, 'dealer type “Casual” is not recognised'],
    [{ 'Dealer type': 'QRMP', Frequency: 'M' }, 'dealer type “QRMP” and frequency “M” disagree'],
    [{ Frequency: 'Yearly' }, 'frequency “Yearly” is not recognised'],
    [{ Frequency: 'Quarterly' }, 'quarterly, but no state'],
    [{ State: 'Mumbai' }, 'state “Mumbai” is not recognised'],
    [{ Mobile: '12345' }, 'mobile “12345” is not a 10-digit mobile number'],
    [
      { Mobile: '9.87654E+09' },
      'mobile “9.87654E+09” has lost digits; import the original .xlsx instead',
    ],
    [{ Email: 'leh.example' }, 'email “leh.example” is not valid'],
    [{ Notes: 'A'.repeat(2001) }, 'notes are longer than 2,000 characters'],
    [{ Active: 'Maybe' }, 'status “Maybe” is not recognised'],
  ])('gives cause %#', async (cells, reason) => {
    expect((await previewRow(cells)).invalidRows).toMatchObject([{ messages: [reason] }]);
  });

  it('does not replace an unrecognized dealer type with the default', async () => {
    const preview = await previewRow({ 'Dealer type': 'Casual' }, { defaultDealerType: 'REGULAR' });

    expect(preview.readyRows).toEqual([]);
  });

  it('does not skip an undelimited line among delimited ones', async () => {
    const text = `${HEADER}\n${KAVERI}\nLeh Stores 38AAACU5552C1ZG Regular`;

    expect((await previewSheet(text)).invalidRows).toMatchObject([{ rowNumber: 3 }]);
  });

  it('ignores a row that has only cleared checkboxes', async () => {
    const text = 'Name,GSTIN,Composition\nLeh Stores,,TRUE\n,,FALSE';

    expect((await previewSheet(text)).invalidRows).toEqual([]);
  });

  it('rejects a row whose name has an unquoted comma', async () => {
    const text = 'Type,Name\nRegular,Kaveri Medicals\nRegular,Leh Stores, Main Bazaar';

    expect(formatRowMessages((await previewSheet(text)).invalidRows)).toEqual([
      '3: has more cells than the header; put text with a comma in quotes',
    ]);
  });

  it.each([
    ['a title', `Clients\n\n${HEADER}\n,,Regular`, 4],
    ['a sep= line', 'sep=;\nName;Dealer Type\n;Regular', 2],
    ['a quoted line break', `${HEADER}\n"Leh\nStores",,Regular\n,,Regular`, 3],
  ])('numbers a row after %s as a spreadsheet does', async (_description, text, rowNumber) => {
    expect((await previewSheet(text)).invalidRows).toMatchObject([{ rowNumber }]);
  });

  it('counts the blank rows of a workbook', async () => {
    const workbook = await buildWorkbook({ Clients: [[], HEADER.split(','), [], ['Leh Stores']] });

    expect((await previewSheet(workbook)).invalidRows).toMatchObject([{ rowNumber: 4 }]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['Counter Sales,,Unregistered', 'not registered for GST'],
    ['Counter Sales,URP,', 'not registered for GST'],
    ['Current Account,,', 'no GSTIN or dealer type'],
    ['Grand Total,1,', 'a total, not a party'],
    ['Kaveri Branch,27aapfu0939f1zv,Regular', 'same GSTIN as row 2'],
    ['KAVERI  MEDICALS,,Regular', 'same name as row 2'],
  ])('skips %s', async (row, reason) => {
    const { skippedRows } = await previewSheet(`${HEADER}\n${KAVERI}\n${row}`);

    expect(formatRowMessages(skippedRows)).toEqual([`3: ${reason}`]);
  });

  it('keeps two registrations that share a name', async () => {
    const text = `${HEADER}\n${KAVERI}\nKaveri Medicals,38AAACU5552C1ZG,Regular`;

    expect((await previewSheet(text)).readyRows).toHaveLength(2);
  });

  it('does not give the default dealer type to a footer', async () => {
    const text = 'Name\nTotal Solutions\nTotal: 1\nNote: fees are due';

    const { readyRows } = await previewSheet(text, { defaultDealerType: 'REGULAR' });

    expect(readyRows).toMatchObject([{ values: { name: 'Total Solutions' } }]);
  });

  it('skips a row that a fix turns into a duplicate', async () => {
    const fixes = { 3: buildPartyValues({ gstin: '27AAPFU0939F1ZV' }) };

    const { skippedRows } = await previewSheet(`${HEADER}\n${KAVERI}\nLeh,27A,Regular`, { fixes });

    expect(formatRowMessages(skippedRows)).toEqual(['3: same GSTIN as row 2']);
  });
});
