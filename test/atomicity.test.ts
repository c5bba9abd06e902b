import { isEqual, noop } from 'es-toolkit';

import { createInputFile } from '../dev/fakes/fake-file-store';
import { importBackup, readBackupFile } from '../src/services/backup/import-backup';
import { serializeBackup } from '../src/services/backup/serialize-backup';
import { saveExtension } from '../src/services/extensions/save-extension';
import { deleteParty } from '../src/services/parties/delete-party';
import { submitParty } from '../src/services/parties/edit-party';
import { importParties } from '../src/services/party-import/import-parties';
import { saveReminder } from '../src/services/reminders';
import { completeTasks } from '../src/services/tasks/edit-tasks';
import { addParty, buildPartyValues, COMPOSITION, createTestContext, findTask } from './factories';

const TABLE_NAMES = ['parties', 'tasks', 'reminders', 'extensions', 'settings'];

function extendAprilGstr1(context, party, extendedDueDate) {
  const scope = { kind: 'PARTIES', partyIds: [party.id] };
  saveExtension(context, {
    extensionId: context.generateId(),
    values: {
      returnType: 'GSTR1',
      periodLabel: '2027-04',
      extendedDueDate,
      scope,
      notificationNumber: null,
    },
  });
}

async function importOtherBackup(context) {
  const otherPhone = await createTestContext();
  addParty(otherPhone, { name: 'Bharat Cycle Mart' });
  const file = createInputFile('backup.json', serializeBackup(otherPhone));
  await importBackup(context, await readBackupFile(file));
}

function readAllRows({ sqlite }) {
  return TABLE_NAMES.map((tableName) => sqlite.selectRows(`select * from ${tableName}`, []));
}

/** Returns the statement that failed, or `null` when `action` has no statement at `statementIndex`. */
async function runWithFailure({ sqlite }, action, statementIndex) {
  const statements = [];
  sqlite.onStatement = (sql) => {
    statements.push(sql);
    if (statements.length === statementIndex + 1) throw new Error('disk I/O error');
  };
  try {
    await action();
    return null;
  } catch (error) {
    if (statements.length <= statementIndex) throw error;
    return statements[statementIndex];
  } finally {
    sqlite.onStatement = noop;
  }
}

/** Fails the first statement of `action`, then the second, and so on until `action` succeeds. */
async function injectFailureAtEachStatement(context, action) {
  const originalRows = readAllRows(context);
  const outcomes = [];
  for (let statementIndex = 0; ; statementIndex += 1) {
    const statement = await runWithFailure(context, action, statementIndex);
    if (statement === null) return outcomes;
    outcomes.push({ statement, isDataChanged: !isEqual(readAllRows(context), originalRows) });
  }
}

describe('a failure at any statement', () => {
  it.each([
    [
      'saving a party',
      (context) => submitParty(context, { partyId: 'party-2', values: buildPartyValues() }),
    ],
    [
      'changing the dealer type',
      (context, party) =>
        submitParty(context, {
          partyId: party.id,
          values: buildPartyValues(COMPOSITION),
          profileChange: { kind: 'CORRECTION' },
        }),
    ],
    ['deleting a party', (context, party) => deleteParty(context, party.id)],
    ['completing tasks', (context) => completeTasks(context, [1, 2, 3])],
    ['saving an extension', (context, party) => extendAprilGstr1(context, party, '2027-05-31')],
    [
      'importing parties',
      (context) =>
        importParties(context, {
          readyRows: [{ values: buildPartyValues() }],
          isGstr4Enabled: false,
        }),
    ],
    ['importing a backup', importOtherBackup],
  ])('of %s leaves the data unchanged', async (_description, action) => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context);
    extendAprilGstr1(context, party, '2027-05-13');
    saveReminder(context, {
      reminderId: 'reminder-1',
      values: {
        title: 'Collect bills',
        partyId: party.id,
        taskId: findTask(context, party, 'GSTR1 2027-04').id,
        fireAt: '2027-05-09T04:30:00.000Z',
        repeat: 'NONE',
      },
    });

    const outcomes = await injectFailureAtEachStatement(context, () => action(context, party));

    expect(outcomes).toContainEqual({ statement: 'commit', isDataChanged: false });
    expect(outcomes.filter(({ isDataChanged }) => isDataChanged)).toEqual([]);
  });
});
