import { isBoolean, isPlainObject, isString } from 'es-toolkit';
import Joi from 'joi';

import { RETURN_TYPES } from '../returns/return-types';
import { TASK_STATUSES, WORKFLOW_STATUSES } from '../tasks/task';
import type { TaskDetails } from './backup';
import { isIsoDate, isIsoInstant, isPeriodLabel } from './date-predicates';

const TASK_ELEMENT_COUNT = 5;

type Predicate = (value: unknown) => boolean;
type Violation = { errorType: string; fieldName?: string; value?: unknown };

function createMembershipPredicate(allowedValues: readonly unknown[]): Predicate {
  return (value) => allowedValues.includes(value);
}

const isReturnType = createMembershipPredicate(RETURN_TYPES);

const DETAIL_PREDICATES = new Map<string, Predicate>(
  Object.entries({
    extendedDueDate: isIsoDate,
    editedDueDate: isIsoDate,
    status: createMembershipPredicate(TASK_STATUSES),
    workflowStatus: createMembershipPredicate(WORKFLOW_STATUSES),
    documentsRequestedAt: isIsoInstant,
    completedAt: isIsoInstant,
    filingDate: isIsoDate,
    arn: isString,
    isNil: isBoolean,
    note: isString,
    isPruned: isBoolean,
  } satisfies Record<keyof TaskDetails, Predicate>),
);

function findFieldViolation(
  fieldName: string,
  value: unknown,
  isValid: Predicate | undefined,
): Violation | null {
  if (!isValid) return { errorType: 'object.unknown', fieldName };
  if (isValid(value)) return null;
  const isDateField = isValid === isIsoDate || isValid === isIsoInstant;
  return { errorType: isDateField ? 'date.base' : 'any.invalid', fieldName, value };
}

function findDetailsViolation(details: unknown): Violation | null {
  if (!isPlainObject(details)) return { errorType: 'any.invalid' };
  for (const fieldName in details) {
    const violation = findFieldViolation(
      fieldName,
      details[fieldName],
      DETAIL_PREDICATES.get(fieldName),
    );
    if (violation) return violation;
  }

  const { status = 'PENDING', completedAt, isPruned } = details;
  const isStatusContradicted = status === 'PENDING' && (completedAt || isPruned);
  return isStatusContradicted ? { errorType: 'any.invalid', fieldName: 'status' } : null;
}

function findTaskViolation(task: unknown): Violation | null {
  if (!Array.isArray(task) || task.length !== TASK_ELEMENT_COUNT)
    return { errorType: 'any.invalid' };
  const [returnType, periodLabel, statutoryDueDate, createdAt, details] = task;
  return (
    findFieldViolation('returnType', returnType, isReturnType) ??
    findFieldViolation('periodLabel', periodLabel, isPeriodLabel) ??
    findFieldViolation('statutoryDueDate', statutoryDueDate, isIsoDate) ??
    findFieldViolation('createdAt', createdAt, isIsoInstant) ??
    findDetailsViolation(details)
  );
}

/**
 * Validates a `BackupTask[]` with predicates. A Joi schema for each task is many times slower and
 * copies every task. The context of an error holds the `violation`.
 */
export const backupTasksSchema = Joi.array().custom((tasks: unknown[], helpers) => {
  for (const task of tasks) {
    const violation = findTaskViolation(task);
    if (violation) return helpers.error(violation.errorType, { violation });
  }
  return tasks;
});
