import Joi from 'joi';

import { formatDate } from '../formatting/date-formats';
import { optionalTextSchema } from '../parties/party-schema';
import { isScopeEmpty, type ExtensionScope, type ExtensionValues } from './extensions';
import { RETURN_TYPES } from './return-types';
import { listStatutoryDueDates } from './statutory-dates';

const MAX_NOTIFICATION_NUMBER_LENGTH = 40;

const validateExtendedDueDate: Joi.CustomValidator<string> = (date, helpers) => {
  const values: ExtensionValues = helpers.state.ancestors[0];
  const [earliestDate] = listStatutoryDueDates(values);
  return earliestDate !== undefined && date <= earliestDate
    ? helpers.message({ custom: `Choose a date after ${formatDate(earliestDate)}` })
    : date;
};

const validateScope: Joi.CustomValidator<ExtensionScope> = (scope, helpers) => {
  const memberName = scope.kind === 'STATES' ? 'state' : 'party';
  return isScopeEmpty(scope)
    ? helpers.message({ custom: `Choose at least one ${memberName}` })
    : scope;
};

/** Validates and normalizes user input. Its messages are shown to users. */
export const extensionValuesSchema = Joi.object<ExtensionValues>({
  returnType: Joi.string()
    .valid(...RETURN_TYPES)
    .required(),
  periodLabel: Joi.string().required().messages({ 'string.empty': 'Choose a period' }),
  extendedDueDate: Joi.string()
    .required()
    .custom(validateExtendedDueDate)
    .messages({ 'string.empty': 'Choose the new due date' }),
  scope: Joi.object().required().custom(validateScope),
  notificationNumber: optionalTextSchema.max(MAX_NOTIFICATION_NUMBER_LENGTH).messages({
    'string.max': `Notification number is longer than ${MAX_NOTIFICATION_NUMBER_LENGTH} characters`,
  }),
});
