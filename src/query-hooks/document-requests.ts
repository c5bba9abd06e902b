import { useState } from 'react';

import type { TaskId } from '../domain/tasks/task';
import {
  buildDocumentRequest,
  buildRequestQueue,
  requestDocuments,
  type DocumentRequest,
  type RequestDocumentsInput,
  type RequestQueue,
} from '../services/document-requests';
import { useAppContext } from './app-context';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

/**
 * Reads the queue once, on mount. A query would reorder it after each request, and a request can
 * also remove its party from the caller's filtered `partyIds`.
 */
export function useRequestQueue(
  partyIds: string[],
  selectedTaskIds: TaskId[] | undefined,
): RequestQueue {
  const context = useAppContext();
  const [queue] = useState(() => buildRequestQueue(context, partyIds, selectedTaskIds));
  return queue;
}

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
