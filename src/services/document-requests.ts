import dayjs from 'dayjs';
import { difference, intersection } from 'es-toolkit';

import { selectRequestedPartyIds } from '../database/document-request-queries';
import type { IsoInstant } from '../domain/calendar/dates';
import {
  buildEmailUrl,
  buildSmsUrl,
  buildWhatsAppUrl,
} from '../domain/document-requests/contact-links';
import {
  buildMessage,
  getMessageTemplates,
  type Message,
} from '../domain/document-requests/message-templates';
import {
  findLastRequestInstant,
  listRequestedTasks,
  listWaitingTaskIds,
} from '../domain/document-requests/requested-tasks';
import type { Party } from '../domain/parties/party';
import type { TaskId } from '../domain/tasks/task';
import type { LinkOpener } from '../ports/link-opener';
import { findParty, listPartyTasks } from './parties/read-party';
import { getCurrentInstant, getToday, type ServiceContext } from './service-context';
import { getSettings } from './settings';
import { editTasks } from './tasks/edit-tasks';

export type MessageChannel = 'WHATSAPP' | 'SMS' | 'EMAIL' | 'SHARE_SHEET';

export type DocumentRequest = {
  party: Party;
  message: Message;
  waitingTaskIds: TaskId[];
  /** The latest earlier request for a task in `message`. */
  lastRequestedAt: IsoInstant | undefined;
};

export type RequestDocumentsInput = { request: DocumentRequest; channel: MessageChannel };

export type RequestQueue = { partyIds: string[]; startIndex: number };

/**
 * Resumes an interrupted queue: the parties with a request today for a selected task come before
 * `startIndex`. When every party has one, the queue starts again at index 0.
 */
export function buildRequestQueue(
  context: ServiceContext,
  partyIds: string[],
  selectedTaskIds: TaskId[] = [],
): RequestQueue {
  const startOfToday = dayjs(getToday(context)).toISOString();
  const requestedIds = selectRequestedPartyIds(context.database, selectedTaskIds, startOfToday);
  const completedIds = intersection(partyIds, requestedIds);
  const remainingIds = difference(partyIds, requestedIds);
  return {
    partyIds: [...completedIds, ...remainingIds],
    startIndex: remainingIds.length === 0 ? 0 : completedIds.length,
  };
}

/** Returns `null` when the party does not exist or has no pending task. */
export function buildDocumentRequest(
  context: ServiceContext,
  partyId: string,
  selectedTaskIds: TaskId[] = [],
): DocumentRequest | null {
  const party = findParty(context, partyId);
  const partyTasks = listPartyTasks(context, partyId);
  const tasks = listRequestedTasks(partyTasks, selectedTaskIds, getToday(context));
  if (!party || tasks.length === 0) return null;

  const settings = getSettings(context);
  const language = settings.messageLanguage;
  const template = getMessageTemplates(settings)[language];
  return {
    party,
    message: buildMessage({ template, language, partyName: party.name, tasks }),
    waitingTaskIds: listWaitingTaskIds(tasks, selectedTaskIds),
    lastRequestedAt: findLastRequestInstant(tasks),
  };
}

/** Resolves to `false` when no installed app handles `channel`. */
async function openMessagingApp(
  { openUrl, smsBodySeparator }: LinkOpener,
  { request: { party, message }, channel }: RequestDocumentsInput,
): Promise<boolean> {
  switch (channel) {
    case 'WHATSAPP':
      return openUrl(buildWhatsAppUrl(party.mobileNumber, message));
    case 'SMS':
      return openUrl(buildSmsUrl(party.mobileNumber, message, smsBodySeparator));
    case 'EMAIL':
      return openUrl(buildEmailUrl(party.email, message));
    case 'SHARE_SHEET':
      return false;
  }
}

/**
 * Opens the message in the app for `channel`, or else in the share sheet, and records the request.
 * Resolves to `false`, recording nothing, when the share sheet reports a dismissal.
 */
export async function requestDocuments(
  context: ServiceContext,
  input: RequestDocumentsInput,
): Promise<boolean> {
  const { linkOpener } = context;
  const { message, waitingTaskIds } = input.request;
  const isOpened =
    (await openMessagingApp(linkOpener, input)) || (await linkOpener.shareText(message.body));
  if (!isOpened) return false;

  editTasks(context, {
    taskIds: waitingTaskIds,
    requiredStatuses: ['PENDING'],
    fields: { workflowStatus: 'WAITING', documentsRequestedAt: getCurrentInstant(context) },
  });
  return true;
}
