import { sumBy } from 'es-toolkit';

import {
  deleteExtensionRow,
  selectTaskGroups,
  upsertExtension,
} from '../../database/extension-queries';
import { selectTasks, updateTasks } from '../../database/task-queries';
import { countExtendedTasks, type ExtendedTaskCounts } from '../../domain/returns/extension-counts';
import {
  getOfficialDueDate,
  isTaskExtendedBy,
  listNamedPartyIds,
  type Extension,
  type ExtensionValues,
} from '../../domain/returns/extensions';
import { isSameReturn, type Task, type TaskId } from '../../domain/tasks/task';
import { getParty } from '../parties/read-party';
import { commitUserChange, getCurrentInstant, type ServiceContext } from '../service-context';
import { findExtension } from './read-extensions';
import { listTaskAdditions, syncExtendedTasks } from './sync-extended-tasks';

export type SaveExtensionInput = {
  /** A form generates the id of a new extension when it opens, so a repeated submit is an update. */
  extensionId: string;
  values: ExtensionValues;
  /** The task whose date the user was changing. The extension replaces its edited date. */
  sourceTaskId?: TaskId;
};

export type ExtensionPreview = ExtendedTaskCounts & { addedTaskCount: number };

function buildExtension(context: ServiceContext, input: SaveExtensionInput): Extension {
  const oldExtension = findExtension(context, input.extensionId);
  const createdAt = oldExtension?.createdAt ?? getCurrentInstant(context);
  return { ...input.values, id: input.extensionId, createdAt };
}

/** Returns the source task if it is pending, has an edited date and is extended by `extension`. */
function findEditedSourceTask(
  context: ServiceContext,
  { sourceTaskId }: SaveExtensionInput,
  extension: Extension,
): Task | undefined {
  if (sourceTaskId === undefined) return undefined;
  const [task] = selectTasks(context.database, [sourceTaskId]);
  if (task?.status !== 'PENDING' || task.editedDueDate === null) return undefined;
  return isTaskExtendedBy(extension, task, getParty(context, task.partyId)) ? task : undefined;
}

/** Counts the tasks that the extension applies to, without writing. */
export function previewExtension(
  context: ServiceContext,
  input: SaveExtensionInput,
): ExtensionPreview {
  const extension = buildExtension(context, input);
  const taskGroups = selectTaskGroups(context.database, extension, listNamedPartyIds([extension]));
  const counts = countExtendedTasks(extension, taskGroups);
  const resetTaskCount = findEditedSourceTask(context, input, extension) ? 1 : 0;
  const additions = listTaskAdditions(context, extension, [extension]);
  return {
    ...counts,
    movedTaskCount: counts.movedTaskCount + resetTaskCount,
    editedTaskCount: counts.editedTaskCount - resetTaskCount,
    addedTaskCount: sumBy(additions, ({ partyIds }) => partyIds.length),
  };
}

/** Creates or updates an extension and synchronizes the tasks of its old and new return. */
export function saveExtension(context: ServiceContext, input: SaveExtensionInput): Extension {
  const oldExtension = findExtension(context, input.extensionId);
  const extension = buildExtension(context, input);
  commitUserChange(context, () => {
    upsertExtension(context.database, extension);
    syncExtendedTasks(context, extension);
    if (oldExtension && !isSameReturn(oldExtension, extension)) {
      syncExtendedTasks(context, oldExtension);
    }
    const sourceTask = findEditedSourceTask(context, input, extension);
    if (sourceTask) {
      const dueDate = getOfficialDueDate(sourceTask);
      updateTasks(context.database, [sourceTask.id], { editedDueDate: null, dueDate });
    }
  });
  return extension;
}

/** A task that the extension added stays, with its statutory date. */
export function deleteExtension(context: ServiceContext, extensionId: string): void {
  const extension = findExtension(context, extensionId);
  if (!extension) return;

  commitUserChange(context, () => {
    deleteExtensionRow(context.database, extensionId);
    syncExtendedTasks(context, extension);
  });
}
