import { partition, uniq } from 'es-toolkit';

import type { PartyValues } from '../../parties/party';
import { partyValuesSchema } from '../../parties/party-schema';
import type { ImportRow, PartyDraft, RowOptions } from './import-row';
import type { DraftReading } from './read-draft';
import { formatFieldError, listGstinWarnings } from './row-messages';

type Field = keyof PartyValues;

function isContactField(field: Field): boolean {
  return field === 'mobileNumber' || field === 'email';
}

/** Each field of `values` is normalized unless it is in `invalidFields`. */
function validateDraft(draft: PartyDraft): { values: PartyValues; invalidFields: Field[] } {
  const { value, error } = partyValuesSchema.validate(draft, { abortEarly: false });
  const invalidFields = error?.details.map(({ path }) => path[0] as Field) ?? [];
  return { values: value, invalidFields: uniq(invalidFields) };
}

/** Applies `options` and the party form's rules. The result is `READY` or `INVALID`. */
export function validateRow(
  rowNumber: number,
  reading: DraftReading,
  options: RowOptions,
): ImportRow {
  const { isDealerTypeMissing } = reading;
  const draft = isDealerTypeMissing
    ? { ...reading.draft, dealerType: options.defaultDealerType }
    : reading.draft;
  const { values, invalidFields } = validateDraft(draft);
  const [omittedFields, rejectedFields] = partition(
    // `reading.errors` already has the cause of an unrecognized dealer type.
    invalidFields.filter((field) => field !== 'dealerType' || isDealerTypeMissing),
    (field) => options.isInvalidContactOmitted && isContactField(field),
  );
  const details = {
    rowNumber,
    isDealerTypeMissing,
    isFrequencyMissing: draft.filingFrequency === null,
    hasInvalidContact: invalidFields.some(isContactField),
  };

  const errors = [
    ...reading.errors,
    ...rejectedFields.map((field) => formatFieldError(field, draft)),
  ];
  if (errors.length > 0) return { ...details, status: 'INVALID', values: draft, messages: errors };

  return {
    ...details,
    status: 'READY',
    values: { ...values, ...Object.fromEntries(omittedFields.map((field) => [field, null])) },
    messages: [
      ...listGstinWarnings(values),
      ...omittedFields.map((field) => formatFieldError(field, draft)),
      ...reading.warnings,
    ],
  };
}
