import { createHash } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { createInputFile } from '../../dev/fakes/fake-file-store';
import { createFakeServiceDependencies } from '../../dev/fakes/fake-service-dependencies';
import { generateSampleParties } from '../../dev/sample-data/sample-parties';
import { openFileContext } from '../../scripts/file-context';
import { parties, tasks } from '../../src/database/schema';
import { importBackup, readBackupFile } from '../../src/services/backup/import-backup';
import { serializeBackup } from '../../src/services/backup/serialize-backup';
import { deleteParty } from '../../src/services/parties/delete-party';
import { createParties, saveParty } from '../../src/services/parties/save-party';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { buildPartyValues, COMPOSITION } from '../factories';

const ADDED_PARTY_COUNT = 150;
const BACKUP_PARTY_COUNT = 30;
const TABLE_NAMES = ['parties', 'tasks', 'reminders', 'extensions', 'settings'];

function listIds({ database }, table) {
  const rows = database.select({ id: table.id }).from(table).orderBy(table.id).all();
  return rows.map(({ id }) => id);
}

async function importSmallerBackup(context) {
  const backup = JSON.parse(new TextDecoder().decode(serializeBackup(context)));
  const content = JSON.stringify({ ...backup, parties: backup.parties.slice(-BACKUP_PARTY_COUNT) });
  await importBackup(context, await readBackupFile(createInputFile('backup.json', content)));
}

/** Each action changes the data, and its result depends only on the data and the step index. */
const ACTIONS = [
  (context) => createParties(context, generateSampleParties(ADDED_PARTY_COUNT)),
  (context) =>
    saveParty(context, {
      partyId: listIds(context, parties).at(-1),
      values: buildPartyValues(COMPOSITION),
      profileChange: { kind: 'CORRECTION' },
    }),
  (context) => completeTasks(context, listIds(context, tasks)),
  (context) => deleteParty(context, listIds(context, parties)[0]),
  importSmallerBackup,
];

export async function openCrashContext(filePath) {
  return openFileContext(filePath, await createFakeServiceDependencies('2027-01-08T08:00'));
}

export function runStep(context, stepIndex) {
  let idCount = 0;
  const generateId = () => `${String(stepIndex).padStart(6, '0')}-${(idCount += 1)}`;
  return ACTIONS[stepIndex % ACTIONS.length]({ ...context, generateId });
}

export function hashData({ database }) {
  const tables = TABLE_NAMES.map((name) =>
    database.values(sql.raw(`select * from ${name} order by id`)),
  );
  return createHash('sha256').update(JSON.stringify(tables)).digest('hex');
}
