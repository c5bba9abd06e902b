export const INVALID_BACKUP_TITLE = 'Backup file not recognised';

export type InvalidBackupCode =
  | 'TOO_LARGE'
  | 'EMPTY'
  | 'NOT_UTF8'
  | 'NOT_JSON'
  | 'MALFORMED_JSON'
  | 'UNKNOWN_FORMAT'
  | 'NEWER_VERSION'
  | 'INVALID_DATE'
  | 'INVALID_FIELD'
  | 'DUPLICATE_KEY'
  | 'MISSING_PARTY'
  | 'MISSING_TASK';

export class InvalidBackupError extends Error {
  readonly code: InvalidBackupCode;
  /** The cause, which is shown below `INVALID_BACKUP_TITLE`. */
  readonly userMessage: string;

  constructor(code: InvalidBackupCode, userMessage: string) {
    super(`Invalid backup: code=${code}, userMessage=${userMessage}`);
    this.code = code;
    this.userMessage = userMessage;
  }
}
