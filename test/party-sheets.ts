import { createInputFile } from '../dev/fakes/fake-file-store';
import { buildImportPreview } from '../src/domain/party-sheets/import-preview';
import { DEFAULT_ROW_OPTIONS } from '../src/domain/party-sheets/rows/import-row';
import { parseRows } from '../src/domain/party-sheets/rows/parse-rows';
import { importParties, listPartyIdentities } from '../src/services/party-import/import-parties';
import { readPartyFile } from '../src/services/party-import/read-party-source';

/** Reads `content`, the text or bytes of a file, and returns the layout that the app opens with. */
export async function readLayout(content) {
  return (await readPartyFile(createInputFile('clients', content))).layouts[0];
}

export async function previewSheet(content, { existingParties = [], fixes, ...options } = {}) {
  const rows = await parseRows(await readLayout(content), { ...DEFAULT_ROW_OPTIONS, ...options });
  return buildImportPreview(rows, existingParties, fixes);
}

/** Imports the ready rows of `content` and returns the new parties. */
export async function importSheet(context, content, isGstr4Enabled = false) {
  const { readyRows } = await previewSheet(content, {
    existingParties: listPartyIdentities(context),
  });
  return importParties(context, { readyRows, isGstr4Enabled });
}

/** Formats each row as `3: name is empty`. */
export function formatRowMessages(rows) {
  return rows.map(({ rowNumber, messages }) => `${rowNumber}: ${messages.join('; ')}`);
}
