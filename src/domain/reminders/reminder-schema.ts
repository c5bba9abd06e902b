import Joi from 'joi';

import type { IsoInstant } from '../calendar/dates';
import { REMINDER_REPEATS, type ReminderValues } from './reminder';

const MAX_TITLE_LENGTH = 100;

const titleSchema = Joi.string()
  .trim()
  .max(MAX_TITLE_LENGTH)
  .required()
  .messages({
    'string.empty': 'Enter a title',
    'string.max': `Title is longer than ${MAX_TITLE_LENGTH} characters`,
  });

type SchemaOptions = {
  /** Called at each validation, because a time can pass while the form is open. */
  getNow: () => Date;
  /** A saved reminder that repeats may keep a first occurrence in the past. */
  isSaved: boolean;
};

/** Validates and normalizes user input. Its messages are shown to users. */
export function createReminderValuesSchema({
  getNow,
  isSaved,
}: SchemaOptions): Joi.ObjectSchema<ReminderValues> {
  const validateFireTime: Joi.CustomValidator<IsoInstant> = (fireAt, helpers) => {
    const isRepeating = helpers.state.ancestors[0].repeat !== 'NONE';
    if ((isSaved && isRepeating) || fireAt > getNow().toISOString()) return fireAt;
    return helpers.message({ custom: 'That time has passed. Choose a later one.' });
  };

  return Joi.object<ReminderValues, true>({
    title: titleSchema,
    partyId: Joi.string().allow(null).required(),
    taskId: Joi.number().integer().allow(null).required(),
    fireAt: Joi.string().required().custom(validateFireTime),
    repeat: Joi.string()
      .valid(...REMINDER_REPEATS)
      .required(),
  });
}
