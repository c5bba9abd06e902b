import Joi from 'joi';

import { formatCount, formatNumber } from '../formatting/text-formats';
import { OPTIONAL_RETURN_TYPES } from '../returns/return-types';
import { DEALER_TYPES, FILING_FREQUENCIES } from './filing-profiles';
import { formatGstinFormatError, GSTIN_LENGTH, normalizeGstin, validateGstin } from './gstin';
import { parseMobileNumber } from './mobile-number';
import { TURNOVER_BANDS, type PartyValues } from './party';
import { STATES } from './states';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

const convertGstin: Joi.CustomValidator<string> = (input, helpers) => {
  const gstin = normalizeGstin(input);
  const siblingDealerType: unknown = helpers.state.ancestors[0]?.dealerType;
  const dealerType = DEALER_TYPES.find((type) => type === siblingDealerType) ?? 'REGULAR';
  switch (validateGstin(gstin, dealerType)) {
    case 'ERROR_LENGTH':
      return helpers.message({
        custom: `GSTIN has ${formatCount(gstin.length, 'character')}; it needs ${GSTIN_LENGTH}`,
      });
    case 'ERROR_FORMAT':
      // The cause quotes user input, which Joi must not parse as a template.
      return helpers.message(
        { custom: '{#cause}' },
        { cause: formatGstinFormatError(gstin, dealerType) },
      );
    default:
      return gstin;
  }
};

const convertMobileNumber: Joi.CustomValidator<string> = (input, helpers) =>
  parseMobileNumber(input) ??
  helpers.message({ custom: 'Mobile number needs 10 digits, starting with 6, 7, 8 or 9' });

/** Blank text converts to `null`. */
export const optionalTextSchema = Joi.string().trim().empty('').allow(null).default(null);

/** Validates and normalizes user input. Its messages are shown to users. */
export const partyValuesSchema = Joi.object<PartyValues, true>({
  name: Joi.string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .required()
    .messages({
      'string.empty': 'Enter a name',
      'string.max': `Name is longer than ${MAX_NAME_LENGTH} characters`,
    }),
  dealerType: Joi.string()
    .valid(...DEALER_TYPES)
    .required()
    .messages({ '*': 'Choose a dealer type' }),
  gstin: optionalTextSchema.custom(convertGstin),
  filingFrequency: Joi.string().when('dealerType', {
    is: 'REGULAR',
    then: Joi.valid(...FILING_FREQUENCIES)
      .empty(null)
      .default('MONTHLY'),
    otherwise: Joi.any().empty(Joi.any()).default(null),
  }),
  stateCode: Joi.string()
    .valid(...STATES.map(({ code }) => code))
    .required()
    .when('filingFrequency', { not: 'QUARTERLY', then: Joi.allow(null) })
    .messages({ '*': 'Choose a state: it sets the GSTR-3B date' }),
  optionalReturnTypes: Joi.array()
    .items(Joi.string().valid(...OPTIONAL_RETURN_TYPES))
    .unique()
    .required(),
  turnoverBand: optionalTextSchema.valid(...TURNOVER_BANDS),
  mobileNumber: optionalTextSchema.custom(convertMobileNumber),
  email: optionalTextSchema
    .email({ tlds: false })
    .messages({ 'string.email': 'Email should look like name@example.com' }),
  notes: Joi.string()
    .allow('')
    .max(MAX_NOTES_LENGTH)
    .default('')
    .messages({
      'string.max': `Notes are longer than ${formatNumber(MAX_NOTES_LENGTH)} characters`,
    }),
  active: Joi.boolean().default(true),
});
