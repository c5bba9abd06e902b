import Joi from 'joi';

import { formatDate, formatPeriod } from '../formatting/date-formats';
import { formatNumber } from '../formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../returns/return-types';
import type { MessageLanguage, Settings } from '../settings';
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

/** Returns the first text in braces that `buildMessage` leaves unchanged. */
export function findUnknownPlaceholder(template: string): string | undefined {
  const knownPlaceholders = [PARTY_PLACEHOLDER, RETURNS_PLACEHOLDER];
  return template
    .match(PLACEHOLDER_PATTERN)
    ?.find((placeholder) => !knownPlaceholders.includes(normalizePlaceholder(placeholder)));
}

/** Its messages are shown to users. */
export const messageTemplateSchema = Joi.string()
  .trim()
  .max(MAX_TEMPLATE_LENGTH)
  .messages({
    'string.empty': 'Write a message, or restore the default',
    'string.max': `Message is longer than ${formatNumber(MAX_TEMPLATE_LENGTH)} characters`,
  });
