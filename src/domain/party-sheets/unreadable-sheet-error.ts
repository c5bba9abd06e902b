import { formatNumber } from '../formatting/text-formats';
import { MAX_DATA_ROW_COUNT, MAX_FILE_MEGABYTES, MAX_UNZIPPED_MEGABYTES } from './sheet';

const SAVE_AS_WORKBOOK = 'choose Save As and pick the .xlsx format.';
const COPY_TO_NEW_WORKBOOK = 'Copy only the party list into a new workbook.';

const USER_MESSAGES = {
  FILE_TOO_LARGE: `The file is over the ${MAX_FILE_MEGABYTES} MB limit. ${COPY_TO_NEW_WORKBOOK}`,
  UNZIPPED_TOO_LARGE: `The workbook is over the limit of ${MAX_UNZIPPED_MEGABYTES} MB unzipped. ${COPY_TO_NEW_WORKBOOK}`,
  TOO_MANY_ROWS: `A sheet is over the limit of ${formatNumber(MAX_DATA_ROW_COUNT)} rows. Split it into smaller files.`,
  LEGACY_WORKBOOK: `This is an old .xls workbook. Open it in Excel, ${SAVE_AS_WORKBOOK}`,
  ENCRYPTED_WORKBOOK:
    'The workbook is password-protected. In Excel, remove the password under File, Info, Protect Workbook, and save a copy as .xlsx.',
  DAMAGED_WORKBOOK: `The workbook is damaged or cut short. Open the original in Excel, ${SAVE_AS_WORKBOOK}`,
  UNSUPPORTED_FORMAT: `This is not an .xlsx or CSV file. Open the list in Excel, ${SAVE_AS_WORKBOOK}`,
  PDF: 'This is a PDF. Go to the program that made it and save the list as .xlsx or CSV instead.',
  JSON: 'This is a JSON file, not an .xlsx or CSV list. To restore a backup, use Import backup in Settings.',
  NOT_UTF8:
    'The text is not saved as UTF-8, so names could be garbled. Open it in Excel, choose Save As and pick “CSV UTF-8” or .xlsx.',
  NO_ROWS: 'The list is empty. Add one party a row, with its name and dealer type.',
  NO_NAME_COLUMN:
    'It is not clear which column has the party names. Give that column the heading “Name”.',
};

export type UnreadableSheetReason = keyof typeof USER_MESSAGES;

export class UnreadableSheetError extends Error {
  /** Names the cause and what to do about it. */
  readonly userMessage: string;

  constructor(reason: UnreadableSheetReason, options?: ErrorOptions) {
    super(`Party sheet is unreadable: reason=${reason}`, options);
    this.userMessage = USER_MESSAGES[reason];
  }
}
