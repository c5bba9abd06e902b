import type { Party } from '../domain/parties/party';
import type { ExpectedTask } from '../domain/tasks/task';
import type { TaskDiff } from '../domain/tasks/task-diff';
import { deleteParty } from '../services/parties/delete-party';
import {
  cancelSchemeChange,
  editParty,
  submitParty,
  type PartyEdit,
  type SchemeChangeKey,
  type SubmitPartyResult,
} from '../services/parties/edit-party';
import { findFirstDueTask, listBacklogCandidates } from '../services/parties/preview-party';
import { previewSaveParty, type SavePartyInput } from '../services/parties/save-party';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useSavePartyPreview(input: SavePartyInput): TaskDiff | undefined {
  return useServiceQuery(['save-party-preview', input], (context) =>
    previewSaveParty(context, input),
  );
}

export function useFirstDueTask(input: SavePartyInput): ExpectedTask | null | undefined {
  return useServiceQuery(['first-due-task', input], (context) => findFirstDueTask(context, input));
}

export function useBacklogCandidates(input: SavePartyInput): ExpectedTask[] | undefined {
  return useServiceQuery(['backlog-candidates', input], (context) =>
    listBacklogCandidates(context, input),
  );
}

export function useSubmitParty(
  options: MutationOptions<SavePartyInput, SubmitPartyResult>,
): ServiceMutation<SavePartyInput> {
  return useServiceMutation(submitParty, options);
}

export function useEditParty(
  options: MutationOptions<PartyEdit, SubmitPartyResult>,
): ServiceMutation<PartyEdit> {
  return useServiceMutation(editParty, options);
}

export function useCancelSchemeChange(
  options: MutationOptions<SchemeChangeKey, Party>,
): ServiceMutation<SchemeChangeKey> {
  return useServiceMutation(cancelSchemeChange, options);
}

export function useDeleteParty(options: MutationOptions<string, void>): ServiceMutation<string> {
  return useServiceMutation(deleteParty, { ...options, isLongRunning: true });
}
