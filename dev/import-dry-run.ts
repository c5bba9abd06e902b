import { once, pick, sortBy } from 'es-toolkit';

import { selectPartiesByName } from '../src/database/sheet-queries';
import { toIsoMonth } from '../src/domain/calendar/dates';
import { getProfileInForce } from '../src/domain/parties/filing-profiles';
import type { Party } from '../src/domain/parties/party';
import { buildImportPreview } from '../src/domain/party-sheets/import-preview';
import { DEFAULT_ROW_OPTIONS, type ImportRow } from '../src/domain/party-sheets/rows/import-row';
import { parseRows } from '../src/domain/party-sheets/rows/parse-rows';
import { UnreadableSheetError } from '../src/domain/party-sheets/unreadable-sheet-error';
import { MAX_BACKUP_BYTE_COUNT } from '../src/domain/backup/backup';
import type { InputFile } from '../src/ports/file-store';
import { importBackup, readBackupFile } from '../src/services/backup/import-backup';
import { runMaintenance } from '../src/services/maintenance';
import { listPartyTasks } from '../src/services/parties/read-party';
import { importParties } from '../src/services/party-import/import-parties';
import { readPartyFile } from '../src/services/party-import/read-party-source';
import {
  createServiceContext,
  getToday,
  type ServiceContext,
} from '../src/services/service-context';
import { createFakeServiceDependencies } from './fakes/fake-service-dependencies';

type ImportOutcome = { parties: Party[]; rejectedRows: ImportRow[] };
type DryRunReport = Record<'parties' | 'rejectedRows' | 'tasks' | 'notifications', object[]>;

/** In the app the user says which kind a file is. Here a JSON name or JSON content says it. */
async function isBackupFile(file: InputFile): Promise<boolean> {
  if (/\.json$/i.test(file.name)) return true;
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return false;
  const firstBytes = (await file.readBytes()).subarray(0, 100);
  return /^\s*\{\s*"/.test(new TextDecoder().decode(firstBytes));
}

async function importBackupFile(context: ServiceContext, file: InputFile): Promise<ImportOutcome> {
  await importBackup(context, await readBackupFile(file));
  return { parties: selectPartiesByName(context.database), rejectedRows: [] };
}

async function importPartyFile(context: ServiceContext, file: InputFile): Promise<ImportOutcome> {
  const [layout] = (await readPartyFile(file)).layouts;
  if (layout.mapping.name === undefined) throw new UnreadableSheetError('NO_NAME_COLUMN');

  const parsedRows = await parseRows(layout, DEFAULT_ROW_OPTIONS);
  const { readyRows, invalidRows, skippedRows } = buildImportPreview(parsedRows, []);
  const duplicateRows = skippedRows.filter(({ status }) => status === 'DUPLICATE');
  return {
    parties: await importParties(context, { readyRows, isGstr4Enabled: false }),
    rejectedRows: sortBy([...invalidRows, ...duplicateRows], ['rowNumber']),
  };
}

/** Imports `file` into an empty in-memory database on a fake iPhone that allows notifications. */
export async function runImportDryRun(inputFile: InputFile, now: string): Promise<DryRunReport> {
  const file = { ...inputFile, readBytes: once(inputFile.readBytes) };
  const context = await createServiceContext(await createFakeServiceDependencies(now));
  const importFile = (await isBackupFile(file)) ? importBackupFile : importPartyFile;
  const { parties, rejectedRows } = await importFile(context, file);
  await runMaintenance(context);

  const currentMonth = toIsoMonth(getToday(context));
  const requests = await context.notificationScheduler.listRequests();
  return {
    parties: parties.map((party) => ({
      ...pick(party, ['name', 'gstin']),
      ...pick(getProfileInForce(party.filingProfiles, currentMonth), [
        'dealerType',
        'filingFrequency',
      ]),
      ...pick(party, ['stateCode', 'mobileNumber', 'active']),
    })),
    rejectedRows: rejectedRows.map(({ rowNumber, messages }) => ({
      rowNumber,
      reason: messages.join('; '),
    })),
    tasks: parties.flatMap((party) =>
      listPartyTasks(context, party.id).map((task) => ({
        partyName: party.name,
        ...pick(task, ['returnType', 'periodLabel', 'dueDate', 'status']),
      })),
    ),
    notifications: requests.map((request) => pick(request, ['fireAt', 'title', 'body'])),
  };
}
