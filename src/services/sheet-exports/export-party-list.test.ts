import { addParty, COMPOSITION, createTestContext, QUARTERLY } from '../../../test/factories';
import { importSheet } from '../../../test/party-sheets';
import { readSharedRows } from '../../../test/workbooks';
import { getPartyValues } from '../../domain/parties/party';
import { exportPartyList, exportPartyTemplate } from './export-party-list';

describe('exportPartyList', () => {
  it.each([
    { name: '=SUM(A1)' },
    { name: '007' },
    { name: 'श्री गणेश & Sons <Pune>', ...COMPOSITION, active: false },
    { ...QUARTERLY, stateCode: '07' },
    { gstin: '06DELI09652G1DA', dealerType: 'TDS', filingFrequency: null },
    { mobileNumber: '9876543210', email: 'gst@ajanta.example', notes: 'Line 1\nLine 2' },
  ])('imports %j again unchanged', async (overrides) => {
    const context = await createTestContext();
    const party = addParty(context, overrides);
    await exportPartyList(context);

    const parties = await importSheet(
      await createTestContext(),
      context.fileStore.sharedFiles[0].content,
    );

    expect(parties.map(getPartyValues)).toEqual([getPartyValues(party)]);
  });
});

describe('exportPartyTemplate', () => {
  it('has only the labels of the importable columns', async () => {
    const context = await createTestContext();
    addParty(context);

    await exportPartyTemplate(context);

    expect(await readSharedRows(context)).toEqual([
      [
        'Name',
        'GSTIN',
        'Dealer type',
        'Filing frequency',
        'State',
        'Mobile',
        'Email',
        'Notes',
        'Active',
      ],
    ]);
  });
});
