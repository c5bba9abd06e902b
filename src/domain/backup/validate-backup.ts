import { delay, isPlainObject, isString } from 'es-toolkit';
import type Joi from 'joi';

import { formatPeriod } from '../formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../returns/return-types';
import { isSameReturn } from '../tasks/task';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
  type BackupParty,
  type BackupReminder,
} from './backup';
import { backupEnvelopeSchema, backupPartySchema } from './backup-schema';
import { InvalidBackupError } from './invalid-backup-error';

const PARTIES_PER_CHUNK = 20;
const MAX_QUOTED_VALUE_LENGTH = 80;

/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

function quoteValue(value: unknown): string {
  const text = isString(value) ? value : JSON.stringify(value);
  return `“${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}”`;
}

/** `subject` names the validated value at the start of the user's message. */
function convertValidationError(error: Joi.ValidationError, subject: string): InvalidBackupError {
  const [detail] = error.details;
  const violation = detail?.context?.violation;
  const value = violation ? violation.value : detail?.context?.value;
  const fieldPath = [...(detail?.path ?? []), violation?.fieldName].filter(isString);
  const fieldName = quoteValue(fieldPath.join('.'));
  switch (detail?.type) {
    case 'date.base':
      return new InvalidBackupError(
        'INVALID_DATE',
        `${subject} has an impossible or reformatted date in ${fieldName}: ${quoteValue(value)}.`,
      );
    case 'array.unique':
      return new InvalidBackupError(
        'DUPLICATE_KEY',
        `${subject} lists the same entry twice in ${fieldName}.`,
      );
    case 'any.required':
      return new InvalidBackupError('INVALID_FIELD', `${subject} has no ${fieldName}.`);
    case 'object.unknown':
      return new InvalidBackupError(
        'INVALID_FIELD',
        `${subject} has an unknown field, ${fieldName}.`,
      );
    default:
      return new InvalidBackupError(
        'INVALID_FIELD',
        `${subject} has a wrong value in ${fieldName}.`,
      );
  }
}

function applySchema<Value>(
  schema: Joi.ObjectSchema<Value>,
  input: unknown,
  subject: string,
): Value {
  const result = schema.validate(input, { presence: 'required' });
  if (result.error) throw convertValidationError(result.error, subject);
  return result.value;
}

function assertSupportedFormat(json: unknown): void {
  if (!isPlainObject(json) || json.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('UNKNOWN_FORMAT', 'The file was not made by GST Tracker.');
  }
  if (typeof json.formatVersion === 'number' && json.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new InvalidBackupError(
      'NEWER_VERSION',
      'The file is from a newer version of GST Tracker.',
    );
  }
}

function assertUniqueTasks({ tasks }: BackupParty, subject: string): void {
  const taskKeys = new Set<string>();
  for (const [returnType, periodLabel] of tasks) {
    const taskKey = `${returnType} ${periodLabel}`;
    if (taskKeys.has(taskKey)) {
      throw new InvalidBackupError(
        'DUPLICATE_KEY',
        `${subject} lists ${RETURN_TYPE_LABELS[returnType]} for ${formatPeriod(periodLabel)} twice.`,
      );
    }
    taskKeys.add(taskKey);
  }
}

function validateParty(input: Record<string, unknown>, partyIndex: number): BackupParty {
  const hasName = typeof input.name === 'string' && input.name !== '';
  const subject = `Party ${hasName ? quoteValue(input.name) : partyIndex + 1}`;
  const party = applySchema(backupPartySchema, input, subject);
  assertUniqueTasks(party, subject);
  return party;
}

function assertReminderReferences(
  { title, partyId, task }: BackupReminder,
  partiesById: Map<string, BackupParty>,
): void {
  const party = partyId === null ? null : partiesById.get(partyId);
  if (party === undefined) {
    throw new InvalidBackupError(
      'MISSING_PARTY',
      `Reminder ${quoteValue(title)} is for a party that is not in the file.`,
    );
  }
  if (task === null) return;

  const hasTask = party?.tasks.some(([returnType, periodLabel]) =>
    isSameReturn({ returnType, periodLabel }, task),
  );
  if (!hasTask) {
    throw new InvalidBackupError(
      'MISSING_TASK',
      `Reminder ${quoteValue(title)} is for a return that is not in the file.`,
    );
  }
}

function assertReferences({ parties, reminders, extensions }: Backup): void {
  const partiesById = new Map(parties.map((party) => [party.id, party]));
  reminders.forEach((reminder) => assertReminderReferences(reminder, partiesById));

  const extendedPartyIds = extensions.flatMap(({ scope }) =>
    scope.kind === 'PARTIES' ? scope.partyIds : [],
  );
  if (!extendedPartyIds.every((partyId) => partiesById.has(partyId))) {
    throw new InvalidBackupError(
      'MISSING_PARTY',
      'An extension is for a party that is not in the file.',
    );
  }
}

/**
 * Validates every field and reference of `json`, yielding to the event loop between chunks of
 * parties. Throws `InvalidBackupError` at the first violation.
 */
export async function validateBackup(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> {
  assertSupportedFormat(json);
  const envelope = applySchema(backupEnvelopeSchema, json, 'The file');

  const parties: BackupParty[] = [];
  for (const [partyIndex, input] of envelope.parties.entries()) {
    parties.push(validateParty(input, partyIndex));
    if (parties.length % PARTIES_PER_CHUNK === 0) {
      onProgress?.(parties.length / envelope.parties.length);
      await delay(0);
    }
  }

  const backup = { ...envelope, parties };
  assertReferences(backup);
  return backup;
}
