import { selectPartyIdentities } from '../../database/sheet-queries';
import type { Party, PartyValues } from '../../domain/parties/party';
import type { PartyIdentity } from '../../domain/party-sheets/import-preview';
import type { ReadyRow } from '../../domain/party-sheets/rows/import-row';
import { saveSnapshot } from '../backup/snapshots';
import { createParties } from '../parties/save-party';
import type { ServiceContext } from '../service-context';

export type PartyImport = {
  readyRows: ReadyRow[];
  /** Turns GSTR-4 on for every Composition party. */
  isGstr4Enabled: boolean;
};

export function listPartyIdentities({ database }: ServiceContext): PartyIdentity[] {
  return selectPartyIdentities(database);
}

/** Saves a snapshot, then creates the parties and their tasks in one transaction. */
export async function importParties(
  context: ServiceContext,
  { readyRows, isGstr4Enabled }: PartyImport,
): Promise<Party[]> {
  const valuesList = readyRows.map(({ values }): PartyValues =>
    isGstr4Enabled && values.dealerType === 'COMPOSITION'
      ? { ...values, optionalReturnTypes: ['GSTR4'] }
      : values,
  );
  await saveSnapshot(context, 'PARTY_IMPORT');
  return createParties(context, valuesList);
}
