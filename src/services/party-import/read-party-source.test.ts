import { strToU8, zipSync } from 'fflate';

import { readLayout } from '../../../test/party-sheets';
import { buildWorkbook } from '../../../test/workbooks';
import { readPartyFile } from './read-party-source';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

describe('readPartyFile', () => {
  it.each([
    ['an .xls file', COMPOUND_FILE_HEADER, 'LEGACY_WORKBOOK'],
    [
      'an encrypted workbook',
      Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]),
      'ENCRYPTED_WORKBOOK',
    ],
    ['a PDF', '%PDF-1.7\n', 'PDF'],
    ['an HTML table', '<html><table></table></html>', 'UNSUPPORTED_FORMAT'],
    ['an .ods file', zipSync({ 'content.xml': strToU8('<office/>') }), 'UNSUPPORTED_FORMAT'],
    ['a backup', '{"format":"backup"}', 'JSON'],
    ['Windows-1252 text', Buffer.from('Name\nCafé Leh', 'latin1'), 'NOT_UTF8'],
    ['UTF-16 text', Buffer.from('\uFEFFName\nLeh', 'utf16le'), 'NOT_UTF8'],
    ['UTF-16 text without a byte-order mark', Buffer.from('Name\nLeh', 'utf16le'), 'NOT_UTF8'],
    ['an empty file', '', 'NO_ROWS'],
    ['a header without rows', 'Name,GSTIN\n', 'NO_ROWS'],
    ['50,001 rows', `Name\n${'Leh Stores\n'.repeat(50_001)}`, 'TOO_MANY_ROWS'],
  ])('refuses %s', async (_description, content, reason) => {
    await expect(readLayout(content)).rejects.toThrow(`reason=${reason}`);
  });

  it('accepts 50,000 rows followed by empty ones', async () => {
    const text = `Name\n${'Leh Stores\n'.repeat(50_000)}${',,\n'.repeat(1000)}`;

    expect((await readLayout(text)).sheet.rows).toHaveLength(50_001);
  });

  it('refuses a file over 10 MB before reading it', async () => {
    const file = { name: 'clients.csv', byteCount: 10 * 1024 * 1024 + 1 };

    await expect(readPartyFile(file)).rejects.toThrow('reason=FILE_TOO_LARGE');
  });

  it('refuses a workbook that declares over 100 MB unzipped', async () => {
    const archive = Buffer.from(
      zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 }),
    );
    const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(100 * 1024 * 1024 + 1, uncompressedSizeOffset);

    await expect(readLayout(archive)).rejects.toThrow('reason=UNZIPPED_TOO_LARGE');
  });

  it('refuses a worksheet with too many rows before parsing it', async () => {
    const archive = zipSync({
      'xl/workbook.xml': strToU8('<workbook/>'),
      'xl/worksheets/sheet1.xml': strToU8('<row r="60000"><c><v>1</v>'),
    });

    await expect(readLayout(archive)).rejects.toThrow('reason=TOO_MANY_ROWS');
  });

  it('refuses a truncated workbook', async () => {
    const workbook = await buildWorkbook({ Clients: [['Name'], ['Leh Stores']] });

    await expect(readLayout(workbook.slice(0, 500))).rejects.toThrow('reason=DAMAGED_WORKBOOK');
  });
});
