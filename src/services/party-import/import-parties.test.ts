import { range } from 'es-toolkit';

import { createTestContext, listFormattedTasks } from '../../../test/factories';
import { importSheet } from '../../../test/party-sheets';
import { buildWorkbook } from '../../../test/workbooks';
import { serializeBackup } from '../backup/serialize-backup';
import { listSnapshots } from '../backup/snapshots';
import { buildDocumentRequest, requestDocuments } from '../document-requests';
import { listPartyIdentities } from './import-parties';

// Metro bundles fflate's browser build, which needs a `Worker` global where its Node build does not.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const SHEET = `Name,GSTIN,Dealer Type,Password
Kaveri Medicals,27AAPFU0939F1ZV,Regular,Kaveri@2027
Leh Stores,,Composition,Leh@2027`;

describe('importParties', () => {
  it('adds nothing when a file is imported again', async () => {
    const context = await createTestContext();
    await importSheet(context, SHEET);

    await importSheet(context, SHEET);

    expect(listPartyIdentities(context)).toHaveLength(2);
  });

  it('stores no unmapped column', async () => {
    const context = await createTestContext();

    await importSheet(context, SHEET);

    expect(new TextDecoder().decode(serializeBackup(context))).not.toContain('@2027');
  });

  it('turns GSTR-4 on for a Composition party on request', async () => {
    const context = await createTestContext('2027-05-05T10:00');

    const [, party] = await importSheet(context, SHEET, true);

    expect(listFormattedTasks(context, party)).toContain('2027-06-30 GSTR4 2026-FY');
  });

  it('saves a snapshot', async () => {
    const context = await createTestContext();

    await importSheet(context, SHEET);

    expect(await listSnapshots(context)).toMatchObject([{ reason: 'PARTY_IMPORT' }]);
  });

  it('adds no party when inserting the tasks fails', async () => {
    const context = await createTestContext();
    context.sqlite.runStatement(
      "create trigger failure before insert on tasks begin select raise(fail, 'disk full'); end",
      [],
    );

    await expect(importSheet(context, SHEET)).rejects.toThrow();

    expect(listPartyIdentities(context)).toEqual([]);
  });

  it.each(['098765 43210', '+91-98765-43210', 9876543210, 919876543210])(
    'gives the same WhatsApp link for the mobile cell %j',
    async (cell) => {
      const context = await createTestContext();
      const workbook = await buildWorkbook({
        Clients: [
          ['Name', 'Type', 'Mobile'],
          ['Leh Stores', 'Regular', cell],
        ],
      });
      const [party] = await importSheet(context, workbook);

      const request = buildDocumentRequest(context, party.id);
      await requestDocuments(context, { request, channel: 'WHATSAPP' });

      expect(context.linkOpener.openedUrls[0]).toMatch('whatsapp://send?phone=919876543210&text=');
    },
  );

  it('imports a 5,000-row workbook without a Worker global', async () => {
    const context = await createTestContext();
    const rows = range(5000).map((index) => [`Shop ${index}`, 'Composition', 9800000000 + index]);
    const workbook = await buildWorkbook({ Clients: [['Name', 'Type', 'Mobile'], ...rows] });

    expect(globalThis.Worker).toBeUndefined();
    expect(await importSheet(context, workbook)).toHaveLength(5000);
  });
});
