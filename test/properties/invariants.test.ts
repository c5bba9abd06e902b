import { omit, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createInputFile } from '../../dev/fakes/fake-file-store';
import { extensions, parties, reminders } from '../../src/database/schema';
import { DEVICE_SETTING_NAMES } from '../../src/domain/backup/backup';
import { importBackup, readBackupFile } from '../../src/services/backup/import-backup';
import { serializeBackup } from '../../src/services/backup/serialize-backup';
import { runMaintenance } from '../../src/services/maintenance';
import { getNotificationPlan } from '../../src/services/notifications/notification-plan';
import { reconcileNotifications } from '../../src/services/notifications/reconcile-notifications';
import { getCurrentInstant } from '../../src/services/service-context';
import { getSettings, saveSettings } from '../../src/services/settings';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { pruneTasks } from '../../src/services/tasks/prune-tasks';
import { renewTasks } from '../../src/services/tasks/renew-tasks';
import { addParty, createTestContext } from '../factories';
import { addPartyAction, listTasks, restoreSnapshotAction, userAction } from './user-actions';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 12 };

const anyAction = fc.oneof(
  { arbitrary: userAction, weight: 15 },
  { arbitrary: restoreSnapshotAction, weight: 1 },
);

/** Calls `predicate` with a launched app that has auto-prune on, for random lists of actions. */
function assertForActionSequences(actionArbitrary, predicate) {
  const laterActions = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(addPartyAction, laterActions, async (firstAction, actions) => {
    const context = await createTestContext('2027-01-08T08:00');
    saveSettings(context, { autoPrune: true });
    await runMaintenance(context);
    await predicate(context, [firstAction, ...actions]);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

async function runActions(context, actions, afterEachAction) {
  for (const action of actions) {
    await action.run(context);
    await afterEachAction?.();
  }
}

function addPartyWithPrunedTasks(context) {
  addParty(context);
  const earliestTasks = listTasks(context).slice(0, 4);
  completeTasks(
    context,
    earliestTasks.map(({ id }) => id),
  );
  context.clock.setNow('2027-02-08T08:00');
  pruneTasks(context);
}

function getTaskKey({ partyId, returnType, periodLabel }) {
  return `${partyId} ${returnType} ${periodLabel}`;
}

/** Returns all user data, with each task id replaced by its key, since an import assigns new ids. */
function readUserData(context) {
  const { database } = context;
  const tasks = listTasks(context);
  const taskKeysById = new Map(tasks.map((task) => [task.id, getTaskKey(task)]));
  const readRows = (table) => sortBy(database.select().from(table).all(), ['id']);
  return {
    parties: readRows(parties),
    extensions: readRows(extensions),
    tasks: sortBy(
      tasks.map((task) => ({ ...task, id: getTaskKey(task) })),
      ['id'],
    ),
    reminders: readRows(reminders).map((row) => ({ ...row, taskId: taskKeysById.get(row.taskId) })),
    settings: omit(getSettings(context), DEVICE_SETTING_NAMES),
  };
}

describe('after any sequence of user actions and clock jumps', () => {
  it('importing an export reproduces the data', async () => {
    await assertForActionSequences(anyAction, async (context, actions) => {
      await runActions(context, actions);
      const newPhone = await createTestContext(getCurrentInstant(context));
      const file = createInputFile('backup.json', serializeBackup(context));

      await importBackup(newPhone, await readBackupFile(file));

      expect(readUserData(newPhone)).toEqual(readUserData(context));
    });
  });

  it('another renewal changes nothing', async () => {
    await assertForActionSequences(anyAction, async (context, actions) => {
      await runActions(context, actions);
      const expectedData = readUserData(context);

      renewTasks(context);

      expect(readUserData(context)).toEqual(expectedData);
    });
  });

  it('a pruned task is never pending again', async () => {
    await assertForActionSequences(userAction, async (context, actions) => {
      addPartyWithPrunedTasks(context);
      const prunedKeys = new Set();

      await runActions(context, actions, () => {
        const tasks = listTasks(context);
        tasks.filter((task) => task.isPruned).forEach((task) => prunedKeys.add(getTaskKey(task)));
        const pendingKeys = tasks.filter((task) => task.status === 'PENDING').map(getTaskKey);

        expect(pendingKeys.filter((key) => prunedKeys.has(key))).toEqual([]);
      });
    });
  });

  it('the future scheduled notifications equal the plan', async () => {
    await assertForActionSequences(anyAction, async (context, actions) => {
      await runActions(context, actions, async () => {
        await reconcileNotifications(context);
        const requests = await context.notificationScheduler.listRequests();
        const futureRequests = requests.filter(({ fireAt }) => fireAt > getCurrentInstant(context));

        expect(sortBy(futureRequests, ['id'])).toEqual(
          sortBy(getNotificationPlan(context), ['id']),
        );
      });
    });
  });
});
