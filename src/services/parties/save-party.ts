import { insertParties, selectParty, upsertParty } from '../../database/party-queries';
import type { ProfileChange } from '../../domain/parties/filing-profiles';
import {
  buildNewParty,
  buildUpdatedParty,
  type Party,
  type PartyValues,
} from '../../domain/parties/party';
import type { ReturnKey } from '../../domain/tasks/task';
import type { TaskDiff } from '../../domain/tasks/task-diff';
import { commitUserChange, type ServiceContext } from '../service-context';
import { getTaskDiff, insertMissingTasks, syncTasks, type PartyChange } from '../tasks/sync-tasks';

export type SavePartyInput = {
  /** A form generates the id of a new party when it opens, so a repeated submit is an update. */
  partyId: string;
  values: PartyValues;
  /** Required when `values` changes the scheme of an existing party. */
  profileChange?: ProfileChange;
  backlogKeys?: ReturnKey[];
};

export function buildPartyChange(context: ServiceContext, input: SavePartyInput): PartyChange {
  const now = context.clock.getNow();
  const oldParty = selectParty(context.database, input.partyId);
  const newParty = oldParty
    ? buildUpdatedParty(oldParty, input.values, now, input.profileChange)
    : buildNewParty(input.partyId, input.values, now);
  return { oldParty, newParty, backlogKeys: input.backlogKeys };
}

/** Returns what `saveParty` would do to the party's tasks, without writing. */
export function previewSaveParty(context: ServiceContext, input: SavePartyInput): TaskDiff {
  return getTaskDiff(context, buildPartyChange(context, input));
}

export function commitPartyChange(context: ServiceContext, change: PartyChange): Party {
  commitUserChange(context, () => {
    upsertParty(context.database, change.newParty);
    syncTasks(context, change);
  });
  return change.newParty;
}

/** Creates or updates a party and synchronizes its tasks. */
export function saveParty(context: ServiceContext, input: SavePartyInput): Party {
  return commitPartyChange(context, buildPartyChange(context, input));
}

/** Creates parties and their rolling year of tasks in one transaction. */
export function createParties(context: ServiceContext, valuesList: PartyValues[]): Party[] {
  const now = context.clock.getNow();
  const parties = valuesList.map((values) => buildNewParty(context.generateId(), values, now));
  commitUserChange(context, () => {
    insertParties(context.database, parties);
    insertMissingTasks(context, parties);
  });
  return parties;
}
