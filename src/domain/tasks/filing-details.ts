import Joi from 'joi';

import { addDays, type IsoDate } from '../calendar/dates';
import { formatCount } from '../formatting/text-formats';
import { optionalTextSchema } from '../parties/party-schema';
import type { Task } from './task';

export type FilingDetails = Pick<Task, 'filingDate' | 'arn' | 'isNil' | 'note'>;

const ARN_LENGTH = 15;
/** Leaves room for other reference numbers, such as that of a PMT-06 challan. */
const MAX_ARN_LENGTH = 30;
const MAX_NOTE_LENGTH = 500;
const WHITESPACE_PATTERN = /\s/g;

/** Validates and normalizes user input. Its messages are shown to users. */
export const filingDetailsSchema = Joi.object<FilingDetails, true>({
  filingDate: optionalTextSchema,
  arn: optionalTextSchema
    .replace(WHITESPACE_PATTERN, '')
    .uppercase()
    .max(MAX_ARN_LENGTH)
    .messages({ 'string.max': `ARN is longer than ${MAX_ARN_LENGTH} characters` }),
  isNil: Joi.boolean().required(),
  note: optionalTextSchema
    .max(MAX_NOTE_LENGTH)
    .messages({ 'string.max': `Note is longer than ${MAX_NOTE_LENGTH} characters` }),
});

/** Returns a message for the user when `arn` has an unusual length. It does not block saving. */
export function findArnWarning(arn: string | null): string | undefined {
  const { length } = (arn ?? '').replace(WHITESPACE_PATTERN, '');
  if (length === 0 || length === ARN_LENGTH) return undefined;
  return `This has ${formatCount(length, 'character')}; an ARN usually has ${ARN_LENGTH}`;
}

export function hasFilingDetails({ filingDate, arn, isNil, note }: FilingDetails): boolean {
  return filingDate !== null || arn !== null || isNil || note !== null;
}

type FilingDatePreset = { value: IsoDate | null; label: string };

/** Includes `dueDate` only when it is in the past and differs from the other presets. */
export function listFilingDatePresets(dueDate: IsoDate, today: IsoDate): FilingDatePreset[] {
  const yesterday = addDays(today, -1);
  return [
    { value: today, label: 'Today' },
    { value: yesterday, label: 'Yesterday' },
    ...(dueDate < yesterday ? [{ value: dueDate, label: 'Due date' }] : []),
    { value: null, label: 'No date' },
  ];
}
