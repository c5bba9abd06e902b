import {
  deleteExtensionRow,
  selectExtensions,
  upsertExtension,
} from '../../database/extension-queries';
import { deletePartyRow } from '../../database/party-queries';
import { saveSnapshot } from '../backup/snapshots';
import { commitUserChange, type ServiceContext } from '../service-context';
import { getParty } from './read-party';

/** Deletes an extension whose scope has no other party. */
function removePartyFromExtensions({ database }: ServiceContext, partyId: string): void {
  for (const extension of selectExtensions(database)) {
    const { scope } = extension;
    if (scope.kind !== 'PARTIES' || !scope.partyIds.includes(partyId)) continue;

    const partyIds = scope.partyIds.filter((id) => id !== partyId);
    if (partyIds.length === 0) deleteExtensionRow(database, extension.id);
    else upsertExtension(database, { ...extension, scope: { kind: 'PARTIES', partyIds } });
  }
}

/** Saves a snapshot, then deletes the party with its tasks and reminders. */
export async function deleteParty(context: ServiceContext, partyId: string): Promise<void> {
  await saveSnapshot(context, 'PARTY_DELETION', getParty(context, partyId).name);
  commitUserChange(context, () => {
    removePartyFromExtensions(context, partyId);
    deletePartyRow(context.database, partyId);
  });
}
