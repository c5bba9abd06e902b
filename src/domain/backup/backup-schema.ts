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
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
  type BackupParty,
  type BackupReminder,
  type BackupSettings,
} from './backup';
import { backupTasksSchema } from './backup-task-schema';
import { isIsoDate, isIsoInstant, isIsoMonth, isPeriodLabel } from './date-predicates';

/** Requires a schema for each field of `Value`, so that a new field cannot be left out of backups. */
function createObjectSchema<Value>(
  fieldSchemas: Record<keyof Value, Joi.Schema>,
): Joi.ObjectSchema<Value> {
  return Joi.object(fieldSchemas);
}

function createStringSchema(
  isValid: (value: string) => boolean,
  errorType: string,
): Joi.StringSchema {
  return Joi.string().custom((value, helpers) =>
    isValid(value) ? value : helpers.error(errorType),
  );
}

/** Accepts the format of any dealer type, because a party's dealer type changes over time. */
function hasGstinFormat(gstin: string): boolean {
  return Object.values(GSTIN_FORMATS).some(({ pattern }) => pattern.test(gstin));
}

const validateProfileOrder: Joi.CustomValidator<FilingProfile[]> = (profiles, helpers) => {
  const [firstMonth, ...laterMonths] = profiles.map((profile) => profile.startMonth);
  const isOrdered = firstMonth === null && isEqual(laterMonths, [...laterMonths].sort());
  return isOrdered ? profiles : helpers.error('any.invalid');
};

const dateSchema = createStringSchema(isIsoDate, 'date.base');
const instantSchema = createStringSchema(isIsoInstant, 'date.base');
const monthSchema = createStringSchema(isIsoMonth, 'date.base');
const periodLabelSchema = createStringSchema(isPeriodLabel, 'any.invalid');
const returnTypeSchema = Joi.valid(...RETURN_TYPES);
const stateCodeSchema = Joi.valid(...STATES.map(({ code }) => code));
const textSchema = Joi.string().allow('');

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
  gstin: createStringSchema(hasGstinFormat, 'any.invalid').allow(null),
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
  tasks: backupTasksSchema,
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
