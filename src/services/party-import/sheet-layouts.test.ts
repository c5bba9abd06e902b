import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { previewSheet, readLayout } from '../../../test/party-sheets';
import { buildWorkbook } from '../../../test/workbooks';
import { moveHeader, remapField } from '../../domain/party-sheets/layout/sheet-layout';

const HEADER = 'Name,GSTIN,Dealer Type';
const KAVERI = 'Kaveri Medicals,27AAPFU0939F1ZV,Regular';
const LEH = '"Leh Stores, Main Bazaar",38AAACU5552C1ZG,Composition';

/** Lists each row that is not skipped, so that a title or a footer read as a party shows. */
async function listPartyRows(content) {
  const { readyRows, invalidRows } = await previewSheet(content);
  return [...readyRows, ...invalidRows].map(({ status, values }) => [
    status,
    values.name,
    values.gstin,
    values.dealerType,
  ]);
}

describe('delimited text', () => {
  it.each([
    ['a plain CSV', `${HEADER}\n${KAVERI}\n${LEH}\n`],
    ['no header', `${KAVERI}\n${LEH}`],
    ['a byte-order mark', `\uFEFF${HEADER}\r\n${KAVERI}\r\n${LEH}`],
    ['mixed line endings', `${HEADER}\r${KAVERI}\r\n${LEH}\n`],
    ['title rows', `Shah & Co\nGSTIN:,32AADCK5978M1Z0\nClients\n\n${HEADER}\n${KAVERI}\n${LEH}`],
    ['a title without a header', `GST clients 2027\n\n${KAVERI}\n${LEH}`],
    ['blank rows', `\n,,\n${HEADER}\n\n${KAVERI}\n , ,\n${LEH}\n,,\n`],
    ['a repeated header', `${HEADER}\n${KAVERI}\n${HEADER}\n${LEH}`],
    ['a header sorted among the rows', `${KAVERI}\n${HEADER}\n${LEH}`],
    ['a total row', `${HEADER}\n${KAVERI}\n${LEH}\nTotal,2,2`],
    ['footnotes', `${HEADER}\n${KAVERI}\n${LEH}\n* Fees due, see diary\nPrinted on,8 Jan`],
    ['section headings', `${HEADER}\nRegular dealers\n${KAVERI}\nComposition\n${LEH}`],
    ['leading empty columns', `,,${HEADER}\n,,${KAVERI}\n,,${LEH}`],
    ['serial numbers without a header', `1,${KAVERI}\n2,${LEH}`],
    ['labels wrapped over two rows', `Party,GST,Dealer\nName,No.,Type\n${KAVERI}\n${LEH}`],
    ['merged header cells', `Name,GST,\n,Number,Category\n${KAVERI}\n${LEH}`],
    ['Hindi labels', `पार्टी का नाम,जीएसटी नंबर,डीलर का प्रकार\n${KAVERI}\n${LEH}`],
    ['programmers’ labels', `party_name,gstNo,DEALER_TYPE\n${KAVERI}\n${LEH}`],
    ['Gujarati labels', `નામ,જીએસટી નંબર,પ્રકાર\n${KAVERI}\n${LEH}`],
    ['a space before a quote', `Sr, ${HEADER}\n1, ${KAVERI}\n2, ${LEH}`],
  ])('reads a list with %s', async (_description, text) => {
    expect(await listPartyRows(text)).toEqual([
      ['READY', 'Kaveri Medicals', '27AAPFU0939F1ZV', 'REGULAR'],
      ['READY', 'Leh Stores, Main Bazaar', '38AAACU5552C1ZG', 'COMPOSITION'],
    ]);
  });

  it.each(['\t', ';', ' | ', ' - ', '     '])('splits cells at %j', async (delimiter) => {
    const text = ['Leh Stores, Main Bazaar, Leh', '38AAACU5552C1ZG', 'Comp'].join(delimiter);

    expect(await listPartyRows(text)).toEqual([
      ['READY', 'Leh Stores, Main Bazaar, Leh', '38AAACU5552C1ZG', 'COMPOSITION'],
    ]);
  });

  it.each([
    ['"Shree" Traders', '"Shree" Traders'],
    ['"Shree Traders', '"Shree Traders'],
    ['6" Pipe House', '6" Pipe House'],
    ['"The ""Best"" Shop"', 'The "Best" Shop'],
    ['"Shree\nTraders"', 'Shree Traders'],
  ])('reads the cell %j without losing the next row', async (cell, expectedName) => {
    const rows = await listPartyRows(`${HEADER}\n${cell},,Regular\n${LEH}`);

    expect(rows.map((row) => row[1])).toEqual([expectedName, 'Leh Stores, Main Bazaar']);
  });

  it('removes the markers of a typed list', async () => {
    const rows = await listPartyRows('1. Kaveri Medicals, Regular\n• 5 Star Bakery, Regular');

    expect(rows.map((row) => row[1])).toEqual(['Kaveri Medicals', '5 Star Bakery']);
  });

  it.each([
    ['without delimiters', 'Leh Stores 38AAACU5552C1ZG regular'],
    ['with a GSTIN label', 'Leh Stores GSTIN-38AAACU5552C1ZG Regular'],
    ['copied from a chat', '[08/01, 10:15 am] Pooja: Leh Stores 38AAACU5552C1ZG Regular'],
    ['of an exported chat', '08/01/2027, 10:15 - Pooja: Leh Stores, 38AAACU5552C1ZG, Regular'],
  ])('reads a line %s', async (_description, text) => {
    expect(await listPartyRows(text)).toEqual([
      ['READY', 'Leh Stores', '38AAACU5552C1ZG', 'REGULAR'],
    ]);
  });

  it('reads a typed line that omits the GSTIN cell', async () => {
    const rows = await listPartyRows(`${KAVERI}\nLeh Stores, Composition`);

    expect(rows[1]).toEqual(['READY', 'Leh Stores', null, 'COMPOSITION']);
  });

  it('does not split a single column of names at a comma', async () => {
    const rows = await listPartyRows('Kaveri Medicals\nLeh Stores, Main Bazaar');

    expect(rows.map((row) => row[1])).toEqual(['Kaveri Medicals', 'Leh Stores, Main Bazaar']);
  });
});

describe('column detection', () => {
  it.each([
    [
      'Trade name over Legal name',
      'Legal Name of Business,Trade Name\nRavi Shah,Leh Stores',
      { name: 1, alternateName: 0 },
    ],
    [
      'the party over its contact',
      'Contact Person,User Name,Name of the Party\nRavi Shah,Ravi S,Leh Stores',
      { name: 2 },
    ],
    [
      'the party under merged labels',
      'Contact person,,Client,\nName,Mobile,Name,Type\nRavi Shah,9876543210,Leh Stores,Reg',
      { name: 2, mobileNumber: 1, dealerType: 3 },
    ],
    ['Status as the active flag', 'Name,Status\nLeh Stores,Cancelled', { name: 0, active: 1 }],
    [
      'Status as the dealer type',
      'Name,Status\nLeh Stores,Composition',
      { name: 0, dealerType: 1 },
    ],
    ['Type as the frequency', 'Name,Type\nLeh Stores,Monthly', { name: 0, filingFrequency: 1 }],
    ['Dealer as the dealer type', 'Name,Dealer\nLeh Stores,Regular', { name: 0, dealerType: 1 }],
    [
      'the mobile over the landline',
      'Name,Phone,Contact No\nLeh Stores,022-23456789,9876543210',
      { name: 0, mobileNumber: 2 },
    ],
    [
      'every field by its values',
      '9876543210,a@leh.example,Ladakh,Active,Qtrly,Regular,38AAACU5552C1ZG,Leh Stores',
      {
        mobileNumber: 0,
        email: 1,
        state: 2,
        active: 3,
        filingFrequency: 4,
        dealerType: 5,
        gstin: 6,
        name: 7,
      },
    ],
    [
      'a business over a person',
      'Contact Person,Establishment,Type\nRavi Shah,Leh Stores,Reg',
      { name: 1, dealerType: 2 },
    ],
    [
      'two columns of types',
      'Name,Return Type,Scheme\nLeh,QRMP,Regular\nKaveri,Monthly,Regular',
      { name: 0, filingFrequency: 1, dealerType: 2 },
    ],
    [
      'unlabelled initials',
      'Leh Stores,R,Q\nKaveri Medicals,C,M',
      { name: 0, dealerType: 1, filingFrequency: 2 },
    ],
    ['a label that is also a value', 'Name,Active\nLeh Stores,Y\nKaveri,N', { name: 0, active: 1 }],
    ['GST ID as the GSTIN', 'Name,GST ID\nLeh Stores,38AAACU5552C1ZG', { name: 0, gstin: 1 }],
    ['Account Name as the name', 'Account Name,Area\nRavi Shah,Fort', { name: 0 }],
    ['the portal’s field names', 'lgnm,tradeNam\nRavi Shah,Leh', { name: 1, alternateName: 0 }],
    [
      'the new GSTIN over the old',
      'Name,Old GST No,New GST No\nLeh,27AAPFU0939F1ZV,38AAACU5552C1ZG',
      { name: 0, gstin: 2 },
    ],
    [
      'the frequency of GSTR-3B over that of GSTR-1',
      'Name,GSTIN,GSTR-1,GSTR-3B\nLeh,,Monthly,Quarterly',
      { name: 0, gstin: 1, filingFrequency: 3 },
    ],
    ['Remarks as the dealer type', 'Name,Remarks\nLeh,Composition', { name: 0, dealerType: 1 }],
    ['a business over a passphrase', 'Open Sesame Now,Leh Stores,Reg', { name: 1, dealerType: 2 }],
    ['a person over credentials', 'ravi_38,Ravi@2027,Ravi Shah,Reg', { name: 2, dealerType: 3 }],
    ['a one-word name', 'Kaveri,Regular', { name: 0, dealerType: 1 }],
  ])('maps %s', async (_description, text, expectedMapping) => {
    expect((await readLayout(text)).mapping).toEqual(expectedMapping);
  });

  it.each([
    ['Status', 'Filed'],
    ['Status', 'Yes'],
    ['Type', 'Partnership'],
    ['Business Type', 'Company'],
    ['Fee cycle', 'Quarterly'],
    ['Billing type', 'Regular'],
    ['Invoice type', 'Regular'],
    ['DSC status', 'Active'],
    ['City', 'Delhi'],
    ['Gender', 'M'],
    ['Bank A/c', '9876543210'],
    ['Password', '9876543210'],
    ['User ID', 'ravi@leh.example'],
    ['Login notes', 'open sesame now'],
  ])('does not map a column %s that holds %s', async (label, cell) => {
    expect((await readLayout(`Name,${label}\nLeh Stores,${cell}`)).mapping).toEqual({ name: 0 });
  });

  it.each([
    ['a labelled passphrase', 'GSTIN,GST-PASS\n38AAACU5552C1ZG,Open Sesame Now'],
    ['a labelled user name', 'GSTIN,GSTUSERNAME\n38AAACU5552C1ZG,Leh Stores'],
    ['unlabelled credentials', '38AAACU5552C1ZG,leh_stores38,Leh@9876543210'],
    ['an abbreviated password label', 'GSTIN,P/W\n38AAACU5552C1ZG,Leh Stores 38'],
    ['an unlabelled passphrase', '38AAACU5552C1ZG,Open Sesame Now'],
    ['an unlabelled one-word password', '38AAACU5552C1ZG,Welcome'],
  ])('maps nothing to %s', async (_description, text) => {
    expect((await readLayout(text)).mapping).toEqual({ gstin: 0 });
  });

  it.each(['Open Sesame Now,Ravi Shah,Regular', 'Open Sesame Now,38AAACU5552C1ZG,Ravi Shah'])(
    'does not choose between the passphrase and the name in %s',
    async (text) => {
      expect((await readLayout(text)).mapping.name).toBeUndefined();
    },
  );

  it('unmaps the field that read a remapped column', async () => {
    const layout = await readLayout(`${HEADER}\n${KAVERI}`);

    expect(remapField(layout, 'notes', 2).mapping).toEqual({ name: 0, gstin: 1, notes: 2 });
  });

  it('detects the columns again under a header that the user chooses', async () => {
    const layout = await readLayout('Client,Remarks\nNotes,Name\nPays late,Leh Stores');

    expect(moveHeader(layout, 1).mapping).toEqual({ name: 0, notes: 1 });
  });
});

describe('sheet detection', () => {
  const shortList = [HEADER.split(','), KAVERI.split(',')];
  const longList = [...shortList, ['Leh Stores', '38AAACU5552C1ZG', 'Composition']];

  it.each([
    [
      'instructions',
      {
        'Start here': [
          ['Name', 'Required'],
          ['GSTIN', '15 characters'],
        ],
        Clients: shortList,
      },
    ],
    ['a longer example', { Example: longList, Clients: shortList }],
    ['a shorter list', { Vendors: shortList, Clients: longList }],
    ['an empty sheet', { Sheet1: [], Clients: shortList }],
  ])('prefers the party list to %s', async (_description, sheets) => {
    expect((await readLayout(await buildWorkbook(sheets))).sheet.name).toBe('Clients');
  });

  it('prefers a visible sheet to a longer hidden one', async () => {
    const entries = unzipSync(await buildWorkbook({ Draft: longList, Clients: shortList }));
    const xml = strFromU8(entries['xl/workbook.xml']).replace('name="Draft"', '$& state="hidden"');

    const layout = await readLayout(zipSync({ ...entries, 'xl/workbook.xml': strToU8(xml) }));

    expect(layout.sheet.name).toBe('Clients');
  });
});
