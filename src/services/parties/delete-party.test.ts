import { listPartyNames } from '../../../test/backups';
import { addParty, createTestContext } from '../../../test/factories';
import { selectExtensions, upsertExtension } from '../../database/extension-queries';
import { listSnapshots } from '../backup/snapshots';
import { deleteParty } from './delete-party';
import { listPartyTasks } from './read-party';

function insertExtensionForParties(context, partyIds) {
  upsertExtension(context.database, {
    id: 'extension-1',
    returnType: 'GSTR3B',
    periodLabel: '2025-07',
    extendedDueDate: '2025-08-27',
    scope: { kind: 'PARTIES', partyIds },
    notificationNumber: '12/2025',
    createdAt: '2027-05-01T04:30:00.000Z',
  });
}

describe('deleteParty', () => {
  it("deletes only that party's tasks", async () => {
    const context = await createTestContext();
    const party = addParty(context);
    const otherParty = addParty(context);

    await deleteParty(context, party.id);

    expect(listPartyTasks(context, party.id)).toHaveLength(0);
    expect(listPartyTasks(context, otherParty.id)).toHaveLength(24);
  });

  it('saves a snapshot first', async () => {
    const context = await createTestContext();

    await deleteParty(context, addParty(context).id);

    expect(listSnapshots(context)).toMatchObject([
      { deletedPartyName: 'Ajanta Hardware', recordCounts: { partyCount: 1 } },
    ]);
  });

  it('keeps the party when the snapshot cannot be written', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.fileStore.snapshotDirectory, 'writeFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(deleteParty(context, addParty(context).id)).rejects.toThrow('ENOSPC');

    expect(listPartyNames(context)).toEqual(['Ajanta Hardware']);
  });

  it("removes the party from an extension's scope", async () => {
    const context = await createTestContext();
    const party = addParty(context);
    const otherParty = addParty(context);
    insertExtensionForParties(context, [party.id, otherParty.id]);

    await deleteParty(context, party.id);

    expect(selectExtensions(context.database)[0].scope.partyIds).toEqual([otherParty.id]);
  });

  it('deletes an extension that applied to no other party', async () => {
    const context = await createTestContext();
    const party = addParty(context);
    insertExtensionForParties(context, [party.id]);

    await deleteParty(context, party.id);

    expect(selectExtensions(context.database)).toEqual([]);
  });
});
