import type { TaskId } from '../domain/tasks/task';
import {
  buildDocumentRequest,
  requestDocuments,
  type DocumentRequest,
  type RequestDocumentsInput,
} from '../services/document-requests';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useDocumentRequest(
  partyId: string,
  selectedTaskIds: TaskId[] | undefined,
): DocumentRequest | null | undefined {
  return useServiceQuery(['document-request', partyId, selectedTaskIds], (context) =>
    buildDocumentRequest(context, partyId, selectedTaskIds),
  );
}

export function useRequestDocuments(
  options: MutationOptions<RequestDocumentsInput, boolean>,
): ServiceMutation<RequestDocumentsInput> {
  return useServiceMutation(requestDocuments, options);
}
