import { isEqual } from 'es-toolkit';
import Joi from 'joi';

import { DEALER_TYPES, FILING_FREQUENCIES, type FilingProfile } from '../parties/filing-profiles';
import { GSTIN_FORMATS } from '../parties/gstin';
import type { OptionalReturn } from '../parties/party';
import { partyValuesSchema } from '../parties/party-schema';
import { STATES } from '../parties/states';
import { REMINDER_REPEATS } from '../reminders/reminder';
import type { Extension } from '../returns/extensions';
import { OPTIONAL_RETURN_TYPES, RETURN_TYPES } from '../returns/return-types';
import { APPEARANCES, LEAD_TIME_DAY_OPTIONS, MESSAGE_LANGUAGES } from '../settings';
import { TASK_STATUSES, WORKFLOW_STATUSES } from '../tasks/task';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
  type BackupParty,
  type BackupReminder,
  type BackupSettings,
  type TaskDetails,
} from './backup';

/** The Joi error type of a date or instant that is malformed or does not exist. */
export const INVALID_DATE_ERROR_TYPE = 'date.base';

/** Requires a schema for each field of `Value`, so that a new field cannot be left out of backups. */
function createObjectSchema<Value>(
  fieldSchemas: Record<keyof Value, Joi.Schema>,
): Joi.ObjectSchema<Value> {
  return Joi.object(fieldSchemas);
}

/** `Date` turns 30 February into a date in March, which then differs from the input. */
function createDateSchema(pattern: RegExp): Joi.StringSchema {
  return Joi.string().custom((value: string, helpers) =>
    pattern.test(value) && new Date(value).toJSON()?.startsWith(value)
      ? value
      : helpers.error(INVALID_DATE_ERROR_TYPE),
  );
}

/** Accepts the format of any dealer type, because a party's dealer type changes over time. */
const validateGstinFormat: Joi.CustomValidator<string> = (gstin, helpers) =>
  Object.values(GSTIN_FORMATS).some(({ pattern }) => pattern.test(gstin))
    ? gstin
    : helpers.error('any.invalid');

const validateProfileOrder: Joi.CustomValidator<FilingProfile[]> = (profiles, helpers) => {
  const [firstMonth, ...laterMonths] = profiles.map((profile) => profile.startMonth);
  const isOrdered = firstMonth === null && isEqual(laterMonths, [...laterMonths].sort());
  return isOrdered ? profiles : helpers.error('any.invalid');
};

const validateTaskStatus: Joi.CustomValidator<Partial<TaskDetails>> = (details, helpers) => {
  const { status = 'PENDING', completedAt, isPruned } = details;
  return status === 'PENDING' && (completedAt || isPruned) ? helpers.error('any.invalid') : details;
};

const dateSchema = createDateSchema(/^(19|2\d)\d\d-\d\d-\d\d$/);
const instantSchema = createDateSchema(/^(19|2\d)\d\d-.+Z$/);
const monthSchema = Joi.string().pattern(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);
const periodLabelSchema = Joi.string().pattern(/^(19|2\d)\d\d-(0[1-9]|1[0-2]|Q[1-4]|FY)$/);
const returnTypeSchema = Joi.valid(...RETURN_TYPES);
const stateCodeSchema = Joi.valid(...STATES.map(({ code }) => code));
const textSchema = Joi.string().allow('');

const taskDetailsSchema = createObjectSchema<TaskDetails>({
  extendedDueDate: dateSchema.allow(null).optional(),
  editedDueDate: dateSchema.allow(null).optional(),
  status: Joi.valid(...TASK_STATUSES).optional(),
  workflowStatus: Joi.valid(...WORKFLOW_STATUSES).optional(),
  documentsRequestedAt: instantSchema.allow(null).optional(),
  completedAt: instantSchema.allow(null).optional(),
  filingDate: dateSchema.allow(null).optional(),
  arn: textSchema.allow(null).optional(),
  isNil: Joi.boolean().optional(),
  note: textSchema.allow(null).optional(),
  isPruned: Joi.boolean().optional(),
}).custom(validateTaskStatus);

const taskSchema = Joi.array().ordered(
  returnTypeSchema.required(),
  periodLabelSchema.required(),
  dateSchema.required(),
  instantSchema.required(),
  taskDetailsSchema.required(),
);

const filingProfileSchema = createObjectSchema<FilingProfile>({
  dealerType: Joi.valid(...DEALER_TYPES),
  filingFrequency: Joi.when('dealerType', {
    is: 'REGULAR',
    then: Joi.valid(...FILING_FREQUENCIES),
    otherwise: Joi.valid(null),
  }),
  startMonth: monthSchema.allow(null),
});

const optionalReturnSchema = createObjectSchema<OptionalReturn>({
  returnType: Joi.valid(...OPTIONAL_RETURN_TYPES),
  enabledFromDate: dateSchema,
});

export const backupPartySchema = createObjectSchema<BackupParty>({
  id: Joi.string(),
  name: partyValuesSchema.extract('name'),
  gstin: Joi.string().custom(validateGstinFormat).allow(null),
  stateCode: stateCodeSchema.allow(null),
  active: Joi.boolean(),
  filingProfiles: Joi.array()
    .items(filingProfileSchema)
    .unique('startMonth')
    .custom(validateProfileOrder),
  optionalReturns: Joi.array().items(optionalReturnSchema).unique('returnType'),
  trackingStartDate: dateSchema,
  deactivationDate: dateSchema.allow(null),
  turnoverBand: partyValuesSchema.extract('turnoverBand'),
  mobileNumber: partyValuesSchema.extract('mobileNumber'),
  email: partyValuesSchema.extract('email'),
  notes: partyValuesSchema.extract('notes'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  tasks: Joi.array().items(taskSchema),
});

const extensionSchema = createObjectSchema<Extension>({
  id: Joi.string(),
  returnType: returnTypeSchema,
  periodLabel: periodLabelSchema,
  extendedDueDate: dateSchema,
  scope: Joi.alternatives(
    Joi.object({ kind: 'ALL' }),
    Joi.object({ kind: 'STATES', stateCodes: Joi.array().items(stateCodeSchema) }),
    Joi.object({ kind: 'PARTIES', partyIds: Joi.array().items(Joi.string()) }),
  ),
  notificationNumber: textSchema.allow(null),
  createdAt: instantSchema,
});

const reminderSchema = createObjectSchema<BackupReminder>({
  id: Joi.string(),
  title: Joi.string(),
  partyId: Joi.string().allow(null),
  task: Joi.object({ returnType: returnTypeSchema, periodLabel: periodLabelSchema }).allow(null),
  fireAt: instantSchema,
  repeat: Joi.valid(...REMINDER_REPEATS),
  enabled: Joi.boolean(),
  snoozedUntil: instantSchema.allow(null),
});

const settingsSchema = createObjectSchema<BackupSettings>({
  appearance: Joi.valid(...APPEARANCES),
  autoPrune: Joi.boolean(),
  briefingEnabled: Joi.boolean(),
  leadTimeDays: Joi.valid(...LEAD_TIME_DAY_OPTIONS, null),
  isOverdueFollowUpEnabled: Joi.boolean(),
  messageLanguage: Joi.valid(...MESSAGE_LANGUAGES),
  messageTemplates: Joi.object().pattern(Joi.valid(...MESSAGE_LANGUAGES), textSchema),
  hasAnsweredAlertOffer: Joi.boolean(),
  gstr4PromptDismissalYear: Joi.number().integer().allow(null),
});

/** Leaves each party to `backupPartySchema`, so that validation can yield between parties. */
export const backupEnvelopeSchema = createObjectSchema<
  Omit<Backup, 'parties'> & { parties: Record<string, unknown>[] }
>({
  format: Joi.valid(BACKUP_FORMAT),
  formatVersion: Joi.valid(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: settingsSchema,
  extensions: Joi.array().items(extensionSchema).unique('id'),
  reminders: Joi.array().items(reminderSchema).unique('id'),
  parties: Joi.array().items(Joi.object()).unique('id', { ignoreUndefined: true }),
});
