import { omitBy, without } from 'es-toolkit';
import Joi from 'joi';

import type { IsoDate } from '../calendar/dates';
import { formatDate, formatPeriod } from '../formatting/date-formats';
import { formatNumber } from '../formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../returns/return-types';
import { MESSAGE_LANGUAGES, type MessageLanguage, type Settings } from '../settings';
import { listExpectedTasks, type FilingCalendar } from '../tasks/expected-tasks';
import type { ReturnKey, Task } from '../tasks/task';

export const PARTY_PLACEHOLDER = '{party}';
export const RETURNS_PLACEHOLDER = '{returns}';

const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;
const MAX_TEMPLATE_LENGTH = 1000;

export const MESSAGE_LANGUAGE_LABELS: Record<MessageLanguage, string> = {
  ENGLISH: 'English',
  HINDI: 'Hindi',
};

export const DEFAULT_MESSAGE_TEMPLATES: Record<MessageLanguage, string> = {
  ENGLISH: [
    'Dear {party},',
    'Please send your sales and purchase bills and bank statement for:',
    '{returns}',
    'Thank you.',
  ].join('\n'),
  HINDI: [
    'नमस्ते {party},',
    'कृपया नीचे दिए गए GST रिटर्न के लिए बिक्री और खरीद के बिल तथा बैंक स्टेटमेंट भेजें:',
    '{returns}',
    'धन्यवाद।',
  ].join('\n'),
};

const EMAIL_SUBJECTS: Record<MessageLanguage, string> = {
  ENGLISH: 'Bills needed for your GST returns',
  HINDI: 'आपके GST रिटर्न के लिए बिल चाहिए',
};

const DUE_DATE_PREFIXES: Record<MessageLanguage, string> = { ENGLISH: 'due', HINDI: 'अंतिम तिथि' };

/** The input of the template form. */
export type TemplateValues = {
  language: MessageLanguage;
  templates: Record<MessageLanguage, string>;
};

export type Message = { subject: string; body: string };

type ListedTask = ReturnKey & Pick<Task, 'dueDate'>;

type MessageInput = {
  template: string;
  language: MessageLanguage;
  partyName: string;
  tasks: ListedTask[];
};

export function getMessageTemplates(
  settings: Pick<Settings, 'messageTemplates'>,
): Record<MessageLanguage, string> {
  return { ...DEFAULT_MESSAGE_TEMPLATES, ...settings.messageTemplates };
}

export function omitDefaultTemplates(
  templates: TemplateValues['templates'],
): Settings['messageTemplates'] {
  return omitBy(
    templates,
    (template, language) => template === DEFAULT_MESSAGE_TEMPLATES[language],
  );
}

/** Phone keyboards add capitals and spaces, so `{ Party }` is equivalent to `{party}`. */
function normalizePlaceholder(placeholder: string): string {
  return placeholder.replace(/\s/g, '').toLowerCase();
}

function formatTaskLine(task: ListedTask, language: MessageLanguage): string {
  const returnName = `${RETURN_TYPE_LABELS[task.returnType]} (${formatPeriod(task.periodLabel)})`;
  return `- ${returnName}, ${DUE_DATE_PREFIXES[language]} ${formatDate(task.dueDate)}`;
}

/** Substitutes in a single pass, so a placeholder inside `partyName` stays text. */
export function buildMessage({ template, language, partyName, tasks }: MessageInput): Message {
  const replacements: Record<string, string> = {
    [PARTY_PLACEHOLDER]: partyName,
    [RETURNS_PLACEHOLDER]: tasks.map((task) => formatTaskLine(task, language)).join('\n'),
  };
  const body = template.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => replacements[normalizePlaceholder(placeholder)] ?? placeholder,
  );
  return { subject: EMAIL_SUBJECTS[language], body };
}

/** Fills `template` with the next two returns of a monthly Regular dealer. */
export function buildExampleMessage(
  template: string,
  language: MessageLanguage,
  today: IsoDate,
): Message {
  const calendar: FilingCalendar = {
    filingProfiles: [{ dealerType: 'REGULAR', filingFrequency: 'MONTHLY', startMonth: null }],
    trackingStartDate: today,
    stateCode: null,
    optionalReturns: [],
    extensions: [],
  };
  const tasks = listExpectedTasks(calendar, today).slice(0, 2);
  return buildMessage({ template, language, partyName: 'Example Traders', tasks });
}

/** Returns a message for the user about an unknown or missing placeholder. It does not block saving. */
export function findTemplateWarning(template: string): string | undefined {
  const placeholders = (template.match(PLACEHOLDER_PATTERN) ?? []).map(normalizePlaceholder);
  const [unknownPlaceholder] = without(placeholders, PARTY_PLACEHOLDER, RETURNS_PLACEHOLDER);
  if (unknownPlaceholder !== undefined) {
    return `${unknownPlaceholder} is sent as typed. Only ${PARTY_PLACEHOLDER} and ${RETURNS_PLACEHOLDER} are filled in.`;
  }
  if (!placeholders.includes(RETURNS_PLACEHOLDER)) {
    return `Without ${RETURNS_PLACEHOLDER}, the message lists no returns or due dates.`;
  }
  return undefined;
}

const templateSchema = Joi.string()
  .trim()
  .max(MAX_TEMPLATE_LENGTH)
  .messages({
    'string.empty': 'Write a message, or restore the default',
    'string.max': `Message is longer than ${formatNumber(MAX_TEMPLATE_LENGTH)} characters`,
  });

/** Validates and normalizes user input. Its messages are shown to users. */
export const templateValuesSchema = Joi.object<TemplateValues, true>({
  language: Joi.string().valid(...MESSAGE_LANGUAGES),
  templates: Joi.object({ ENGLISH: templateSchema, HINDI: templateSchema }),
});
